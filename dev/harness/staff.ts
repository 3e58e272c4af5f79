import type { StaffRole } from '@rowan/core/roles';
import type { SignedIn } from '@rowan/core/sign-in';
import type { SecondStep } from '@rowan/core/staff/sign-in';
import type { StaffMember } from '@rowan/core/staff/staff';
import { Client } from './client';
import { emailedCode, newEmail } from './customers';
import type { World } from './world';

export async function addStaff(
  world: World,
  role: StaffRole,
  name = 'Sample Colleague',
): Promise<StaffMember> {
  const admin = await world.as('admin');
  return admin.post('/staff/members', { name, role, email: newEmail() });
}

export async function passEmailStep(world: World, email: string): Promise<SecondStep> {
  await world.post('/staff/auth/request', { email });
  return world.post('/staff/auth/verify', { email, code: await emailedCode(world, email) });
}

export async function authenticatorCode(world: World, email: string): Promise<string> {
  const { code } = await world.get(`/dev/authenticator?email=${encodeURIComponent(email)}`);
  return code;
}

/** Signs in by both codes. `world.as(role)` is quicker when the sample holder of a role will do. */
export async function signInStaff(world: World, email: string): Promise<Client> {
  const { ticket } = await passEmailStep(world, email);
  const code = await authenticatorCode(world, email);
  const { token } = await world.post<SignedIn>('/staff/auth/authenticator', { ticket, code });
  return new Client(world.url, token);
}
