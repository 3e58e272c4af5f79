import { z } from 'zod';
import type { Instant } from '../calendar';
import { line, optional, paragraph, wholeNumber } from '../fields';
import { isMarkerCode } from '../markers/catalogue';
import { GOALS } from '../profile/goals';
import { CONTENT_TYPES } from './item';
import { httpsLink } from './links';
import { isNestedTooDeep } from './markdown';
import { MEDIA_URL } from './media';

const markdown = paragraph(20_000).refine(
  (text) => !isNestedTooDeep(text),
  'Nest lists and quotations at most 8 deep.',
);

const lines = z.array(line(500)).max(40, 'Use 40 lines or fewer.').default([]);
const upload = z.string().regex(MEDIA_URL, 'Upload the file to Rowan.').nullable().default(null);
const markerCodes = z
  .array(z.string().refine((code): boolean => isMarkerCode(code), 'Choose markers from the list.'))
  .max(50)
  .default([]);

/** A draft needs only a title, so that unfinished work can always be saved. */
export const draftSchema = z.object({
  type: z.enum(CONTENT_TYPES, 'Choose article, recipe or podcast.'),
  title: line(80, 'Enter a title.'),
  summary: optional(line(160)),
  body: optional(markdown),
  imageUrl: upload,
  audioUrl: upload,
  cookingMinutes: wholeNumber(1, 1440).nullable().default(null),
  servings: wholeNumber(1, 24).nullable().default(null),
  ingredients: lines,
  steps: lines,
  sources: z
    .array(z.object({ title: line(160, 'Name the source.'), url: httpsLink }))
    .max(12, 'List 12 sources or fewer.')
    .default([]),
  whenLow: markerCodes,
  whenHigh: markerCodes,
  goals: z.array(z.enum(GOALS, 'Choose goals from the list.')).max(GOALS.length).default([]),
  actions: z.array(z.string()).max(50).default([]),
});
export type Draft = z.output<typeof draftSchema>;
export type DraftInput = z.input<typeof draftSchema>;

/** Who an item is for, and the plan actions that it urges on them. */
export type Audience = Pick<Draft, 'whenLow' | 'whenHigh' | 'goals' | 'actions'>;

/** Every change names the revision that the editor was looking at. */
export const revisionSchema = z.object({ revision: z.int32('Say which revision this changes.') });
export type Revision = z.output<typeof revisionSchema>;

export const draftChangeSchema = draftSchema.extend(revisionSchema.shape);
export type DraftChange = z.output<typeof draftChangeSchema>;

/** `changed` is published, with a saved draft that customers cannot see yet. */
export type ContentStatus = 'draft' | 'published' | 'changed' | 'withdrawn';

export interface LibraryEntry extends Revision {
  id: string;
  status: ContentStatus;
  draft: Draft;
  updatedAt: Instant;
}

export interface ActionChoice {
  code: string;
  text: string;
}
