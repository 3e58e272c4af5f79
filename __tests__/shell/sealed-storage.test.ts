import { AESEncryptionKey } from 'expo-crypto';
import { sealedEntry, unlockSealed, wipeSealed } from '@/storage/sealed';
import { disk } from '../support/fakes/asyncStorage';

const entry = sealedEntry('sample', 1);
const THREE_MEGABYTES = 'µmol/L ≥ '.repeat(250_000);

beforeEach(async () => {
  await wipeSealed();
  unlockSealed(await AESEncryptionKey.generate());
});

test('what is stored cannot be read from the disk', async () => {
  await entry.write({ marker: 'ferritin' });

  const [row] = disk.values();
  expect(row + Buffer.from(row, 'base64')).not.toContain('ferritin');
});

test("a value too large for one of Android's rows comes back whole", async () => {
  await entry.write(THREE_MEGABYTES);

  expect((await entry.read()) === THREE_MEGABYTES).toBe(true);
});

test('a short value replaces a long one', async () => {
  await entry.write(THREE_MEGABYTES);

  await entry.write('short');

  expect(await entry.read()).toBe('short');
});

test('a value in another format reads as nothing', async () => {
  await entry.write('old');

  expect(await sealedEntry('sample', 2).read()).toBeNull();
});

test('a value copied under another name reads as nothing', async () => {
  await entry.write('mine');
  disk.set('sealed/other#0', disk.get('sealed/sample#0'));

  expect(await sealedEntry('other', 1).read()).toBeNull();
});

test('writes on either side of a wipe leave nothing behind', async () => {
  await Promise.all([entry.write('before'), wipeSealed(), entry.write('after')]);

  expect(disk.size).toBe(0);
});
