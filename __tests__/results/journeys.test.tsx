import { screen } from '@testing-library/react-native';
import { newCustomer } from '@/dev/harness/customers';
import { addHistory } from '@/dev/harness/history';
import { receiveKit } from '@/dev/harness/kits';
import { labAnswers, rejectedValues } from '@/dev/harness/lab';
import { orderKit } from '@/dev/harness/orders';
import { releasedResult, releaseResult } from '@/dev/harness/reviews';
import { goOffline, openApp, openLink, relaunchApp } from '../support/app';
import { press } from '../support/gestures';
import { customerWithResults, findGraph } from '../support/results';
import { world } from '../support/world';

const findMarker = (name) => screen.findByRole('button', { name: new RegExp(`^${name}`) });

const labReport = (kitId) =>
  [
    'MSH|^~\\&|LIMS|Sample Lab|ROWAN|ROWAN|20270105091500+0000||ORU^R01^ORU_R01|MSG0001|P|2.5.1|||AL|NE|GBR',
    'PID|1||100001^^^Sample Lab^MR||Customer^Sample||19880412|F',
    'PV1|1|O',
    `ORC|RE|${kitId}|27B000123||CM`,
    `OBR|1|${kitId}|27B000123|BIO^Biochemistry^L|||||||||||||||||||||F`,
    'OBX|1|NM|62292-8^25-hydroxyvitamin D^LN||30|ng/mL^^UCUM|20-70|N|||F',
    'OBX|2|SN|3016-3^Thyrotropin^LN||<^0.01|m[IU]/L^^UCUM|0.27-4.20|L|||F',
    'NTE|1||Checked on a second analyser.',
    'SPM|1|||119364003^Serum specimen^SCT',
  ].join('\r');

test("a lab's HL7 message reaches the result screen, converted and with its sign", async () => {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer, { markerCodes: ['vitamin_d', 'tsh'] });
  const lab = await world.as('lab');
  await lab.send('POST', '/lab/results', labReport(kit.id), {
    'content-type': 'x-application/hl7-v2+er7',
  });
  await releaseResult(world, kit);

  await openApp(customer, '/results');
  await press(/Ready/);

  expect(await findMarker('Vitamin D')).toHaveTextContent(/75nmol\/L.?Normal/);
  expect(await findMarker('TSH')).toHaveTextContent(/<0\.01mIU\/L.?Low/);
});

test('a cold start offline shows a result and a trend that were never opened', async () => {
  const customer = await newCustomer(world);
  const ids = await addHistory(customer, { count: 3, markerCodes: ['vitamin_d'] });
  await openApp(customer);
  await goOffline();

  await relaunchApp(`/results/${ids[1]}`);
  await press(/^Vitamin D/);

  expect(await findGraph()).toHaveAccessibleName(/Vitamin D graph of 3 results/);
});

test('a link to a result that is newer than the cache fetches it', async () => {
  const customer = await newCustomer(world);
  await openApp(customer);
  const { resultSetId } = await releasedResult(customer, { vitamin_d: 80 });

  await openLink(`/results/${resultSetId}`);

  expect(await findMarker('Vitamin D')).toBeOnTheScreen();
});

test.each([
  [47, 0],
  [49, 1],
])(
  '%i hours after the lab received a sample, the list has %i late banners',
  async (hours, count) => {
    const customer = await newCustomer(world);
    await receiveKit(world, (await orderKit(customer)).kit);
    await world.advanceClock({ hours });

    await openApp(customer, '/results');

    await screen.findByText('No results yet');
    expect(screen.queryAllByText('Your results are taking longer than usual')).toHaveLength(count);
  },
);

test('a result that needs a retest offers a free replacement', async () => {
  const customer = await newCustomer(world);
  const { kit } = await orderKit(customer);
  await labAnswers(world, kit, rejectedValues(kit));

  await openApp(customer, '/results');
  await press(/Needs retest/);

  expect(await screen.findByRole('button', { name: 'Get a free replacement' })).toBeOnTheScreen();
});

test('browsing by marker gives its newest value, though the last test left it out', async () => {
  const { customer } = await customerWithResults({ vitamin_d: 20 }, { vitamin_d: 80 }, { alt: 22 });

  await openApp(customer, '/results');
  await press('By marker', 'radio');

  expect(await findMarker('Vitamin D')).toHaveTextContent(/80 nmol\/L.*Normal/);
});
