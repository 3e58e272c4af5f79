import { randomUUID } from 'node:crypto';
import type { ProfileInput } from '@rowan/core/profile/profile';
import type { SignedIn } from '@rowan/core/sign-in';
import { Client } from './client';
import type { World } from './world';

export const SAMPLE_PROFILE: ProfileInput = {
  name: 'Sample Customer',
  phone: '07700900123',
  dob: '1988-04-12',
  sexAtBirth: 'female',
  heightCm: 168,
  weightKg: 64,
  smoking: 'never',
  alcoholUnitsWeek: 6,
  activity: 'medium',
  goals: ['energy'],
  consent: true,
};

export class Customer extends Client {
  constructor(
    readonly world: World,
    readonly email: string,
    override readonly token: string,
  ) {
    super(world.url, token);
  }
}

export const newEmail = (): string => `sample-${randomUUID().slice(0, 8)}@example.com`;

export async function emailedCode(world: World, email: string): Promise<string> {
  const newest = (await world.mailTo(email)).find(({ subject }) =>
    subject.includes('sign-in code'),
  );
  const code = newest?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was emailed to ${email}`);
  return code;
}

export async function requestCode(world: World, email: string): Promise<string> {
  await world.post('/auth/request', { email });
  return emailedCode(world, email);
}

export async function emailedLinkToken(world: World, email: string): Promise<string> {
  await world.post('/auth/request', { email });
  const [newest] = await world.mailTo(email);
  const token = newest?.text.match(/token=(\S+)/)?.[1];
  if (!token) throw new Error(`No sign-in link was emailed to ${email}`);
  return token;
}

/** A new address gives a customer who has no profile yet. */
export async function signIn(
  world: World,
  email = newEmail(),
  deviceName?: string,
): Promise<Customer> {
  const code = await requestCode(world, email);
  const { token } = await world.post<SignedIn>('/auth/verify', { email, code, deviceName });
  return new Customer(world, email, token);
}

/** A customer who has signed in and finished onboarding. */
export async function newCustomer(
  world: World,
  { email, ...profile }: Partial<ProfileInput> & { email?: string } = {},
): Promise<Customer> {
  const customer = await signIn(world, email);
  await customer.put('/profile', { ...SAMPLE_PROFILE, ...profile });
  return customer;
}
