import type { Subscription } from '@rowan/core/billing/subscription';
import { FREQUENCY_NAMES } from '@rowan/core/billing/wording';
import { formatPounds } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { ListGroup, listStyles } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/clock';
import { formatDay } from '@/utils/dates';

interface Props {
  before: Subscription;
  after: Subscription;
}

function factsOf(subscription: Subscription, now: Date): Record<string, string> {
  const { pausedUntil, nextDispatch, priceGbp, frequencyMonths } = subscription;
  return {
    ...(pausedUntil && { 'Pause ends': formatDay(pausedUntil, now) }),
    'Next kit':
      subscription.status === 'payment_failed'
        ? "Once it's paid for"
        : formatDay(nextDispatch, now),
    'You pay then': formatPounds(priceGbp),
    'After that': FREQUENCY_NAMES[frequencyMonths],
  };
}

/** The dates and money after an action, with what each was before. */
export function Effect({ before, after }: Props): ReactNode {
  const now = useNow();
  const old = factsOf(before, now);
  return (
    <ListGroup>
      {Object.entries(factsOf(after, now)).map(([label, value]) => (
        <Row key={label} accessible wrap justify="space-between" style={listStyles.row}>
          <Text color="muted">{label}</Text>
          <Column gap="none" align="flex-end">
            <Text variant="bodyStrong">{value}</Text>
            {old[label] && old[label] !== value ? (
              <Text variant="caption" color="muted">{`Was: ${old[label]}`}</Text>
            ) : null}
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}
