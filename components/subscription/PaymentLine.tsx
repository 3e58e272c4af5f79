import type { Payment } from '@rowan/core/billing/payment';
import { londonDate } from '@rowan/core/calendar';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

const LOOKS = {
  paid: { title: 'Test kit', icon: 'cube-outline', tone: 'accent' },
  declined: { title: 'Declined', icon: 'close-outline', tone: 'urgent' },
  refunding: { title: 'Refund on its way', icon: 'time-outline', tone: 'info' },
  refunded: { title: 'Refund', icon: 'arrow-undo-outline', tone: 'info' },
} as const;

function lookOf({ kind, status }: Payment): keyof typeof LOOKS {
  if (kind === 'refund') return status === 'pending' ? 'refunding' : 'refunded';
  return status === 'declined' ? 'declined' : 'paid';
}

export function PaymentLine({ payment }: { payment: Payment }): ReactNode {
  const now = useNow();
  const { title, icon, tone } = LOOKS[lookOf(payment)];
  const isDeclined = payment.status === 'declined';
  const amount = (payment.kind === 'refund' ? '+' : '') + formatPounds(payment.amountGbp);

  return (
    <Card>
      <Row accessible gap="ms" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" grow>
          <Row>
            <Text variant="bodyStrong" grow>
              {title}
            </Text>
            <Text
              variant="bodyStrong"
              color={isDeclined ? 'muted' : 'text'}
              style={isDeclined && styles.notTaken}
            >
              {amount}
            </Text>
          </Row>
          <Text variant="small" color="muted">
            {formatDay(londonDate(payment.at), now)}
          </Text>
          {payment.reason ? (
            <Text variant="small" color="muted">
              {payment.reason}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ notTaken: { textDecorationLine: 'line-through' } });
