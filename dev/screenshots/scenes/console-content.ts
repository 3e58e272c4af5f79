import { openConsole } from '../../console/steps';
import {
  draftContent,
  feedItem,
  publishSamplePodcast,
  withdrawContent,
} from '../../harness/content';
import { newCustomer } from '../../harness/customers';
import type { Scenes, Stage } from '../scene';

export const device = 'desktop';

async function edit(stage: Stage, title: RegExp): Promise<void> {
  const { id } = await feedItem(await newCustomer(stage.world), title);
  await openConsole(stage, 'editor', `/content/${id}`);
}

export const scenes: Scenes = {
  async library(stage) {
    await draftContent(stage.world, { imageUrl: null });
    await openConsole(stage, 'editor', '/content');
  },

  article: (stage) => edit(stage, /thyroid/),
  recipe: (stage) => edit(stage, /traybake/),

  async clash(stage) {
    const entry = await publishSamplePodcast(stage.world);
    await openConsole(stage, 'editor', `/content/${entry.id}`);
    await withdrawContent(stage.world, entry);
    await stage.tap('Save draft');
    await stage.page.getByText('Someone else').waitFor();
  },
};
