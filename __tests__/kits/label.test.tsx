import { formatKitId } from '@rowan/core/kits/kit-id';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { collectKit, deliverKit, newKit } from '@/dev/harness/kits';
import { openApp, settle } from '../support/app';
import { cameraPermission } from '../support/fakes/camera';
import { fill, pickDate, press } from '../support/gestures';
import { world } from '../support/world';

beforeEach(() => {
  cameraPermission.granted = true;
});

async function openLabelStep() {
  await world.setClock('2027-01-11T09:00:00Z');
  const { customer, kit } = await newKit(world, { markerCodes: ['triglycerides'] });
  await deliverKit(world, kit);
  await world.setClock('2027-01-13T09:00:00Z');
  await openApp(customer, `/kits/${kit.id}`);
  await press("I've collected my sample");
  await screen.findByText('For the GP');
  return { customer, kit };
}

async function answer(question, name) {
  const choice = within(await screen.findByLabelText(question)).getByRole('radio', { name });
  await act(async () => fireEvent.press(choice));
}

async function scan(data) {
  await press('Scan the label');
  const camera = await screen.findByTestId('camera');
  await act(async () => fireEvent(camera, 'barcodeScanned', { data }));
}

async function saved(customer) {
  await press('Save');
  await screen.findByLabelText(/^Sample collected, done/);
  await settle();
  const [kit] = await customer.get('/kits');
  return kit;
}

test('the time, a loosely typed ID and the answers are saved', async () => {
  const { customer, kit } = await openLabelStep();
  await pickDate('Time', new Date('2027-01-13T07:30:00Z'));
  await fill('Kit ID', ` ${formatKitId(kit.id).toLowerCase()} `);
  await answer(/only water/, 'Yes');
  await fill('Medicines and supplements you take', 'Sample tablets');
  expect(await saved(customer)).toMatchObject({
    collectedAt: '2027-01-13T07:30:00.000Z',
    answers: { fasted: true, pregnant: null, medicines: 'Sample tablets' },
  });
});

test('a question that cannot change these results is not asked', async () => {
  await openLabelStep();
  expect(screen.queryByText(/biotin/)).toBeNull();
});

test('scanning the label fills in the kit ID', async () => {
  const { kit } = await openLabelStep();
  await scan(kit.id);
  expect(screen.getByLabelText('Kit ID')).toHaveDisplayValue(formatKitId(kit.id));
});

test('the camera keeps looking past a postal barcode', async () => {
  await openLabelStep();
  await scan('AB123456785GB');
  expect(screen.getByText(/That code isn't a kit ID/)).toBeOnTheScreen();
});

test('with the camera refused, the ID can still be typed', async () => {
  cameraPermission.granted = false;
  const { customer, kit } = await openLabelStep();
  await press('Scan the label');
  await screen.findByText(/type the kit ID instead/);
  await fill('Kit ID', kit.id);
  expect((await saved(customer)).status).toBe('collected');
});

test.each([
  ["someone else's kit", async () => (await newKit(world)).kit.id],
  ['no kit at all', async () => '222222222'],
])('the ID of %s is refused in the same words', async (_whose, findId) => {
  await openLabelStep();
  await fill('Kit ID', await findId());
  await press('Save');
  expect(await screen.findByText(/That ID doesn't match this kit/)).toBeOnTheScreen();
});

test('a collection time in the future is refused beside its field', async () => {
  const { kit } = await openLabelStep();
  await pickDate('Time', new Date('2027-01-13T11:00:00Z'));
  await fill('Kit ID', kit.id);
  await press('Save');
  expect(await screen.findByText('That time is in the future.')).toBeOnTheScreen();
});

test('after a clinic visit, only the questions are left to answer', async () => {
  const { customer, kit } = await newKit(world, { collection: 'clinic' });
  const { collectedAt } = await collectKit(customer, kit);
  await openApp(customer, `/kits/${kit.id}`);
  await press('Tell us about your sample');
  await answer(/pregnant/, 'No');
  expect(await saved(customer)).toMatchObject({ collectedAt, answers: { pregnant: false } });
});
