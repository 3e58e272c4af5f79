import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { resultsStore } from '@/stores/results';

export function MissingResult(): ReactNode {
  return (
    <MissingScreen
      store={resultsStore}
      screenTitle="Your results"
      drawing="tube"
      title="We couldn't find that result"
      message="Check that you're signed in with the email address that ordered the test."
    />
  );
}
