import type { INestApplicationContext } from '@nestjs/common';
import { email } from '@rowan/core/fields';
import { newStaffSchema } from '@rowan/core/staff/staff';
import { KeyRotation } from '../encryption/key-rotation.service';
import { keyIdSchema, newKeyText } from '../encryption/key-text';
import { parseInput } from '../http/validation';
import { Settings } from '../platform/settings';
import { StaffService } from '../staff/staff.service';
import { readConfiguration } from './environment';
import { openServer } from './open-server';

async function withServer(work: (app: INestApplicationContext) => unknown): Promise<void> {
  const app = await openServer(readConfiguration(process.env));
  await work(app);
  await app.close();
}

export function migrate(): Promise<void> {
  return withServer(() => console.log('The database is up to date.'));
}

export function addAdmin(options: { name: string; email: string }): Promise<void> {
  const admin = parseInput(newStaffSchema.omit({ role: true }), options);
  return withServer(async (app) => {
    await app.get(StaffService).addFirstAdmin(admin);
    console.log(`${admin.email} can now sign in at ${app.get(Settings).publicUrl}/console/`);
  });
}

export function resetAuthenticator(options: { email: string }): Promise<void> {
  const address = parseInput(email, options.email);
  return withServer(async (app) => {
    const { name } = await app.get(StaffService).resetAuthenticatorOf(address);
    console.log(
      `${name} is signed out, and will set up a new authenticator at their next sign-in.`,
    );
  });
}

export function makeKey(id: string): void {
  console.log(newKeyText(parseInput(keyIdSchema, id)));
}

export function rotateKeys(): Promise<void> {
  return withServer(async (app) => {
    for await (const { column, count } of app.get(KeyRotation).rotate()) {
      console.log(`${column}: encrypted ${count} again`);
    }
    const [current, ...others] = app.get(Settings).encryptionKeys;
    console.log(`Everything is encrypted with key ${current.id}.`);
    for (const { id } of others) {
      console.log(`Key ${id} can leave ENCRYPTION_KEYS. Keep a copy while any backup needs it.`);
    }
  });
}
