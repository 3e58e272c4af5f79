import type { Order } from '@rowan/core/billing/order';
import type { Kit } from '@rowan/core/kits/kit';
import type { Customer } from '../../harness/customers';
import { collectKit, deliverKit, newKit, postKit, receiveKit, rejectKit } from '../../harness/kits';
import type { Scenes, Stage } from '../scene';

const TWO_TUBES = ['hba1c', 'vitamin_d', 'triglycerides', 'tsh'];

interface Scenario {
  order?: Partial<Order>;
  afterwards?: (customer: Customer, kit: Kit) => Promise<unknown>;
}

async function openDeliveredKit(
  { world, signIn, open }: Stage,
  scenario: Scenario = {},
): Promise<void> {
  const { customer, kit } = await newKit(world, { markerCodes: TWO_TUBES, ...scenario.order });
  await world.advanceClock({ days: 1, hours: 11 });
  await deliverKit(world, kit);
  await scenario.afterwards?.(customer, kit);
  await signIn(customer);
  await open(`/kits/${kit.id}`);
}

function openRejectedKit(stage: Stage): Promise<void> {
  return openDeliveredKit(stage, {
    afterwards: ({ world }, kit) => rejectKit(world, kit, 'insufficient'),
  });
}

async function openGuide(stage: Stage, pagesTurned: number): Promise<void> {
  await openDeliveredKit(stage);
  await stage.tap('How to collect');
  for (let turned = 0; turned < pagesTurned; turned++) await stage.tap('Next');
}

const GUIDE_PAGES = {
  plan: 0,
  hydrate: 1,
  layout: 2,
  warm: 3,
  clean: 4,
  lancet: 5,
  fill: 6,
  mix: 9,
  plaster: 10,
  label: 11,
  post: 12,
};

export const scenes: Scenes = {
  'tracker-delivered': (stage) => openDeliveredKit(stage),
  'tracker-clinic': (stage) => openDeliveredKit(stage, { order: { collection: 'clinic' } }),
  'tracker-posted-late': (stage) =>
    openDeliveredKit(stage, {
      async afterwards(customer, kit) {
        await collectKit(customer, kit, {});
        await stage.world.advanceClock({ hours: 30 });
        await postKit(customer, kit);
      },
    }),
  'tracker-slow-results': (stage) =>
    openDeliveredKit(stage, {
      async afterwards(customer, kit) {
        await postKit(customer, kit, {});
        await receiveKit(stage.world, kit);
        await stage.world.advanceClock({ hours: 49 });
      },
    }),
  'tracker-rejected': openRejectedKit,
  async 'tracker-lost'(stage) {
    await openDeliveredKit(stage, { afterwards: () => stage.world.advanceClock({ days: 6 }) });
    await stage.tap("My kit hasn't arrived");
  },
  async 'form-replacement'(stage) {
    await openRejectedKit(stage);
    await stage.tap('Get a free replacement');
  },
  async 'form-label'(stage) {
    await openDeliveredKit(stage);
    await stage.tap("I've collected my sample");
    await stage.tap('Save');
  },
  async 'aid-timer'(stage) {
    await openGuide(stage, GUIDE_PAGES.warm);
    await stage.tap('Start a 2-minute timer');
  },
  async 'aid-faint'(stage) {
    await openGuide(stage, GUIDE_PAGES.fill);
    await stage.tap('I feel faint');
  },
  ...Object.fromEntries(
    Object.entries(GUIDE_PAGES).map(([name, page]) => [
      `guide-${name}`,
      (stage: Stage) => openGuide(stage, page),
    ]),
  ),
};
