import type { Draft } from '@rowan/core/content/draft';
import type { ContentPage } from '@rowan/core/content/item';
import { parseMarkdown } from '@rowan/core/content/markdown';
import { z } from 'zod';
import { parseInput } from '../http/validation';
import type { Publication } from './content.tables';

const WORDS_A_MINUTE = 200;

const anyItem = z.object({
  summary: z.string('Write a summary before you publish.'),
  imageUrl: z.string('Add a picture before you publish.'),
});

/** What a draft may lack and a published item may not. */
const finishedSchema = z.discriminatedUnion('type', [
  anyItem.extend({
    type: z.literal('article'),
    body: z.string('Write the article before you publish.'),
    sources: z.array(z.unknown()).min(1, 'Add a source before you publish.'),
  }),
  anyItem.extend({
    type: z.literal('recipe'),
    cookingMinutes: z.number('Say how long it takes.'),
    servings: z.number('Say how many it serves.'),
    ingredients: z.array(z.string()).min(1, 'List the ingredients before you publish.'),
    steps: z.array(z.string()).min(1, 'List the steps before you publish.'),
  }),
  anyItem.extend({
    type: z.literal('podcast'),
    audioUrl: z.string('Add the recording before you publish.'),
  }),
]);

type OwnParts = Pick<ContentPage, 'minutes'> & Partial<ContentPage>;

function ownPartsOf(item: z.output<typeof finishedSchema>, audioSeconds: number): OwnParts {
  switch (item.type) {
    case 'article':
      return { minutes: Math.ceil(item.body.split(/\s+/).length / WORDS_A_MINUTE) };
    case 'recipe': {
      const { cookingMinutes, servings, ingredients, steps } = item;
      return { minutes: cookingMinutes, recipe: { servings, ingredients, steps } };
    }
    case 'podcast':
      return { minutes: Math.ceil(audioSeconds / 60), audioUrl: item.audioUrl, audioSeconds };
  }
}

/** Turns a draft into what customers are sent, or refuses it and names all that is missing. */
export function toPublication(draft: Draft, audioSeconds = 0): Publication {
  const finished = parseInput(finishedSchema, draft);
  const { type, title, sources, whenLow, whenHigh, goals, actions } = draft;
  const body = draft.body ?? '';
  return {
    audience: { whenLow, whenHigh, goals, actions },
    page: {
      type,
      title,
      summary: finished.summary,
      imageUrl: finished.imageUrl,
      body,
      blocks: parseMarkdown(body),
      sources,
      tags: [...new Set([...whenLow, ...whenHigh, ...goals])],
      recipe: null,
      audioUrl: null,
      audioSeconds: null,
      ...ownPartsOf(finished, audioSeconds),
    },
  };
}
