import { newCustomer } from '@rowan/dev/harness/customers';
import { addHistory } from '@rowan/dev/harness/history';
import { labAnswers } from '@rowan/dev/harness/lab';
import { awaitingResult, releasedResult, releaseResult } from '@rowan/dev/harness/reviews';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();

/** With the four markers worked out from them, these make twenty, from eight panels. */
const USUAL_TEST = {
  total_cholesterol: 6.3,
  hdl: 1.6,
  triglycerides: 1.1,
  vitamin_d: 34,
  active_b12: '>=150',
  folate: 9.6,
  hba1c: 35,
  alt: { rejectReason: 'haemolysed' },
  alp: 74,
  ggt: 24,
  bilirubin: 9,
  tsh: 1.84,
  ft4: 16.2,
  ferritin: 86,
  creatinine: 66,
  hs_crp: '<0.3',
};

beforeAll(() => world.setClock('2030-06-12T07:15:00Z'));

async function pagesOf(customer, resultSetId) {
  const reply = await fetch(`${world.url}/results/${resultSetId}/pdf`, {
    headers: { authorization: `Bearer ${customer.token}` },
  });
  const { text } = await extractText(await reply.arrayBuffer());
  // The reader turns the micro sign into a Greek mu.
  return text.map((page) => page.replace(/\s+/g, ' ').replaceAll('\u03bc', 'µ'));
}

async function reportOf(values, { profile = {}, answers = {}, gpComment = 'A comment.' } = {}) {
  const customer = await newCustomer(world, profile);
  const { kit, resultSetId } = await awaitingResult(customer, values, answers);
  await releaseResult(world, kit, { gpComment });
  return (await pagesOf(customer, resultSetId)).join(' ');
}

test('a usual test fits on one page, with its history, answers and a full comment', async () => {
  const customer = await newCustomer(world, { name: 'Sample Łŵễ Customer' });
  await addHistory(customer, { count: 3 });
  const answers = { fasted: true, biotin: false, medicines: 'Levothyroxine 50 µg' };
  const { kit, resultSetId } = await awaitingResult(customer, USUAL_TEST, answers);
  await releaseResult(world, kit, {
    gpComment: 'This is a sentence of a sample comment. '.repeat(15),
  });
  expect(await pagesOf(customer, resultSetId)).toHaveLength(1);
});

test('all 39 markers take two pages, each with the headings and whose it is', async () => {
  const customer = await newCustomer(world);
  const [newest] = await addHistory(customer, { count: 120 });
  expect(await pagesOf(customer, newest)).toEqual(
    [1, 2].map((page) =>
      expect.stringMatching(
        `Marker Result Unit.*Sample Customer, born 12 Apr 1988.*Page ${page} of 2`,
      ),
    ),
  );
});

test.each([
  [{ vitamin_d: 20 }, 'Vitamin D (25-OH) 20 nmol/L 50 to 175 Low'],
  [{ folate: '>=20' }, 'Folate (serum) ≥20.0 µg/L 3.9 or above Normal'],
  [{ tsh: '<0.01' }, /TSH <0.01 mI?U\/L [\d.]+ to [\d.]+ Low/],
  [{ hba1c: 35, folate: { rejectReason: 'clotted' } }, 'Folate (serum): sample clotted.'],
  [{ vitamin_d: 420 }, 'Speak to your GP today'],
])('a report of %j says "%s"', async (values, words) => {
  expect(await reportOf(values)).toMatch(words);
});

test.each(['NFC', 'NFD'])('a name with accents prints properly when typed as %s', async (form) => {
  const name = 'Sample Łŵễ Жα';
  const profile = { name: name.normalize(form) };
  expect(await reportOf({ hba1c: 35 }, { profile })).toContain(name);
});

test('the sample is given with its type and its time in the UK', async () => {
  expect(await reportOf({ hba1c: 35 })).toMatch(
    /Finger-prick, at home.*Taken \(UK time\) 12 Jun 2030, 08:/,
  );
});

test('a comment longer than a page is printed to its end', async () => {
  const gpComment = `${'A line of a sample comment.\n'.repeat(120)}The last line.`;
  expect(await reportOf({ hba1c: 35 }, { gpComment })).toContain('The last line.');
});

test('a report gives the values before it, and none that came after', async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer, { vitamin_d: 61 });
  const { resultSetId } = await releasedResult(customer, { vitamin_d: 72 });
  await releasedResult(customer, { vitamin_d: 83 });
  const [page] = await pagesOf(customer, resultSetId);
  expect(page).toContain("72 nmol/L 50 to 175 Normal 61 12 Jun 30 The reviewing GP's comment");
});

test('a corrected report keeps the value that it replaces', async () => {
  const customer = await newCustomer(world);
  const { kit, resultSetId } = await releasedResult(customer, { vitamin_d: 26 });
  await labAnswers(world, kit, { vitamin_d: 62 });
  await releaseResult(world, kit);
  const [page] = await pagesOf(customer, resultSetId);
  expect(page).toContain('Vitamin D is now 62 nmol/L. It was shown as 26 nmol/L.');
});

test('there is no report before release', async () => {
  const customer = await newCustomer(world);
  const { resultSetId } = await awaitingResult(customer);
  expect(await customer.send('GET', `/results/${resultSetId}/pdf`)).toMatchObject({
    status: 409,
    body: { code: 'not_ready' },
  });
});
