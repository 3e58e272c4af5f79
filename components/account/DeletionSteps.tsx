import { formatPence, toPence } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { isUnderWay } from '@/components/kits/progress';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useSynced } from '@/hooks/useSynced';
import { kitsStore } from '@/stores/kits';

export function DeletionSteps({ purgeDay }: { purgeDay: string }): ReactNode {
  const kits = useSynced(kitsStore) ?? [];
  const isTestUnderWay = kits.some((kit) => isUnderWay(kit) && kit.status !== 'ordered');
  const owed = kits
    .filter(({ status }) => status === 'ordered')
    .reduce((sum, { priceGbp }) => sum + toPence(priceGbp), 0);
  const refund =
    owed > 0 ? ` We refund the ${formatPence(owed)} you paid for what we haven't sent.` : '';

  return (
    <>
      <ListGroup title="What will happen">
        <ListRow
          icon="log-out-outline"
          title="Today"
          description="You're signed out on every device. Payments stop, and no more kits are sent."
        />
        <ListRow
          icon="arrow-undo-outline"
          title={`Before ${purgeDay}`}
          description="You can change your mind. Sign in again and choose to keep your account."
        />
        <ListRow
          danger
          icon="trash-outline"
          title={`On ${purgeDay}`}
          description={`Your profile, results, plans and bookings are erased for good.${refund}`}
        />
      </ListGroup>
      {isTestUnderWay && (
        <Notice
          tone="caution"
          title="You have a test under way"
          message="A kit we've already sent isn't refunded. If a result needs attention before your account is erased, a GP will still call you."
        />
      )}
    </>
  );
}
