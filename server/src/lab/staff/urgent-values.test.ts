import type { LabMessageEntry } from '@rowan/core/lab/held-messages';
import { expect, test } from 'vitest';
import { kitAtLab, newLab } from '../../../test/lab';
import { cholesterol, hl7, obr, obx, vitaminD } from '../../../test/lab-messages';
import { testServer } from '../../../test/test-server';
import { auditEvents } from '../../database/schema';

const { world, db } = await testServer();
const [gp, operations] = await Promise.all([world.as('gp'), world.as('operations')]);

const UNMAPPED = obx('K', 4, 'mmol/L');

async function urgentFrom(lab: { id: string }) {
  const entries = await gp.get<LabMessageEntry[]>('/staff/urgent-lab-values');
  return entries.filter((entry) => entry.lab.id === lab.id);
}

async function sent(...segments: string[]) {
  const scene = await kitAtLab(world, ['vitamin_d', 'total_cholesterol']);
  await scene.lab.send(hl7(obr(scene.kit.id), ...segments));
  const [urgent] = await urgentFrom(scene.lab);
  return { ...scene, id: urgent?.id, path: `/staff/urgent-lab-values/${urgent?.id}` };
}

test.each([
  ['in a held message', [vitaminD(420), cholesterol(4), UNMAPPED], 'vitamin_d'],
  ['in the first part of a result', [vitaminD(420)], 'vitamin_d'],
  ['that is preliminary', [vitaminD(420, 'P'), cholesterol(4)], 'vitamin_d'],
  ['that was not ordered', [vitaminD(60), cholesterol(4), obx('alt', 900, 'U/L')], 'alt'],
  ['that only a calculation shows', [obx('creatinine', 195, 'umol/L'), UNMAPPED], 'egfr'],
])(
  'a GP can read a same-day value %s, with the number to call',
  async (_, segments, markerCode) => {
    const { path } = await sent(...segments);
    expect(await gp.get(path)).toMatchObject({
      customer: { phone: expect.stringContaining('7700900123') },
      values: [{ markerCode }],
    });
  },
);

test('a same-day value for an unknown kit reaches the GP with its own order number', async () => {
  const lab = await newLab(world);
  await lab.send(hl7(obr('CALM'), vitaminD(60), obr('URGENT'), vitaminD(420)));
  expect(await urgentFrom(lab)).toMatchObject([{ orderId: 'URGENT' }]);
});

test("no customer is named beside a value that may be someone else's", async () => {
  const other = await kitAtLab(world);
  const { path } = await sent(vitaminD(420), `SPM|1|${other.kit.id}`);
  expect(await gp.get(path)).toMatchObject({ customer: null });
});

test('a same-day value that goes straight to review is not listed twice', async () => {
  const { lab } = await sent(vitaminD(420), cholesterol(4));
  expect(await urgentFrom(lab)).toEqual([]);
});

test('mapping a code can bring a same-day value to light', async () => {
  const { lab } = await sent(obx('VD25', 420, 'nmol/L'), UNMAPPED);
  await lab.map('VD25', 'vitamin_d');
  await operations.post('/staff/lab-messages/rerun');
  expect(await urgentFrom(lab)).toHaveLength(1);
});

test('a held message with a same-day value comes before older ones', async () => {
  const { lab, kit } = await sent(UNMAPPED);
  await lab.send(hl7(obr(kit.id), vitaminD(420), UNMAPPED));
  expect(await lab.openMessages()).toMatchObject([{ isSameDay: true }, { isSameDay: false }]);
});

test.each(['gp', 'operations'])(
  '%s staff get an urgent email with no marker or value',
  async (role) => {
    await world.runJobs();
    const before = await world.mailTo(`${role}@example.com`);
    await sent(vitaminD(420), UNMAPPED);
    await world.runJobs();
    const after = await world.mailTo(`${role}@example.com`);
    expect(after.slice(0, after.length - before.length)).toMatchObject([
      {
        subject: expect.stringMatching(/^Urgent/),
        text: expect.not.stringMatching(/vitamin|420/i),
      },
    ]);
  },
);

test('dismissing the message does not take the value from the GP', async () => {
  const { lab, id } = await sent(vitaminD(420), UNMAPPED);
  await operations.post(`/staff/lab-messages/${id}/dismiss`, { reason: 'Not ours.' });
  expect(await urgentFrom(lab)).toHaveLength(1);
});

test('operations cannot read the values', async () => {
  const { path } = await sent(vitaminD(420));
  expect((await operations.send('GET', path)).status).toBe(403);
});

test("a GP's follow-up is shown to whoever reviews the finished result", async () => {
  const { path, lab, kit, review } = await sent(vitaminD(420));
  await gp.post(`${path}/outcome`, { note: 'Called. Stopping supplements.' });
  await lab.send(hl7(obr(kit.id), cholesterol(4)));
  expect((await review())?.lab.notes).toEqual(['GP follow-up: Called. Stopping supplements.']);
});

test('reading and following up are audited', async () => {
  const { path } = await sent(vitaminD(420));
  await gp.get(path);
  await gp.post(`${path}/outcome`, { note: 'Called.' });
  const events = await db.select().from(auditEvents).orderBy(auditEvents.id);
  expect(events.slice(-2).map(({ action }) => action)).toEqual([
    'lab_values_viewed',
    'lab_values_followed_up',
  ]);
});
