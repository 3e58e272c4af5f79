import { linkTokenSchema, typedCodeSchema, type Verification } from '@rowan/core/sign-in';
import { useCallback, useState } from 'react';
import { isRefusal, messageOf } from '@/services/apiError';
import { signIn } from '@/services/auth';

interface Failure {
  message: string;
  /** True when the same code or link would only fail again. */
  isFinal: boolean;
}

interface SignIn {
  attempt: (proof: Verification) => Promise<void>;
  isBusy: boolean;
  failure: Failure | null;
  clearFailure: () => void;
}

/** A success needs no handling here: the session changes, and the routes change with it. */
export function useSignIn(): SignIn {
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const attempt = useCallback(async (proof: Verification) => {
    const schema = 'token' in proof ? linkTokenSchema : typedCodeSchema;
    const fault = schema.safeParse(proof).error?.issues[0];
    if (fault) return setFailure({ message: fault.message, isFinal: true });

    setFailure(null);
    setBusy(true);
    await signIn(proof).catch((error) =>
      setFailure({ message: messageOf(error), isFinal: isRefusal(error) }),
    );
    setBusy(false);
  }, []);

  return { attempt, isBusy, failure, clearFailure: () => setFailure(null) };
}
