import type { UseFormReturnType } from '@mantine/form';
import { type Draft, draftSchema } from '@rowan/core/content/draft';
import { z } from 'zod';

type Typed = Record<'summary' | 'body' | 'ingredients' | 'steps', string> &
  Record<'cookingMinutes' | 'servings', number | string>;

/** A draft as its inputs hold it: blanks in place of nulls, and lists as lines of text. */
export type DraftValues = Omit<Draft, keyof Typed> & Typed;

export interface FieldsProps {
  fields: UseFormReturnType<DraftValues>;
}

const PASTED_BULLET = /^(?:[-*•]|\d+[.)])\s+/;

export function toLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().replace(PASTED_BULLET, ''))
    .filter(Boolean);
}

const toNumber = (typed: number | string): number | null => (typed === '' ? null : Number(typed));

export function toValues(draft: Draft): DraftValues {
  return {
    ...draft,
    summary: draft.summary ?? '',
    body: draft.body ?? '',
    ingredients: draft.ingredients.join('\n'),
    steps: draft.steps.join('\n\n'),
    cookingMinutes: draft.cookingMinutes ?? '',
    servings: draft.servings ?? '',
  };
}

export const valuesSchema = z.preprocess(
  (values: DraftValues) => ({
    ...values,
    ingredients: toLines(values.ingredients),
    steps: toLines(values.steps),
    cookingMinutes: toNumber(values.cookingMinutes),
    servings: toNumber(values.servings),
  }),
  draftSchema,
);

export function differsFrom(draft: Draft, values: DraftValues): boolean {
  return JSON.stringify(valuesSchema.safeParse(values).data) !== JSON.stringify(draft);
}
