import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { useAppearance } from '@/stores/appearance';
import { goOffline, openApp, returnToApp } from '../support/app';
import { disk } from '../support/fakes/asyncStorage';
import { keychain } from '../support/services';
import { readSaved, savedCustomer, VERSIONS_FOLDER } from './savedServer';

const versions = readdirSync(VERSIONS_FOLDER);

async function openSavedPhone(version, route = '/') {
  const customer = await savedCustomer(version);
  const saved = readSaved(version, 'phone.json');
  saved.disk.forEach(([name, value]) => disk.set(name, value));
  saved.keychain.forEach(([name, value]) => keychain.set(name, value));
  await openApp(null, route, { apiUrl: customer.url });
  return customer;
}

test.each(versions)(
  'a phone last used with version %s keeps its settings and sends its queue',
  async (version) => {
    const customer = await openSavedPhone(version);

    await returnToApp();

    const [kit] = await customer.get('/kits');
    const [{ actions }] = await customer.get('/plans');
    expect(kit.status).toBe('posted');
    expect(actions.slice(0, 2).map(({ completions }) => completions.length)).toEqual([0, 1]);
    expect(useAppearance.getState().mode).toBe('dark');
  },
);

// An older cache may be dropped on purpose, by raising its format.
test("the newest copy's cache shows a result with no connection", async () => {
  const newest = String(Math.max(...versions.map(Number)));
  const results = readSaved(newest, 'answers.json').answers['/results'];
  await goOffline();

  await openSavedPhone(newest, `/results/${results.find(({ status }) => status === 'ready').id}`);

  expect(await screen.findByLabelText(/^34 nmol\/L is below/)).toBeOnTheScreen();
});
