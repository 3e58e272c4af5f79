import { labMessage } from '@rowan/dev/harness/lab';
import { describe, expect, test } from 'vitest';
import { kitAtLab, newLab } from '../../test/lab';
import { cholesterol, hl7, obr, obx, segment, vitaminD } from '../../test/lab-messages';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

test.each([
  ['a code that is not mapped', [obx('VD25', 60, 'nmol/L')], 'unknown_code'],
  ['codes for two markers', [obx('vitamin_d^^L^14647-2^^LN', 60, 'nmol/L')], 'ambiguous_code'],
  ['an unknown unit', [obx('vitamin_d', 60, 'furlongs')], 'unsupported_unit'],
  ['no unit', [obx('vitamin_d', 60)], 'unsupported_unit'],
  ['two units', [obx('vitamin_d', 60, 'nmol/L^ng/mL')], 'ambiguous_unit'],
  ['an impossible value', [vitaminD(99999)], 'impossible_value'],
  ['a negative value', [vitaminD(-5)], 'impossible_value'],
  ['a comma in a number', [vitaminD('1,234')], 'decimal_comma'],
  ['an unknown sign', [vitaminD('?7')], 'unreadable_value'],
  ['a final result with no value', [vitaminD('')], 'unreadable_value'],
  ['a number and a fault as one value', [vitaminD('60 haemolysed')], 'unreadable_value'],
  [
    '"above range" beside a haemolysis note',
    [vitaminD('Above range'), 'NTE|1||Haemolysed'],
    'unreadable_value',
  ],
  ['an unknown status', [vitaminD(60, 'Q')], 'unknown_status'],
  ['a value that was cancelled for no reason', [vitaminD(60, 'X')], 'unclear_rejection'],
  [
    'a value from a rejected sample',
    [vitaminD(60), segment('SPM', { 21: 'RH' })],
    'unclear_rejection',
  ],
  ['repeats that disagree', [vitaminD(60), vitaminD(62)], 'conflicting_values'],
  ['a broken segment', ['BR|2|ANOTHER', vitaminD(60)], 'damaged_message'],
])('a message with %s is held, and staff see why', async (_, segments, kind) => {
  const { kit, lab } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id), ...segments));
  expect(await lab.openMessages()).toMatchObject([{ status: 'held', causes: [{ kind }] }]);
});

test("a message for an unknown kit is held under the lab's own number", async () => {
  const lab = await newLab(world);
  await lab.send(hl7(obr('ORDER-77'), vitaminD(60)));
  expect(await lab.openMessages()).toMatchObject([
    { kitId: null, orderId: 'ORDER-77', causes: [{ kind: 'unknown_kit' }] },
  ]);
});

test('a message for a cancelled kit is held', async () => {
  const { kit, lab, customer } = await kitAtLab(world);
  await customer.patch('/subscription', { action: 'cancel' });
  expect(await lab.send(labMessage(kit))).toMatchObject({ causes: [{ kind: 'cancelled_kit' }] });
});

test('a Latin-1 µ in a message that claims UTF-8 is held, not read as another unit', async () => {
  const { kit, lab } = await kitAtLab(world, ['ferritin']);
  const { causes } = await lab.check(
    Buffer.from(hl7(obr(kit.id), obx('ferritin', 80, 'µg/L')), 'latin1'),
  );
  expect(causes).toMatchObject([{ message: expect.stringContaining('character set') }]);
});

test('the good values of a held message are not applied', async () => {
  const { kit, lab, draft } = await kitAtLab(world, ['vitamin_d', 'total_cholesterol']);
  await lab.send(hl7(obr(kit.id), vitaminD(60), cholesterol('4,4')));
  await lab.send(hl7(obr(kit.id), cholesterol(4.4)));
  expect(await draft()).toBeNull();
});

test('the GP is told of a held message about the kit under review', async () => {
  const { kit, lab, review } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id), vitaminD(60)));
  await lab.send(hl7(obr(kit.id), vitaminD('6,5', 'C')));
  expect((await review())?.lab.heldCauses).toEqual([expect.stringContaining('comma')]);
});

test('a correction that is held mid-review stops the release until the GP looks again', async () => {
  const { kit, lab, review } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id), vitaminD(60)));
  const { resultSetId, revision } = (await review())!;
  await lab.send(hl7(obr(kit.id), vitaminD('6,5', 'C')));
  const gp = await world.as('gp');
  const reply = await gp.send('POST', `/staff/reviews/${resultSetId}/release`, {
    revision,
    gpComment: 'Reviewed.',
  });
  expect(reply.body.code).toBe('lab_notes_changed');
});

describe('with several people in one request', () => {
  const twoKits = () => Promise.all([kitAtLab(world), kitAtLab(world)]);

  test.each([
    ['one message', (first: string[], second: string[]) => hl7(...first, ...second)],
    ['a batch', (first: string[], second: string[]) => `${hl7(...first)}\r${hl7(...second)}`],
  ])('each kit in %s gets its own value', async (_, join) => {
    const [one, other] = await twoKits();
    await one.lab.send(
      join(
        ['PID|1||A', obr(one.kit.id), vitaminD(60)],
        ['PID|1||B', obr(other.kit.id), vitaminD(90)],
      ),
    );
    expect([await one.draft(), await other.draft()]).toEqual([
      { vitamin_d: 60 },
      { vitamin_d: 90 },
    ]);
  });

  test('an order with a mistyped kit ID gives nothing to the kit before it', async () => {
    const { kit, lab, draft } = await kitAtLab(world, ['vitamin_d', 'total_cholesterol']);
    await lab.send(hl7(obr(kit.id), vitaminD(60), obr('MISTYPED1'), cholesterol(9)));
    expect(await draft()).toBeNull();
  });

  test("an order whose sample is another kit's is held", async () => {
    const [one, other] = await twoKits();
    await one.lab.send(hl7(obr(one.kit.id), vitaminD(60), segment('SPM', { 2: other.kit.id })));
    expect(await one.lab.openMessages()).toMatchObject([{ causes: [{ kind: 'several_kits' }] }]);
  });

  test('an order that names two kits is kept no longer than one that names none', async () => {
    const [one, other] = await twoKits();
    await one.lab.send(hl7(obr(one.kit.id), vitaminD(60), segment('SPM', { 2: other.kit.id })));
    await world.advanceClock({ days: 29 });
    expect(await one.lab.openMessages()).toEqual([]);
  });

  test('one kit named for two patients is held', async () => {
    const { kit, lab } = await kitAtLab(world, ['vitamin_d', 'total_cholesterol']);
    await lab.send(
      hl7('PID|1||A', obr(kit.id), vitaminD(60), 'PID|2||B', obr(kit.id), cholesterol(9)),
    );
    expect(await lab.openMessages()).toMatchObject([{ causes: [{ kind: 'several_patients' }] }]);
  });
});
