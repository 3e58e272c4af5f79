import { labMessage } from '@rowan/dev/harness/lab';
import { eq } from 'drizzle-orm';
import { Message } from 'node-hl7-client';
import { describe, expect, test } from 'vitest';
import { kitAtLab, newLab, sendTo } from '../../test/lab';
import { hl7, msh, obr, obx, vitaminD } from '../../test/lab-messages';
import { testServer } from '../../test/test-server';
import { labMessages } from './lab.tables';

const { world, db } = await testServer();

const fieldsOf = (ack: string, ...paths: string[]) =>
  paths.map((path) => new Message({ text: ack }).get(path).toString());

describe('an acknowledgement', () => {
  test('goes back to the sender and names the message', async () => {
    const { kit, lab } = await kitAtLab(world);
    const ack = await lab.send([msh('M-1'), obr(kit.id), vitaminD(60)].join('\r'));
    expect(fieldsOf(ack, 'MSH.3', 'MSH.5', 'MSH.6', 'MSH.9', 'MSH.12', 'MSA.1', 'MSA.2')).toEqual([
      'ROWAN',
      'LIMS',
      'Sample Lab',
      'ACK',
      '2.5.1',
      'AA',
      'M-1',
    ]);
  });

  test('of a held message gives the cause', async () => {
    const ack = await (await newLab(world)).send(hl7(obr('UNKNOWN'), vitaminD(60)));
    expect(fieldsOf(ack, 'MSA.1', 'ERR.8')).toEqual(['AE', expect.stringContaining('Rowan kit')]);
  });

  test('keeps delimiters and line ends in an echoed ID as text', async () => {
    const id = String.raw`a\X0D\MSA\F\AA\S\b`;
    const ack = await (
      await newLab(world)
    ).send([msh(id), obr('UNKNOWN'), vitaminD(60)].join('\r'));
    expect(fieldsOf(ack, 'MSA.1', 'MSA.2')).toEqual(['AE', 'a MSA|AA^b']);
  });

  test('is given for each message of a batch', async () => {
    const { kit, lab } = await kitAtLab(world);
    const acks = await lab.send(
      [kit.id, 'UNKNOWN'].map((id) => hl7(obr(id), vitaminD(60))).join('\n'),
    );
    expect(acks.match(/(?<=\rMSA\|)../g)).toEqual(['AA', 'AE']);
  });

  test.each([
    ['what is not HL7', 'Hello'],
    ['an empty body', ''],
    ['a message that is not a result', hl7().replace('ORU^R01', 'ADT^A01')],
    ['a segment of 3,000 fields', hl7('OBX'.padEnd(3000, '|'))],
    ['more than 500 messages', `${hl7()}\r`.repeat(501)],
  ])('refuses %s', async (_, body) => {
    const reply = await sendTo(await world.as('lab'), '/lab/results', body);
    expect([reply.status, ...fieldsOf(reply.body, 'MSA.1')]).toEqual([400, 'AR']);
  });
});

describe('the check', () => {
  test('gives each observation with what it maps to or why it cannot', async () => {
    const lab = await newLab(world);
    const { observations } = await lab.check(
      hl7(obr('ANY'), obx('vitamin_d', '>30', 'ng/mL'), obx('K^Potassium', 4.1, 'mmol/L')),
    );
    expect(observations).toMatchObject([
      {
        value: 30,
        comparator: '>',
        unit: 'ng/mL',
        markerCode: 'vitamin_d',
        result: { value: 75, unit: 'nmol/L' },
      },
      { value: 4.1, markerCode: null, cause: { kind: 'unknown_code', labCode: 'K' } },
    ]);
  });

  test('gives the causes that intake would', async () => {
    const { kit, lab } = await kitAtLab(world);
    const message = labMessage(kit, { vitamin_d: '6,5' });
    const { status, causes } = await lab.check(message);
    expect(await lab.send(message)).toEqual({ status, causes, isResend: false });
  });

  test('stores nothing', async () => {
    const { kit, lab, draft } = await kitAtLab(world);
    await lab.check(labMessage(kit));
    expect([await db.$count(labMessages, eq(labMessages.labId, lab.id)), await draft()]).toEqual([
      0,
      null,
    ]);
  });
});

test.each([
  ['kitId', { kitId: undefined }],
  ['observations', { observations: [] }],
  ['observations.0.value', { observations: [{ code: 'tsh', value: true }] }],
  ['observations.0', { observations: [{ code: 'tsh', value: 1, comparitor: '<' }] }],
])('a JSON message with a fault at %s is refused by that name', async (field, fault) => {
  const message = { ...labMessage({ id: 'ANY', markerCodes: ['tsh'] }), ...fault };
  const refusal = await (await newLab(world)).send(message);
  expect(Object.keys(refusal.fields)).toEqual([field]);
});

test.each(['/lab/results', '/lab/results/check'])('%s refuses more than 2 MB', async (path) => {
  const reply = await sendTo(await world.as('lab'), path, hl7('NTE|1||'.padEnd(2 ** 21, 'x')));
  expect(reply.status).toBe(413);
});

test('a format that Rowan does not read is refused', async () => {
  const lab = await world.as('lab');
  const reply = await lab.send('POST', '/lab/results', '<xml/>', {
    'content-type': 'application/xml',
  });
  expect(reply.status).toBe(415);
});

test("a shipper's key cannot send results", async () => {
  const reply = await sendTo(await world.as('shipper'), '/lab/results', hl7());
  expect(reply.status).toBe(403);
});
