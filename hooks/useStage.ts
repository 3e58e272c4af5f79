import { profileStore } from '@/stores/profile';
import { useSession } from '@/stores/session';
import { useSynced } from './useSynced';

type Stage = 'signedOut' | 'awaitingProfile' | 'onboarding' | 'ready';

/** Which part of the app the person holding the phone may see. */
export function useStage(): Stage {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const profile = useSynced(profileStore);
  if (!isSignedIn) return 'signedOut';
  if (profile === undefined) return 'awaitingProfile';
  return profile ? 'ready' : 'onboarding';
}
