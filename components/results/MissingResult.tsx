import type { ReactNode } from 'react';
import { goBack } from '@/components/navigation/goBack';
import { Awaiting } from '@/components/ui/Awaiting';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsFresh } from '@/hooks/useIsFresh';
import { resultsStore } from '@/stores/results';

export function MissingResult(): ReactNode {
  const isFresh = useIsFresh(resultsStore);
  return (
    <Screen title="Your results">
      {isFresh ? (
        <EmptyState
          drawing="tube"
          title="We couldn't find that result"
          message="Check that you're signed in with the email address that ordered the test."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <Awaiting store={resultsStore} />
      )}
    </Screen>
  );
}
