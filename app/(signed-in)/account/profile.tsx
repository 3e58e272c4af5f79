import type { ReactNode } from 'react';
import { EditProfile } from '@/components/account/EditProfile';
import { useSynced } from '@/hooks/useSynced';
import { profileStore } from '@/stores/profile';

export default function ProfileScreen(): ReactNode {
  const profile = useSynced(profileStore);
  return profile ? <EditProfile profile={profile} /> : null;
}
