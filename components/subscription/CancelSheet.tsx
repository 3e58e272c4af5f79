import { refundOnCancel } from '@rowan/core/billing/actions';
import { formatPence } from '@rowan/core/money';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSynced } from '@/hooks/useSynced';
import { kitsStore } from '@/stores/kits';
import { ActionSheet, type ActionSheetProps } from './ActionSheet';

export function CancelSheet(props: ActionSheetProps): ReactNode {
  const kits = useSynced(kitsStore) ?? [];
  const refund = refundOnCancel(props.subscription, kits);
  return (
    <ActionSheet
      {...props}
      request={{ action: 'cancel' }}
      title="Cancel your subscription?"
      message="It ends today, and you won't be charged again."
      confirmLabel="Yes, cancel it"
      doneMessage="Your subscription is cancelled."
    >
      <ListGroup>
        {refund > 0 && (
          <ListRow
            icon="card-outline"
            title={`We'll refund ${formatPence(refund)}`}
            description="What you've paid for hasn't been sent yet, so we'll stop it."
          />
        )}
        <ListRow
          icon="pulse-outline"
          title="You keep your results"
          description="Any kit we've already sent will still be tested."
        />
      </ListGroup>
    </ActionSheet>
  );
}
