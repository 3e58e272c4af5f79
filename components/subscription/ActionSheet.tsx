import { afterAction, type SubscriptionAction } from '@rowan/core/billing/actions';
import type { Subscription } from '@rowan/core/billing/subscription';
import { londonDate } from '@rowan/core/calendar';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/services/apiError';
import { useNow } from '@/services/clock';
import { actOnSubscription } from '@/stores/subscription';
import { Effect } from './Effect';

export interface ActionSheetProps {
  subscription: Subscription;
  onClose: () => void;
}

interface Props extends ActionSheetProps {
  request: SubscriptionAction;
  title: string;
  message: string;
  confirmLabel: string;
  doneMessage: string;
  onDone?: () => void;
  children?: ReactNode;
}

/** Shows what an action will do to the dates and the money, and sends it when confirmed. */
export function ActionSheet({
  subscription,
  request,
  doneMessage,
  onDone,
  children,
  ...sheet
}: Props): ReactNode {
  const today = londonDate(useNow());
  const [error, setError] = useState<string | null>(null);
  const isCancel = request.action === 'cancel';

  async function confirm(): Promise<void> {
    setError(null);
    try {
      await actOnSubscription(subscription.id, request);
    } catch (failure) {
      return setError(messageOf(failure));
    }
    sheet.onClose();
    toast(doneMessage);
    onDone?.();
  }

  return (
    <ConfirmSheet visible danger={isCancel} error={error} onConfirm={confirm} {...sheet}>
      {children}
      {!isCancel && (
        <Effect before={subscription} after={afterAction(subscription, request, today)} />
      )}
    </ConfirmSheet>
  );
}
