import { z } from 'zod';
import type { Instant } from '../calendar';
import type { Source } from '../results/guidance';
import type { Block } from './rich-text';

export const CONTENT_TYPES = ['article', 'recipe', 'podcast'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const CONTENT_TYPE_NAMES: Record<ContentType, string> = {
  article: 'Article',
  recipe: 'Recipe',
  podcast: 'Podcast',
};

export interface Recipe {
  servings: number;
  ingredients: string[];
  steps: string[];
}

/** What every reader of a published item is sent. */
export interface ContentPage {
  type: ContentType;
  title: string;
  summary: string;
  /** Markdown, as the editor wrote it. Draw `blocks`, which is its safe form. */
  body: string;
  blocks: Block[];
  /** To read, cook or hear it. */
  minutes: number;
  recipe: Recipe | null;
  imageUrl: string;
  audioUrl: string | null;
  audioSeconds: number | null;
  sources: Source[];
  /** Marker codes and goals. */
  tags: string[];
}

/** An item as picked for one customer. */
export interface ContentItem extends ContentPage {
  id: string;
  publishedAt: Instant;
  reason: string;
  pickedFor: 'result' | 'goal' | 'everyone';
  /** A line to read first, such as asking a midwife. */
  caution: string | null;
  saved: boolean;
}

export const savedInputSchema = z
  .object({ saved: z.boolean('Send true or false.').default(true) })
  .prefault({});
export type SavedState = z.output<typeof savedInputSchema>;
