import { labMessage } from '@rowan/dev/harness/lab';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { kitAtLab, newLab } from '../../../test/lab';
import { cholesterol, hl7, obr, obx, vitaminD } from '../../../test/lab-messages';
import { testServer } from '../../../test/test-server';
import { auditEvents, labMessages, users } from '../../database/schema';

const { world, db, logLines } = await testServer();
const operations = await world.as('operations');

async function heldForItsCode() {
  const scene = await kitAtLab(world);
  await scene.lab.send({
    ...labMessage(scene.kit),
    observations: [{ code: 'Vd25', value: 61.25, unit: 'nmol/L' }],
  });
  const [held] = await scene.lab.openMessages();
  return { ...scene, path: `/staff/lab-messages/${held?.id}` };
}

const storedFor = (lab: { id: string }) =>
  db.select().from(labMessages).where(eq(labMessages.labId, lab.id));

describe('running a message again', () => {
  test('applies it once its code is mapped, in any case', async () => {
    const { lab, path, draft } = await heldForItsCode();
    await lab.map(' vd25 ', 'vitamin_d');
    await operations.post(`${path}/rerun`);
    expect(await draft()).toEqual({ vitamin_d: 61 });
  });

  test('leaves it held if only another lab has mapped the code', async () => {
    const { path } = await heldForItsCode();
    await (await newLab(world)).map('VD25', 'vitamin_d');
    expect(await operations.post(`${path}/rerun`)).toMatchObject({ status: 'held' });
  });

  test('leaves it held once the mapping is removed', async () => {
    const { lab, path } = await heldForItsCode();
    await lab.map('VD25', 'vitamin_d');
    await operations.delete(`/staff/partners/${lab.id}/codes?labCode=vd25`);
    expect(await operations.post(`${path}/rerun`)).toMatchObject({ status: 'held' });
  });

  test('twice at once makes one revision', async () => {
    const { lab, path, review } = await heldForItsCode();
    await lab.map('VD25', 'vitamin_d');
    await Promise.all([
      operations.post(`${path}/rerun`),
      operations.post('/staff/lab-messages/rerun'),
    ]);
    expect(await review()).toMatchObject({ revision: 1 });
  });

  test('does not overwrite what the lab has sent since', async () => {
    const { kit, lab, path, draft } = await heldForItsCode();
    await lab.send(labMessage(kit, { vitamin_d: 90 }));
    await lab.map('VD25', 'vitamin_d');
    await operations.post(`${path}/rerun`);
    expect(await draft()).toEqual({ vitamin_d: 90 });
  });

  test('passes a test that Rowan does not report to the GP as a note', async () => {
    const { kit, lab, review } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id), vitaminD(60), obx('K^Potassium', 6.9, 'mmol/L')));
    await lab.map('K', null);
    await operations.post('/staff/lab-messages/rerun');
    expect((await review())?.lab.notes).toEqual(['Potassium, not ordered: 6.9 mmol/L']);
  });
});

describe('dismissing a message', () => {
  test('moves it to the dismissed list with its reason', async () => {
    const { kit, path } = await heldForItsCode();
    await operations.post(`${path}/dismiss`, { reason: 'The lab sent it again.' });
    const [newest] = await operations.get('/staff/lab-messages?show=dismissed');
    expect(newest).toMatchObject({ kitId: kit.id, dismissal: 'The lab sent it again.' });
  });

  test('needs a reason', async () => {
    const { path } = await heldForItsCode();
    const reply = await operations.send('POST', `${path}/dismiss`, { reason: ' ' });
    expect(reply.body.fields).toHaveProperty('reason');
  });
});

test('mapping, dismissing and running again are audited', async () => {
  const { lab, path } = await heldForItsCode();
  await lab.map('VD25', 'vitamin_d');
  await operations.post(`${path}/dismiss`, { reason: 'By mistake.' });
  await operations.post(`${path}/rerun`);
  const events = await db.select().from(auditEvents).orderBy(auditEvents.id);
  expect(events.slice(-3).map(({ action }) => action)).toEqual([
    'lab_code_mapped',
    'lab_message_dismissed',
    'lab_message_rerun',
  ]);
});

test('no value reaches operations or the log, even from the wrong field', async () => {
  const { kit, lab } = await kitAtLab(world, ['vitamin_d', 'total_cholesterol']);
  await lab.send(
    hl7(
      obr(kit.id),
      cholesterol(987.65),
      vitaminD('987,65'),
      obx('vitamin_d', 1, '987.65nmol/L'),
      obx('K^Potassium 987.65', 987.65),
      'NTE|1||Was 987.65',
      '987.65|F',
    ),
  );
  expect(JSON.stringify([await lab.openMessages(), logLines])).not.toMatch(/987[.,]65/);
});

test.each(['gp', 'editor', 'lab'] as const)(
  'the role %s cannot list held messages',
  async (role) => {
    const reply = await (await world.as(role)).send('GET', '/staff/lab-messages');
    expect(reply.status).toBe(403);
  },
);

test("operations are emailed about a lab's first held message only", async () => {
  const emailCount = () =>
    world.runJobs().then(async () => (await world.mailTo('operations@example.com')).length);
  const lab = await newLab(world);
  const before = await emailCount();
  for (const order of ['ONE', 'TWO']) await lab.send(hl7(obr(order), vitaminD(60)));
  expect(await emailCount()).toBe(before + 1);
});

describe('a stored message', () => {
  test('holds no readable code or value', async () => {
    const [row] = await storedFor((await heldForItsCode()).lab);
    expect(Object.values(row!).join()).not.toMatch(/Vd25|61\.25/);
  });

  test('goes with its customer, even while held', async () => {
    const { lab, customer } = await heldForItsCode();
    await db.delete(users).where(eq(users.email, customer.email));
    expect(await storedFor(lab)).toEqual([]);
  });

  test.each([
    [27, 2],
    [28, 1],
  ])("that is nobody's leaves, after %i days, %i of the lab's two", async (days, left) => {
    const { lab } = await heldForItsCode();
    await lab.send(hl7(obr('UNKNOWN'), vitaminD(60)));
    await world.advanceClock({ days, minutes: 1 });
    expect(await storedFor(lab)).toHaveLength(left);
  });
});
