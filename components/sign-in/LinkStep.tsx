import { type ReactNode, useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSignIn } from './useSignIn';

interface Props {
  token: string;
  onGiveUp: () => void;
}

export function LinkStep({ token, onGiveUp }: Props): ReactNode {
  const { attempt, failure } = useSignIn();
  useEffect(() => void attempt({ token }), [attempt, token]);

  const recovery = failure?.isFinal
    ? { label: 'Get a new code', onPress: onGiveUp }
    : { label: 'Try again', onPress: () => attempt({ token }) };

  return (
    <Screen exit={failure ? 'back' : 'none'} onExit={onGiveUp}>
      {failure ? (
        <EmptyState
          drawing={failure.isFinal ? 'inbox' : 'offline'}
          title="We couldn't sign you in"
          message={failure.message}
          action={recovery}
        />
      ) : (
        <EmptyState drawing="sprig" title="Signing you in" message="This won't take long." />
      )}
    </Screen>
  );
}
