import { openConsole } from '../../console/steps';
import { newCustomer } from '../../harness/customers';
import { orderKit } from '../../harness/orders';
import type { World } from '../../harness/world';
import type { Scenes } from '../scene';

export const device = 'desktop';

const CHOLESTEROL = { code: 'total_cholesterol', value: 4.4, unit: 'mmol/L' };
const VITAMIN_D = { code: 'vitamin_d', value: 62, unit: 'nmol/L' };
const POTASSIUM = { code: 'K', name: 'Potassium', value: 4.1, unit: 'mmol/L' };

async function send(world: World, observations: object[], toKit?: string): Promise<string> {
  const kitId = toKit ?? (await orderKit(await newCustomer(world))).kit.id;
  const lab = await world.as('lab');
  await lab.post('/lab/results', { messageId: `SAMPLE-${kitId.slice(-3)}`, kitId, observations });
  return kitId;
}

async function sendTroubledMessages(world: World): Promise<void> {
  await send(world, [CHOLESTEROL]);
  await send(world, [CHOLESTEROL], 'ORDER-10442');
  await send(world, [{ ...VITAMIN_D, value: 420 }, { ...CHOLESTEROL, value: '4,4' }, POTASSIUM]);
}

export const scenes: Scenes = {
  'messages-empty': (stage) => openConsole(stage, 'operations', '/lab-messages'),

  async messages(stage) {
    await sendTroubledMessages(stage.world);
    await openConsole(stage, 'operations', '/lab-messages');
  },

  async 'map-code'(stage) {
    await send(stage.world, [POTASSIUM]);
    await openConsole(stage, 'operations', '/lab-messages');
    await stage.tap('Map this code: K');
  },

  async partners(stage) {
    await Promise.all([stage.world.as('lab'), stage.world.as('shipper')]);
    await openConsole(stage, 'operations', '/partners');
  },

  async key(stage) {
    await stage.world.as('lab');
    await openConsole(stage, 'operations', '/partners');
    await stage.tap('New key');
    await stage.tap('Make a new key');
  },

  async 'code-map'(stage) {
    await stage.world.as('lab');
    const operations = await stage.world.as('operations');
    const [lab] = await operations.get('/staff/partners');
    for (const [labCode, markerCode] of Object.entries({
      BILI: 'bilirubin',
      VD25: 'vitamin_d',
      NA: null,
    })) {
      await operations.put(`/staff/partners/${lab.id}/codes`, { labCode, markerCode });
    }
    await openConsole(stage, operations, `/partners/${lab.id}/codes`);
  },

  async 'urgent-notice'(stage) {
    await sendTroubledMessages(stage.world);
    await openConsole(stage, 'gp');
  },

  async 'urgent-values'(stage) {
    await sendTroubledMessages(stage.world);
    await openConsole(stage, 'gp', '/urgent-lab-values');
    await stage.tap('See the values');
  },

  async notes(stage) {
    const extra = { code: 'alt', value: 31, unit: 'U/L' };
    const kitId = await send(stage.world, [
      CHOLESTEROL,
      { ...VITAMIN_D, note: 'Slightly haemolysed.' },
      extra,
    ]);
    await send(stage.world, [{ ...CHOLESTEROL, value: '4,6' }], kitId);
    await openConsole(stage, 'gp');
    await stage.tap('Review next');
  },
};
