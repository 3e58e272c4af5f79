import { feedItem, publishSamplePodcast } from '../../harness/content';
import { newCustomer } from '../../harness/customers';
import { releasedResult } from '../../harness/reviews';
import type { Scenes, Stage } from '../scene';

/** Opens the feed, or the item with this title, for someone who is low in vitamin D. */
async function browse({ world, signIn, open }: Stage, title?: RegExp): Promise<void> {
  const customer = await newCustomer(world);
  await releasedResult(customer, { vitamin_d: 34 });
  await publishSamplePodcast(world);
  for (const saved of [/traybake/, /Sample episode/]) {
    await customer.put(`/content/${(await feedItem(customer, saved)).id}/saved`);
  }
  await signIn(customer);
  await open(title ? `/content/${(await feedItem(customer, title)).id}` : '/content');
}

export const scenes: Scenes = {
  feed: (stage) => browse(stage),
  article: (stage) => browse(stage, /winter vitamin D/),
  recipe: (stage) => browse(stage, /traybake/),

  async podcast(stage) {
    await browse(stage, /Sample episode/);
    await stage.tap('Forward 15 seconds');
    await stage.tap('Play');
  },

  async 'saved-while-listening'(stage) {
    await browse(stage, /Sample episode/);
    for (const control of ['Play', 'Back', 'Content', 'Saved']) await stage.tap(control);
  },

  async 'nothing-saved'({ world, signIn, open, tap }) {
    await signIn(await newCustomer(world));
    await open('/content');
    await tap('Saved');
  },

  async withdrawn({ world, signIn, open }) {
    await signIn(await newCustomer(world));
    await open('/content/gone');
  },
};
