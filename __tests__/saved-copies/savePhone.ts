// Not part of the suite: `npm run save-copy --workspace dev` runs it, to save a phone's storage.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { act } from '@testing-library/react-native';
import { NO_ANSWERS } from '@rowan/core/kits/answers';
import { now } from '@/services/clock';
import { useWriteQueue } from '@/storage/writeQueue';
import { useAppearance } from '@/stores/appearance';
import { markCollected, markPosted } from '@/stores/kits';
import { tickAction, undoTick } from '@/stores/plans';
import { resultsStore } from '@/stores/results';
import { goOffline, openApp, relaunchApp, returnToApp } from '../support/app';
import { disk } from '../support/fakes/asyncStorage';
import { keychain } from '../support/services';
import { savedCustomer, VERSIONS_FOLDER } from './savedServer';

test('a phone with a full cache and unsent writes is saved', async () => {
  const version = process.env.SAVE_VERSION;
  const customer = await savedCustomer(version);
  const [kit] = await customer.get('/kits');
  const [{ actions, startedAt }] = await customer.get('/plans');
  await openApp(customer, '/', { apiUrl: customer.url });
  // The first refresh can time out while Jest compiles the screens.
  await returnToApp();
  await goOffline();

  await act(async () => {
    useAppearance.setState({ mode: 'dark' });
    await markCollected(kit.id, now(), NO_ANSWERS);
    await markPosted(kit.id);
    await undoTick(actions[0], startedAt);
    await undoTick(actions[1], startedAt);
    await tickAction(actions[1]);
  });
  await relaunchApp();

  expect(resultsStore.getState().data).toEqual(await customer.get('/results'));
  expect(useWriteQueue.getState().writes).toHaveLength(5);
  const storage = JSON.stringify({ disk: [...disk], keychain: [...keychain] });
  writeFileSync(path.join(VERSIONS_FOLDER, version, 'phone.json'), storage);
});
