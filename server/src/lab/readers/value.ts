import type { Observation } from '@rowan/core/lab/intake';
import type { Comparator } from '@rowan/core/results/marker-result';

export type WrittenValue = Pick<Observation, 'value' | 'comparator'>;

const SIGNS = new Map<string, Comparator | null>([
  ['', null],
  ['=', null],
  ['<', '<'],
  ['>', '>'],
  ['<=', '<='],
  ['>=', '>='],
  ['≤', '<='],
  ['≥', '>='],
]);

const SIGN_AND_NUMBER = /^([<>]=?|[≤≥=]|)\s*([+-]?(?:\d{1,15}(?:\.\d{0,20})?|\.\d{1,20}))$/;

/** Anything but one plain number with at most one sign stays text, so that it is never guessed at. */
export function readValue(written: number | string | null, sign = ''): WrittenValue {
  const text = String(written ?? '').trim();
  if (text === '') return { value: null, comparator: null };

  const asText = { value: `${sign}${written}`, comparator: null };
  const comparator = SIGNS.get(sign);
  if (comparator === undefined) return asText;
  if (typeof written === 'number') return { value: written, comparator };

  const [, ownSign = '', digits] = SIGN_AND_NUMBER.exec(text) ?? [];
  const ownComparator = SIGNS.get(ownSign);
  if (!digits || (sign && ownSign && comparator !== ownComparator)) return asText;
  return { value: Number(digits), comparator: ownComparator ?? comparator };
}
