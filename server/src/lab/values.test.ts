import { labMessage, rejectedValues } from '@rowan/dev/harness/lab';
import { describe, expect, test } from 'vitest';
import { kitAtLab } from '../../test/lab';
import {
  cholesterol,
  hl7,
  obr,
  observation,
  obx,
  reportContaining,
  segment,
  vitaminD,
} from '../../test/lab-messages';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
const BOTH = ['vitamin_d', 'total_cholesterol'];

describe('a value', () => {
  test.each([
    ['vitamin_d', 30, 'ng/mL', { value: 75, flag: 'normal' }],
    ['hba1c', 6.5, '%', { value: 48, flag: 'high' }],
    ['vitamin_d', 49.5, 'NMOL/L', { value: 50, flag: 'normal' }],
    ['hs_crp', 0, 'mg/L', { value: 0, flag: 'normal' }],
    ['tsh', '<0.01', 'mIU/L', { value: 0.01, comparator: '<', flag: 'low' }],
    ['hs_crp', '<0.3', 'mg/L', { value: 0.3, comparator: '<', flag: 'normal' }],
    ['vitamin_d', '>175', 'nmol/L', { value: 175, comparator: '>', flag: 'high' }],
    ['tsh', '<1', 'mIU/L', { value: 1, comparator: '<', flag: 'undecided' }],
  ])('of %s %s %s reaches the GP as %o', async (code, value, unit, expected) => {
    const { kit, lab, review } = await kitAtLab(world, [code]);
    await lab.send(labMessage(kit, { [code]: { value, unit } }));
    expect((await review())?.markers).toMatchObject([expected]);
  });

  test.each([
    ['HL7', (kitId: string) => hl7(obr(kitId), obx('2093-3^Cholesterol^LN', 196, 'mg/dL'))],
    [
      'FHIR',
      (kitId: string) =>
        reportContaining(kitId, observation('a', { valueQuantity: { value: 196, code: 'mg/dL' } })),
    ],
  ])('sent in %s under a LOINC code needs no map', async (_, message) => {
    const { kit, lab, draft } = await kitAtLab(world, ['total_cholesterol']);
    await lab.send(message(kit.id));
    expect(await draft()).toEqual({ total_cholesterol: 5.1 });
  });

  test('under a SNOMED code needs no map', async () => {
    const { kit, lab, draft } = await kitAtLab(world, ['alt']);
    await lab.send(hl7(obr(kit.id), obx('1106081000000100^ALT^SCT', 15, 'iu/L')));
    expect(await draft()).toEqual({ alt: 15 });
  });

  test('finds its kit whatever the case, spaces and hyphens of the ID', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id.toLowerCase().replace(/(...)(...)/, '$1-$2 ')), vitaminD(60)));
    expect(await draft()).toEqual({ vitamin_d: 60 });
  });

  test('that is repeated in another unit counts once', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id), vitaminD(75), obx('vitamin_d', 30, 'ng/mL')));
    expect(await draft()).toEqual({ vitamin_d: 75 });
  });

  test("that the lab calculated gives way to Rowan's own formula", async () => {
    const { kit, lab, draft } = await kitAtLab(world, ['non_hdl']);
    await lab.send(labMessage(kit, { total_cholesterol: 5, hdl: 1.5, non_hdl: 3.7 }));
    expect(await draft()).toMatchObject({ non_hdl: 3.5 });
  });

  test('with a haemolysis note stands, because the lab chose to report it', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id), vitaminD(60), 'NTE|1||Slightly haemolysed'));
    expect(await draft()).toEqual({ vitamin_d: 60 });
  });
});

test.each([
  ['a note on a value', 'NTE|1||Slightly haemolysed', /Vitamin D.*: Slightly haemolysed/],
  ['a marker that was not ordered', cholesterol(6.1), /not ordered: 6.1 mmol\/L/],
  ['a value that a correction outranks', vitaminD(20, 'C'), /later answer stands: 60/],
  ["the lab's own calculation", obx('egfr', '>90', 'MLMIN'), /own calculation: >90 MLMIN/],
  ['a comment with a code of its own', obx('COM^Comment', 'Run twice', '', 'F', 'TX'), /Run twice/],
  ["a comment under the marker's code", obx('vitamin_d', 'Run twice', '', 'F', 'FT'), /Run twice/],
])('the GP is shown %s', async (_, extra, note) => {
  const { kit, lab, review } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id), vitaminD(60), extra));
  expect((await review())?.lab.notes).toEqual([expect.stringMatching(note)]);
});

test('an HL7 value reaches the customer with its sign once a GP releases it', async () => {
  const { kit, lab, customer, release } = await kitAtLab(world, ['tsh']);
  await lab.send(
    hl7('PID|1||A', `ORC|RE|${kit.id}`, obr(''), obx('3016-3^TSH^LN', '<^0.01', 'mU/L', 'F', 'SN')),
  );
  await release();
  const [{ id }] = await customer.get('/results');
  expect(await customer.get(`/results/${id}`)).toMatchObject({
    markers: [{ value: 0.01, comparator: '<', flag: 'low' }],
  });
});

describe('a rejection', () => {
  test.each([
    ['words in place of the value', [vitaminD('Haemolysed')], 'haemolysed'],
    ['status X and a note', [vitaminD('', 'X'), 'NTE|1||Insufficient sample'], 'insufficient'],
    ['"see note"', [vitaminD('See note'), 'NTE|1||Over 72 hours old'], 'too_old'],
    ["the sample's reject reason", [vitaminD('', 'X'), segment('SPM', { 21: 'RC' })], 'clotted'],
    ['status X alone', [vitaminD('', 'X')], 'unsuitable'],
  ])('by %s fails that marker and passes the rest to the GP', async (_, segments, reason) => {
    const { kit, lab, draft } = await kitAtLab(world, BOTH);
    await lab.send(hl7(obr(kit.id), cholesterol(4.4), ...segments));
    expect(await draft()).toEqual({ total_cholesterol: 4.4, vitamin_d: reason });
  });

  test('by a FHIR dataAbsentReason fails that marker', async () => {
    const { kit, lab, draft } = await kitAtLab(world, BOTH);
    const absent = observation('b', {
      code: { coding: [{ code: 'vitamin_d' }] },
      valueQuantity: undefined,
      dataAbsentReason: { text: 'Specimen mislabeled' },
    });
    await lab.send(reportContaining(kit.id, observation('a'), absent));
    expect(await draft()).toEqual({ total_cholesterol: 4.4, vitamin_d: 'mislabelled' });
  });

  test('of every marker rejects the kit', async () => {
    const { kit, lab, customer } = await kitAtLab(world, BOTH);
    await lab.send(labMessage(kit, rejectedValues(kit)));
    expect(await customer.get('/kits')).toMatchObject([{ status: 'rejected' }]);
  });

  test("of a kit's only tube, with no observations, rejects the kit", async () => {
    const { kit, lab, customer } = await kitAtLab(world, BOTH);
    await lab.send(hl7(obr(kit.id, { status: 'X' }), segment('SPM', { 21: 'RH^Hemolysis' })));
    expect(await customer.get('/kits')).toMatchObject([{ status: 'rejected' }]);
  });

  test("of an order for one marker leaves the other tube's alone", async () => {
    const { kit, lab, draft } = await kitAtLab(world, ['vitamin_d', 'hba1c']);
    await lab.send(hl7(obr(kit.id, { status: 'X', code: '59261-8' }), 'NTE|1||Clotted'));
    await lab.send(hl7(obr(kit.id), vitaminD(60)));
    expect(await draft()).toEqual({ vitamin_d: 60, hba1c: 'clotted' });
  });

  test('that could mean either of two tubes is held', async () => {
    const { kit, lab } = await kitAtLab(world, ['vitamin_d', 'hba1c']);
    await lab.send(hl7(obr(kit.id, { status: 'X' }), 'NTE|1||Clotted'));
    expect(await lab.openMessages()).toMatchObject([{ causes: [{ kind: 'unclear_rejection' }] }]);
  });
});
