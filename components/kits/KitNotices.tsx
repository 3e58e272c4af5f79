import { areResultsLate, isLateToPost } from '@rowan/core/kits/delays';
import type { Kit } from '@rowan/core/kits/kit';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/services/clock';

export const RESULTS_ARE_LATE = 'Your results are taking longer than usual';

export function KitNotices({ kit }: { kit: Kit }): ReactNode {
  if (areResultsLate(kit, useNow())) {
    return (
      <Notice
        icon="time-outline"
        title={RESULTS_ARE_LATE}
        message="We're sorry for the wait. You don't need to chase them. If you feel unwell, call your own GP or NHS 111."
      />
    );
  }
  if (kit.status === 'posted' && !kit.lostAt && isLateToPost(kit)) {
    return (
      <Notice
        tone="caution"
        title="Posted more than 24 hours after collection"
        message="The lab may not be able to use a sample that is over 72 hours old when it arrives. If so, we'll tell you what to do next."
      />
    );
  }
  return null;
}
