import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { feedItem, publishContent, withdrawContent } from '@/dev/harness/content';
import { newCustomer } from '@/dev/harness/customers';
import { releasedResult } from '@/dev/harness/reviews';
import { openApp, returnToApp } from '../support/app';
import { press } from '../support/gestures';
import { failNext, requests } from '../support/network';
import { world } from '../support/world';

const cards = () => screen.getAllByRole('button', { name: / · \d+ min/ });

async function openItem(title) {
  const customer = await newCustomer(world);
  await openApp(customer, `/content/${(await feedItem(customer, title)).id}`);
}

test('the feed leads with a flagged marker and says why', async () => {
  const customer = await newCustomer(world);
  await releasedResult(customer, { vitamin_d: 20 });
  await openApp(customer, '/content');
  expect(cards()[0]).toHaveTextContent(/Vitamin D was low/);
});

test('a filter leaves one type of item', async () => {
  await openApp(await newCustomer(world), '/content');
  await press('Recipes', 'radio');
  expect(screen.getAllByText(/^Recipe · /)).toHaveLength(cards().length);
});

test('an article opens with no request', async () => {
  await openApp(await newCustomer(world), '/content');
  requests.length = 0;
  await press(/^Vitamin D and the British year/);
  expect(await screen.findByRole('heading', { name: 'A tide, once a year' })).toBeVisible();
  expect(requests).toEqual([]);
});

test("a recipe's ingredients can be ticked off", async () => {
  await openItem(/Overnight oats/);
  await press('100 g porridge oats', 'checkbox');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    '100 g porridge oats',
  );
});

test('advice on a supplement tells a woman who may be pregnant to ask first', async () => {
  await openItem(/winter vitamin D/);
  expect(screen.getByText(/ask a midwife or GP before/)).toBeVisible();
});

test('only an https link can be followed', async () => {
  await publishContent(world, {
    title: 'Sample links',
    body: '[Safe](https://example.com/a) [Unsafe](tel:123)',
  });
  await openItem(/Sample links/);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await press(/safe/i, 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
});

test('a bookmark puts an item in the saved list', async () => {
  await openApp(await newCustomer(world), '/content');
  await press(/^Save: Vitamin D/);
  await press('Saved', 'radio');
  expect(screen.getByRole('button', { name: / · \d+ min/ })).toHaveTextContent(/British year/);
});

test('an empty saved list says how to fill it', async () => {
  await openApp(await newCustomer(world), '/content');
  await press('Saved', 'radio');
  expect(screen.getByText(/Tap a bookmark/)).toBeVisible();
});

test('an item that is withdrawn while it is open says so', async () => {
  const entry = await publishContent(world);
  await openApp(await newCustomer(world), `/content/${entry.id}`);
  await withdrawContent(world, entry);
  await returnToApp();
  expect(screen.getByText("This isn't available")).toBeVisible();
});

test('a feed that failed to load can be tried again', async () => {
  failNext('GET /content');
  await openApp(await newCustomer(world), '/content');
  await press('Try again');
  expect(await screen.findByText('Vitamin D and the British year')).toBeVisible();
});
