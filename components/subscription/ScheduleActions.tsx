import { LONGEST_DELAY_WEEKS, LONGEST_PAUSE_MONTHS, refusalOf } from '@rowan/core/billing/actions';
import type { Subscription } from '@rowan/core/billing/subscription';
import { londonDate } from '@rowan/core/calendar';
import { type ReactNode, useState } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/services/clock';
import type { ActionSheetProps } from './ActionSheet';
import { CancelSheet } from './CancelSheet';
import { DelaySheet } from './DelaySheet';
import { PauseSheet } from './PauseSheet';
import { ResumeSheet } from './ResumeSheet';

interface Opened {
  Shown: (props: ActionSheetProps) => ReactNode;
  /** As it stood on opening, so that confirming again after a lost reply repeats the same request. */
  subscription: Subscription;
}

export function ScheduleActions({ subscription }: { subscription: Subscription }): ReactNode {
  const [opened, setOpened] = useState<Opened | null>(null);
  const open = (Shown: Opened['Shown']) => () => setOpened({ Shown, subscription });
  const isPaused = subscription.status === 'paused';
  const noDelay = refusalOf(subscription, { action: 'delay', weeks: 1 }, londonDate(useNow()));

  return (
    <>
      <ListGroup title="Your schedule">
        {subscription.status === 'active' && (
          <ListRow
            icon="time-outline"
            title="Delay next kit"
            description={noDelay?.message ?? `By 1 to ${LONGEST_DELAY_WEEKS} weeks`}
            onPress={noDelay ? undefined : open(DelaySheet)}
          />
        )}
        {isPaused ? (
          <ListRow
            icon="play-outline"
            title="Resume"
            description="End your pause early"
            onPress={open(ResumeSheet)}
          />
        ) : (
          <ListRow
            icon="pause-outline"
            title="Pause"
            description={`For 1 to ${LONGEST_PAUSE_MONTHS} months`}
            onPress={open(PauseSheet)}
          />
        )}
        <ListRow
          danger
          icon="close-outline"
          title="Cancel subscription"
          onPress={open(CancelSheet)}
        />
      </ListGroup>
      {opened && (
        <opened.Shown subscription={opened.subscription} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
