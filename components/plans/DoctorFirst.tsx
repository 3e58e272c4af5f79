import type { ReactNode } from 'react';
import { openRoute } from '@/components/navigation/openRoute';
import type { Action } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export const SEE_RESULTS: Action = {
  label: 'See your results',
  onPress: () => openRoute('/results'),
};

/** Stands in for starting a plan after a same-day result. */
export function DoctorFirst(): ReactNode {
  return (
    <EmptyState
      drawing="sprig"
      title="Speak to a doctor first"
      message="One of your results needs medical care, which a plan can't give."
      action={SEE_RESULTS}
    />
  );
}
