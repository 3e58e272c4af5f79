import { randomBytes } from 'node:crypto';
import { Client } from '@rowan/dev/harness/client';
import { newCustomer, SAMPLE_PROFILE } from '@rowan/dev/harness/customers';
import { fillEveryTable } from '@rowan/dev/harness/every-table';
import { openEverySealedValue } from '@rowan/dev/server/sealed-values';
import { startThrowawayServer } from '@rowan/dev/server/throwaway-server';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { connectionName, Database } from '../database/database';
import { profiles, users } from '../database/schema';
import { KeyRotation } from './key-rotation.service';
import { Vault } from './vault';

const OLD_KEY = { id: 1, secret: randomBytes(32) };
const NEW_KEY = { id: 2, secret: randomBytes(32) };

async function serverWithOldKey() {
  const server = await startThrowawayServer({ encryptionKeys: [OLD_KEY] });
  onTestFinished(server.stop);
  return server;
}

/** Arranges under the old key, then replaces that server with one that seals with the new key. */
async function readyToRotate(arrange) {
  const old = await serverWithOldKey();
  const arranged = await arrange(old);
  const { app, world } = await old.addInstance({ encryptionKeys: [NEW_KEY, OLD_KEY] });
  const db = app.get(Database);
  await old.app.close();
  const oldConnections = sql`pg_stat_activity
    where datname = current_database() and application_name = ${connectionName(OLD_KEY.id)}`;
  await expect.poll(() => db.$count(oldConnections), { timeout: 30_000 }).toBe(0);
  return { ...old, arranged, world, db, rotate: () => app.get(KeyRotation).rotate() };
}

const oneCustomer = ({ world }) => newCustomer(world);

async function manyProfiles({ world, db, app }) {
  const customer = await newCustomer(world);
  const vault = app.get(Vault);
  const [first] = await db.select().from(profiles);
  const details = vault.open(profiles.sealedDetails, first.userId, first.sealedDetails);
  const others = Array.from({ length: 449 }, (_, n) => ({
    email: `${n}@example.com`,
    createdAt: new Date(),
  }));
  const added = await db.insert(users).values(others).returning();
  const sealedFor = (id) => vault.seal(profiles.sealedDetails, id, details);
  await db
    .insert(profiles)
    .values(added.map(({ id }) => ({ ...first, userId: id, sealedDetails: sealedFor(id) })));
  return customer;
}

async function batchSizes(rotation) {
  const sizes = [];
  for await (const { count } of rotation) sizes.push(count);
  return sizes;
}

test('after a rotation, the new key alone opens every sealed column to the same values', async () => {
  const { db, rotate } = await readyToRotate(({ world }) => fillEveryTable(world));
  const before = await openEverySealedValue(db, new Vault([OLD_KEY]));
  expect(Object.keys(before).filter((column) => before[column].length === 0)).toEqual([]);

  await batchSizes(rotate());

  expect(await openEverySealedValue(db, new Vault([NEW_KEY]))).toEqual(before);
});

test('a customer reads and writes throughout a rotation', async () => {
  const { world, arranged, rotate } = await readyToRotate(manyProfiles);
  const customer = new Client(world.url, arranged.token);
  const rotation = rotate();

  for (const weightKg of [70, 71, 72, 73]) {
    await Promise.all([rotation.next(), customer.put('/profile', { ...SAMPLE_PROFILE, weightKg })]);
    expect(await customer.get('/profile')).toMatchObject({ weightKg });
  }
});

test('a rotation that was interrupted does only what is left', async () => {
  const { rotate } = await readyToRotate(manyProfiles);
  await rotate().next();

  expect(await batchSizes(rotate())).toEqual([200, 50]);
});

test('a write that is under way as its batch passes is neither waited for nor overwritten', async () => {
  const { db, rotate } = await readyToRotate(manyProfiles);
  const vault = new Vault([NEW_KEY]);
  const [{ userId }] = await db.select().from(profiles).orderBy(profiles.userId).limit(1);
  const rotation = rotate();

  await db.transaction(async (tx) => {
    const sealedDetails = vault.seal(profiles.sealedDetails, userId, { weightKg: 99 });
    await tx
      .update(profiles)
      .set({ sealedDetails })
      .where(sql`user_id = ${userId}`);
    await rotation.next();
  });
  await batchSizes(rotation);

  const { 'profiles.sealedDetails': details } = await openEverySealedValue(db, vault);
  expect(details[0]).toEqual({ weightKg: 99 });
});

test('a row that was locked as its batch passed is rotated before the end', async () => {
  const { db, rotate } = await readyToRotate(manyProfiles);
  const rotation = rotate();

  await db.transaction(async (tx) => {
    await tx.select().from(profiles).orderBy(profiles.userId).limit(1).for('update');
    await rotation.next();
  });

  expect(await batchSizes(rotation)).toEqual([200, 49, 1]);
});

test('a rotation is refused while a running server still seals with the old key', async () => {
  const { addInstance } = await serverWithOldKey();
  const { app } = await addInstance({ encryptionKeys: [NEW_KEY, OLD_KEY] });

  await expect(app.get(KeyRotation).rotate().next()).rejects.toThrow('Restart every server');
});

test('a damaged value stops a rotation, which says where it is', async () => {
  const { db, rotate } = await readyToRotate(oneCustomer);
  const [{ userId }] = await db
    .update(profiles)
    .set({ sealedDetails: sql`sealed_details || 'x'` })
    .returning();

  await expect(batchSizes(rotate())).rejects.toThrow(
    `profiles.sealedDetails is damaged in row ${userId}`,
  );
});

test('a server without the old key refuses to start until the rotation has finished', async () => {
  const { addInstance, rotate } = await readyToRotate(oneCustomer);
  const start = () => addInstance({ encryptionKeys: [NEW_KEY] });
  await expect(start()).rejects.toThrow('ENCRYPTION_KEYS: Key 1 is missing');

  await batchSizes(rotate());

  expect(await (await start()).world.get('/health/ready')).toEqual({ status: 'ready' });
});

test('a server with another secret under the same id refuses to start', async () => {
  const { addInstance } = await serverWithOldKey();

  await expect(addInstance({ encryptionKeys: [{ ...NEW_KEY, id: 1 }] })).rejects.toThrow(
    'ENCRYPTION_KEYS: Key 1 is not the one',
  );
});

test('a server that was refused does not stop the right one from starting', async () => {
  const { addInstance } = await serverWithOldKey();
  await expect(addInstance({ encryptionKeys: [NEW_KEY] })).rejects.toThrow();

  expect(await (await addInstance()).world.get('/health/ready')).toEqual({ status: 'ready' });
});
