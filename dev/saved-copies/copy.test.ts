import { readdir, readFile } from 'node:fs/promises';
import { Database } from '@rowan/server/database/database';
import { Vault } from '@rowan/server/encryption/vault';
import { afterAll, describe, expect, test } from 'vitest';
import { Client } from '../harness/client';
import { releaseResult } from '../harness/reviews';
import { openEverySealedValue } from '../server/sealed-values';
import { openCopy, pathIn } from './copy';

describe.each(await readdir(pathIn('')))('the database that version %s saved', async (version) => {
  const { token, answers } = JSON.parse(await readFile(pathIn(version, 'answers.json'), 'utf8'));
  const [untouched, inUse] = await Promise.all([openCopy(version), openCopy(version)]);
  afterAll(() => Promise.all([untouched.stop(), inUse.stop()]));

  // A later version may add to an answer, but may not change or drop any of it.
  test.each(Object.keys(answers))('gives the same answer to %s', async (path) => {
    expect(await new Client(untouched.world.url, token).get(path)).toMatchObject(answers[path]);
  });

  test('holds no sealed value that cannot be opened', async () => {
    const { app } = untouched;
    const values = await openEverySealedValue(app.get(Database), app.get(Vault));
    expect(values['profiles.sealedDetails']).toMatchObject([{ dob: answers['/profile'].dob }]);
  });

  test('has its queued jobs done', async () => {
    await inUse.world.runJobs();

    const { rows } = await inUse.app.get(Database).execute('select * from graphile_worker.jobs');
    expect(rows).toEqual([]);
    expect(await inUse.world.mailTo(answers['/account'].email)).not.toEqual([]);
  });

  test('lets a GP release the result that was waiting', async () => {
    const { id, kitId } = answers['/results'].find(({ status }) => status === 'awaiting_gp');

    await releaseResult(inUse.world, { id: kitId });

    const customer = new Client(inUse.world.url, token);
    expect(await customer.get(`/results/${id}`)).toMatchObject({ status: 'ready' });
  });
});
