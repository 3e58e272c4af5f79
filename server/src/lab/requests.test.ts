import { newKit } from '@rowan/dev/harness/kits';
import { expect, test } from 'vitest';
import { testServer } from '../../test/test-server';

const { world } = await testServer();
const lab = await world.as('lab');

test('a lab is asked for the inputs of a calculated marker, and told nothing of the customer', async () => {
  const { kit } = await newKit(world, { markerCodes: ['egfr'] });
  expect(await lab.get(`/lab/kits/${kit.id}`)).toEqual({
    kitId: kit.id,
    collection: 'home',
    collectedAt: null,
    markers: [{ code: 'creatinine', name: 'Creatinine', loinc: '14682-9', unit: 'µmol/L' }],
  });
});

test('a lab is told not to test a cancelled kit', async () => {
  const { customer, kit } = await newKit(world);
  await customer.patch('/subscription', { action: 'cancel' });
  expect((await lab.send('GET', `/lab/kits/${kit.id}`)).body.code).toBe('kit_cancelled');
});

test('a shipper cannot read what a kit tests', async () => {
  const { kit } = await newKit(world);
  const shipper = await world.as('shipper');
  expect((await shipper.send('GET', `/lab/kits/${kit.id}`)).status).toBe(403);
});
