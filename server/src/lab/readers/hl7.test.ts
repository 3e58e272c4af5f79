import { expect, test } from 'vitest';
import { HL7, hl7, msh, obr, obx, segment } from '../../../test/lab-messages';
import { readBody, toLabBody } from './read-body';

const read = (body: string | Buffer, type = HL7) => readBody(toLabBody(Buffer.from(body), type));
const ordersIn = (body: string | Buffer, type = HL7) =>
  read(body, type).flatMap(({ orders }) => orders);
const firstIn = (body: string | Buffer, type = HL7) => ordersIn(body, type)[0]?.observations[0];
const readOne = (line: string) => firstIn(hl7(obr('KIT'), line));

const TSH = obx('3016-3^TSH^LN', '<0.01', 'mIU/L');
const PLAIN = hl7(obr('KIT'), TSH);

test('an observation is given as the lab wrote it', () => {
  expect(firstIn(PLAIN)).toMatchObject({
    code: '3016-3',
    system: 'LN',
    name: 'TSH',
    value: 0.01,
    comparator: '<',
    unit: 'mIU/L',
    status: 'F',
  });
});

test.each([
  ['NM', '0', 0, null],
  ['NM', ' +05.20 ', 5.2, null],
  ['NM', '.5', 0.5, null],
  ['ST', '> 175', 175, '>'],
  ['ST', '≤3', 3, '<='],
  ['SN', '>^90', 90, '>'],
  ['SN', '>=^90^^', 90, '>='],
  ['SN', '^4.2', 4.2, null],
  ['SN', '=^4.2', 4.2, null],
  ['NM', '4.2~', 4.2, null],
  ['NM', '""', null, null],
])('the %s value "%s" is %s with the sign %s', (type, written, value, comparator) => {
  expect(readOne(obx('X', written, '', 'F', type))).toMatchObject({ value, comparator });
});

test.each([
  '^1^:^128',
  '^10^-^20',
  '^2^+',
  '<>^5',
  '1^2',
  '5&2',
  '5,2',
  '1 200',
  '?7',
  '1e3',
  '0x10',
  '<^>5',
])('"%s" stays text rather than becoming some number', (written) => {
  expect(readOne(obx('X', written, '', 'F', 'SN'))).toMatchObject({
    value: written,
    comparator: null,
  });
});

test('a repeated value is text, not its first number', () => {
  expect(readOne(obx('X', '5~6'))?.value).toBe('5\n6');
});

test('a coded value is its words, not its code', () => {
  expect(readOne(obx('X', '260385009^Negative^SCT', '', 'F', 'CWE'))?.value).toBe('Negative');
});

test('escapes are decoded', () => {
  const text = String.raw`U\T\E \F\ a\S\b\.br\\H\next\N\ \X41\ `;
  expect(readOne(obx('X', text, '', 'F', 'FT'))?.value).toBe('U&E | a^b\nnext A ');
});

test('a path that looks like a broken escape is kept', () => {
  expect(readOne(obx('X', 'C:\\Xray\\a', '', 'F', 'TX'))?.value).toBe('C:\\Xray\\a');
});

test('an alternate LOINC code is shown, and the local code is kept beside it', () => {
  expect(readOne(obx('CH^Chol^L^14647-2^Cholesterol^LN', 4))).toMatchObject({
    code: '14647-2',
    name: 'Cholesterol',
    codes: ['CH', '14647-2'],
  });
});

test.each([
  ['line feeds', PLAIN.replaceAll('\r', '\n')],
  ['Windows line ends', PLAIN.replaceAll('\r', '\r\n')],
  ['a byte-order mark', `\uFEFF${PLAIN}`],
  ['blank lines', `\n${PLAIN.replaceAll('\r', '\r \r')}\n\n`],
  ['MLLP framing', `\x0b${PLAIN}\x1c\r`],
  ['a batch envelope', `FHS|^~\\&\rBHS|^~\\&\r${PLAIN}\rBTS|1\rFTS|1`],
  ['delimiters of its own', PLAIN.replaceAll('|', '!').replaceAll('^', '$')],
  ['a sender whose name ends in MSH', PLAIN.replace('LIMS', 'LMSH')],
  ['a local segment', `${PLAIN}\rZDS|1`],
])('a message with %s reads the same', (_, variant) => {
  expect(read(variant)).toEqual([{ ...read(PLAIN)[0], original: expect.any(String) }]);
});

test.each([
  ['MSH-18', '8859/1', HL7],
  ['the content type', '', `${HL7}; charset=ISO-8859-1`],
])('a Latin-1 µ is read when %s says so', (_, charset, type) => {
  const text = [msh('1', charset), obr('KIT'), obx('X', 70, 'µmol/L')].join('\r');
  expect(firstIn(Buffer.from(text, 'latin1'), type)?.unit).toBe('µmol/L');
});

test("an order's numbers come from its ORC, OBR and SPM", () => {
  const [order] = ordersIn(hl7('ORC|RE|FROM-ORC', obr(''), TSH, segment('SPM', { 2: 'TUBE&Lab' })));
  expect(order?.ids).toEqual(['LAB-1', 'FROM-ORC', 'TUBE']);
});

test("an observation after a new patient does not join the last patient's order", () => {
  const orders = ordersIn(hl7('PID|1||A', obr('KIT'), TSH, 'PID|2||B', TSH));
  expect(orders[1]).toMatchObject({ ids: [], observations: [{ code: '3016-3' }] });
});

test('a note belongs to the observation or order above it', () => {
  const [order] = ordersIn(
    hl7(obr('KIT'), 'NTE|1||Fasting', TSH, 'NTE|1||Checked', 'NTE|2||twice'),
  );
  expect(order).toMatchObject({ note: 'Fasting', observations: [{ note: 'Checked twice' }] });
});

test.each([
  ['20270701120000', '2027-07-01T11:00:00.000Z'],
  ['202707011200-0500', '2027-07-01T17:00:00.000Z'],
])('the report time %s is %s', (issued, issuedAt) => {
  expect(ordersIn(hl7(obr('KIT', { issued }), TSH))[0]).toMatchObject({ issuedAt });
});

test('a line that is no segment is reported by its number', () => {
  expect(read(hl7(obr('KIT'), 'OB?|2|OTHER', TSH))[0]?.damage).toEqual([
    'Line 3 is not a segment of a result.',
  ]);
});
