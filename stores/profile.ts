import type { Profile, ProfileInput } from '@rowan/core/profile/profile';
import { api } from '@/services/api';
import { nullIfNotFound } from '@/services/apiError';
import { createSyncedStore } from './createSyncedStore';

/** Null until the customer has finished onboarding. */
export const profileStore = createSyncedStore<Profile | null>({
  area: 'profile',
  load: () => api.get<Profile>('/profile').catch(nullIfNotFound),
});

export function saveProfile(input: ProfileInput): Promise<Profile> {
  return profileStore.write(api.put<Profile>('/profile', input), (saved) => saved);
}
