import type { DraftInput, LibraryEntry } from '@rowan/core/content/draft';
import type { ContentItem } from '@rowan/core/content/item';
import type { MediaKind, Upload } from '@rowan/core/content/media';
import type { Client, Reply } from './client';
import type { Customer } from './customers';
import { sampleAudio } from './sample-audio';
import type { World } from './world';

export function upload(editor: Client, kind: MediaKind, bytes: Uint8Array): Promise<Reply<Upload>> {
  return editor.send('POST', `/staff/media/${kind}`, bytes, {
    'content-type': 'application/octet-stream',
  });
}

/** An article that is ready to publish. It borrows a picture from the starter library. */
export async function draftContent(
  world: World,
  draft: Partial<DraftInput> = {},
): Promise<LibraryEntry> {
  const editor = await world.as('editor');
  const library = await editor.get<LibraryEntry[]>('/staff/content');
  return editor.post('/staff/content', {
    type: 'article',
    title: 'A sample article',
    summary: 'A sample summary.',
    body: 'Some sample words.',
    imageUrl: library.find((entry) => entry.draft.actions.includes('sleep'))?.draft.imageUrl,
    sources: [{ title: 'A sample source', url: 'https://example.com/' }],
    ...draft,
  });
}

async function changeStatus(
  world: World,
  { id, revision }: LibraryEntry,
  action: 'publish' | 'withdraw',
): Promise<LibraryEntry> {
  const editor = await world.as('editor');
  return editor.post(`/staff/content/${id}/${action}`, { revision });
}

export async function publishContent(
  world: World,
  draft?: Partial<DraftInput>,
): Promise<LibraryEntry> {
  return changeStatus(world, await draftContent(world, draft), 'publish');
}

export function withdrawContent(world: World, entry: LibraryEntry): Promise<LibraryEntry> {
  return changeStatus(world, entry, 'withdraw');
}

export async function publishSamplePodcast(
  world: World,
  draft: Partial<DraftInput> = {},
): Promise<LibraryEntry> {
  const { body: audio } = await upload(await world.as('editor'), 'audio', sampleAudio(120));
  return publishContent(world, {
    type: 'podcast',
    title: 'Sample episode: two quiet minutes',
    summary: 'Gentle chimes, for trying out the player.',
    body: 'Skip about, change the speed or lock your phone. Save the episode to hear it offline.',
    audioUrl: audio.url,
    goals: ['energy', 'general'],
    sources: [],
    ...draft,
  });
}

export async function feedItem(customer: Customer, title: RegExp): Promise<ContentItem> {
  const feed = await customer.get<ContentItem[]>('/content');
  const item = feed.find((candidate) => title.test(candidate.title));
  if (!item) throw new Error(`Nothing in the feed matches ${title}`);
  return item;
}
