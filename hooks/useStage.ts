import { accountStore } from '@/stores/account';
import { profileStore } from '@/stores/profile';
import { useSession } from '@/stores/session';
import { useSynced } from './useSynced';

type Stage = 'signedOut' | 'leaving' | 'awaitingProfile' | 'onboarding' | 'ready';

/** Which part of the app the person holding the phone may see. */
export function useStage(): Stage {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const profile = useSynced(profileStore);
  const account = useSynced(accountStore);
  if (!isSignedIn) return 'signedOut';
  if (account?.purgeDueAt) return 'leaving';
  if (profile === undefined) return 'awaitingProfile';
  return profile ? 'ready' : 'onboarding';
}
