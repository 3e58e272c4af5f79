import { labMessage } from '@rowan/dev/harness/lab';
import { describe, expect, test } from 'vitest';
import { kitAtLab, newLab } from '../../test/lab';
import {
  cholesterol,
  hl7,
  obr,
  observation,
  reportContaining,
  vitaminD,
} from '../../test/lab-messages';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
const BOTH = ['vitamin_d', 'total_cholesterol'];

describe('results in parts', () => {
  test('show to staff as waiting for the missing marker', async () => {
    const { kit, lab } = await kitAtLab(world, BOTH);
    await lab.send(hl7(obr(kit.id), cholesterol(4.4)));
    expect(await lab.openMessages()).toMatchObject([
      { status: 'waiting', causes: [{ message: expect.stringContaining('Vitamin D') }] },
    ]);
  });

  test('reach the GP as one result, also when they arrive together', async () => {
    const { kit, lab, draft } = await kitAtLab(world, BOTH);
    await Promise.all(
      [cholesterol(4.4), vitaminD(60)].map((part) => lab.send(hl7(obr(kit.id), part))),
    );
    expect(await draft()).toEqual({ total_cholesterol: 4.4, vitamin_d: 60 });
  });

  test('stop waiting when the last part comes', async () => {
    const { kit, lab } = await kitAtLab(world, BOTH);
    await lab.send(hl7(obr(kit.id, { status: 'P' }), cholesterol(4.4)));
    await lab.send(hl7(obr(kit.id), vitaminD(60)));
    expect(await lab.openMessages()).toEqual([]);
  });
});

describe('a resend', () => {
  test('with other line ends and a new time is stored once', async () => {
    const lab = await newLab(world);
    const message = hl7(obr('UNKNOWN'), vitaminD(60));
    await lab.send(message);
    await lab.send(message.replaceAll('\r', '\r\n').replace('091500', '101500'));
    expect(await lab.openMessages()).toHaveLength(1);
  });

  test('at the same moment is taken once', async () => {
    const { kit, lab } = await kitAtLab(world);
    const message = labMessage(kit);
    const receipts = await Promise.all(Array.from({ length: 6 }, () => lab.send(message)));
    expect(receipts.filter(({ isResend }) => !isResend)).toHaveLength(1);
  });

  test('under a new ID does not bring a released result back to the GP', async () => {
    const { kit, lab, review, release } = await kitAtLab(world);
    await lab.send(labMessage(kit));
    await release();
    await lab.send(labMessage(kit));
    expect(await review()).toBeNull();
  });

  test('is not what a used ID with another value is: that is held', async () => {
    const { kit, lab } = await kitAtLab(world);
    await lab.send({ ...labMessage(kit, { vitamin_d: 60 }), messageId: 'same' });
    const receipt = await lab.send({ ...labMessage(kit, { vitamin_d: 20 }), messageId: 'same' });
    expect(receipt).toMatchObject({ isResend: false, causes: [{ kind: 'unmarked_change' }] });
  });
});

describe('a correction', () => {
  test('to a released result is a new revision that keeps the old value', async () => {
    const { kit, lab, review, release } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id), vitaminD(60)));
    await release();
    await lab.send(hl7(obr(kit.id), vitaminD(20, 'C')));
    expect(await review()).toMatchObject({
      revision: 2,
      isCorrection: true,
      markers: [{ value: 20, replaces: { value: 60 } }],
    });
  });

  test('in JSON needs only a new message ID', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    for (const vitamin_d of [60, 20]) await lab.send(labMessage(kit, { vitamin_d }));
    expect(await draft()).toEqual({ vitamin_d: 20 });
  });

  test('in JSON may go back to the first value under a new ID', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    for (const vitamin_d of [60, 20, 60]) await lab.send(labMessage(kit, { vitamin_d }));
    expect(await draft()).toEqual({ vitamin_d: 60 });
  });

  test('in JSON is not undone by a resend of the first message', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    const [first, second] = [60, 20].map((vitamin_d) => labMessage(kit, { vitamin_d }));
    for (const message of [first, second, first]) await lab.send(message);
    expect(await draft()).toEqual({ vitamin_d: 20 });
  });

  test('that was marked is not undone by the old value, unmarked, under a new ID', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    for (const vitamin_d of [60, { value: 20, status: 'corrected' }, 60]) {
      await lab.send(labMessage(kit, { vitamin_d }));
    }
    expect(await draft()).toEqual({ vitamin_d: 20 });
  });

  test.each([20, { value: 20, status: 'corrected' }])(
    'to %j counts on a server whose clock is behind',
    async (vitamin_d) => {
      const { kit, lab, draft } = await kitAtLab(world);
      await lab.send(labMessage(kit, { vitamin_d: 60 }));
      await world.advanceClock({ minutes: -10 });
      await lab.send(labMessage(kit, { vitamin_d }));
      expect(await draft()).toEqual({ vitamin_d: 20 });
    },
  );

  test('in FHIR may be marked on the report alone', async () => {
    const { kit, lab, draft } = await kitAtLab(world, ['total_cholesterol']);
    const changed = observation('a', { valueQuantity: { value: 6.1, unit: 'mmol/L' } });
    await lab.send({ ...reportContaining(kit.id, observation('a')), id: 'report' });
    await lab.send({ ...reportContaining(kit.id, changed), id: 'report', status: 'amended' });
    expect(await draft()).toEqual({ total_cholesterol: 6.1 });
  });

  test('is not undone by an earlier correction that arrives late', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id, { issued: '202701051200' }), vitaminD(30, 'C')));
    await lab.send(hl7(obr(kit.id, { issued: '202701051100' }), vitaminD(20, 'C')));
    expect(await draft()).toEqual({ vitamin_d: 30 });
  });

  test('that is later may go back to the first value', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id), vitaminD(60)));
    await lab.send(hl7(obr(kit.id), vitaminD(20, 'C')));
    await lab.send(hl7(obr(kit.id, { issued: '202701061200' }), vitaminD(60, 'C')));
    expect(await draft()).toEqual({ vitamin_d: 60 });
  });

  test('that came first is not undone by a final value with a later time', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.send(hl7(obr(kit.id), vitaminD(20, 'C')));
    await lab.send(hl7(obr(kit.id, { issued: '202701061200' }), vitaminD(60)));
    expect(await draft()).toEqual({ vitamin_d: 20 });
  });

  test('from another lab is held', async () => {
    const { kit, lab } = await kitAtLab(world);
    await lab.send(labMessage(kit, { vitamin_d: 60 }));
    const receipt = await (await newLab(world)).send(labMessage(kit, { vitamin_d: 20 }));
    expect(receipt).toMatchObject({ causes: [{ kind: 'other_lab' }] });
  });
});

test.each([
  ['60 P', undefined],
  ['60 P, 65 F', 65],
  ['60 F, 65 P', 60],
  ['60 F, 65 F', 60],
  ['60 F, 65 C', 65],
  ['60 F, 65 C, 60 F', 65],
  ['65 C, 60 F', 65],
  ['60 F, 65 C, 70 C, 65 C', 70],
  ['60 F, 60 W', 'withdrawn'],
  ['60 F, 60 D, 60 F', 'withdrawn'],
  ['60 F, 60 D, 65 F', 65],
  ['60 W', undefined],
  ['60 W, 60 F', undefined],
  ['60 F, Haemolysed X', 'haemolysed'],
  ['60 F, Haemolysed X, 60 F', 'haemolysed'],
  ['Insufficient X, 60 F', 60],
  ['Insufficient X, 60 F, Insufficient X', 60],
  ['Pending F', undefined],
])('after messages that say %s, the GP sees %s', async (sequence, expected) => {
  const { kit, lab, draft } = await kitAtLab(world, BOTH);
  for (const [value = '', status] of sequence.split(', ').map((step) => step.split(' '))) {
    await lab.send(hl7(obr(kit.id), cholesterol(4.4), vitaminD(value, status)));
  }
  expect((await draft())?.vitamin_d).toBe(expected);
});

test.each(['preliminary', 'registered', 'entered-in-error'])(
  'a FHIR report that is %s does not reach the GP, though its observation is final',
  async (status) => {
    const { kit, lab, draft } = await kitAtLab(world, ['total_cholesterol']);
    await lab.send({ ...reportContaining(kit.id, observation('a')), status });
    expect(await draft()).toBeNull();
  },
);

test('a final report replaces the values of the preliminary one', async () => {
  const { kit, lab, draft } = await kitAtLab(world);
  await lab.send(hl7(obr(kit.id, { status: 'P' }), vitaminD(60)));
  await lab.send(hl7(obr(kit.id), vitaminD(65)));
  expect(await draft()).toEqual({ vitamin_d: 65 });
});
