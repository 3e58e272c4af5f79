import type { SignedIn, Verification } from '@rowan/core/sign-in';
import { modelName } from 'expo-device';
import { saveCredentials } from '@/storage/credentials';
import { endSession, useSession } from '@/stores/session';
import { api } from './api';
import { refresh } from './sync';

export function requestCode(email: string): Promise<void> {
  return api.post('/auth/request', { email });
}

export async function signIn(proof: Verification): Promise<void> {
  const { token } = await api.post<SignedIn>('/auth/verify', { ...proof, deviceName: modelName });
  await endSession();
  await saveCredentials(token);
  useSession.setState({ token });
  await refresh();
  if (useSession.getState().token === token) useSession.setState({ status: 'signedIn' });
}

/** Works offline too: the phone forgets the token, whether or not the server hears of it. */
export function signOut(): Promise<void> {
  api.post('/auth/sign-out').catch(() => undefined);
  return endSession();
}
