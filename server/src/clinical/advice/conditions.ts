import { getMarker } from '@rowan/core/markers/catalogue';
import type { MarkerCode } from '@rowan/core/markers/marker';
import type { Comparator, DraftMarkerResult } from '@rowan/core/results/marker-result';
import { COMPARE, isLooseBound, meets } from '../compare';
import { reportedOf, type Facts } from './facts';

/** A test and its description are built together, so the clinician's page says what the code does. */
export interface Condition {
  words: string;
  holds: (facts: Facts) => boolean;
  isCompound?: boolean;
}

type ResultTest = (result: DraftMarkerResult, facts: Facts) => boolean;

/** Holds when any result passes its test, and can say which did. */
export interface Search extends Condition {
  find: (facts: Facts) => DraftMarkerResult[];
}

const COMPARISON_WORDS: Record<Comparator, string> = {
  '<': 'under',
  '<=': 'at most',
  '>': 'over',
  '>=': 'at least',
};

const FIGURE_WORDS = {
  age: 'age',
  bmi: 'BMI',
  units: 'weekly alcohol in units',
  month: "the sample's month",
  hour: "the sample's hour",
};

function joinWords(parts: Condition[], joiner: string): string {
  return parts.map(({ words, isCompound }) => (isCompound ? `(${words})` : words)).join(joiner);
}

export function all(...parts: Condition[]): Condition {
  return {
    words: joinWords(parts, ' and '),
    holds: (facts) => parts.every((part) => part.holds(facts)),
    isCompound: true,
  };
}

export function any(...parts: Condition[]): Condition {
  return {
    words: joinWords(parts, ' or '),
    holds: (facts) => parts.some((part) => part.holds(facts)),
    isCompound: true,
  };
}

export function not({ words, holds }: Condition): Condition {
  return {
    words: words.includes(' ') ? `not (${words})` : `not ${words}`,
    holds: (facts) => !holds(facts),
  };
}

/** False for a marker that was not ordered or not reported. */
function marker(code: MarkerCode, words: string, test: ResultTest): Condition {
  return {
    words: `${getMarker(code).shortName} ${words}`,
    holds: (facts) => reportedOf(facts, [code]).some((result) => test(result, facts)),
  };
}

export const low = (code: MarkerCode): Condition =>
  marker(code, 'is low', ({ flag }) => flag === 'low');

export const normal = (code: MarkerCode): Condition =>
  marker(code, 'is normal', ({ flag }) => flag === 'normal');

export const high = (code: MarkerCode): Condition =>
  marker(code, 'is high', ({ flag }) => flag === 'high');

export const reported = (code: MarkerCode): Condition => marker(code, 'is reported', () => true);

export const looseBound = (code: MarkerCode): Condition =>
  marker(code, 'is a loose bound', (result, { sex }) => isLooseBound(result, sex));

export function unknown(code: MarkerCode): Condition {
  const { holds } = any(not(reported(code)), looseBound(code));
  return { words: `${getMarker(code).shortName} is unknown`, holds };
}

export function value(code: MarkerCode, is: Comparator, limit: number): Condition {
  return marker(code, `is ${COMPARISON_WORDS[is]} ${limit}`, (result, { sex }) =>
    meets(result, { is, limit }, sex),
  );
}

export function figure(name: keyof typeof FIGURE_WORDS, is: Comparator, limit: number): Condition {
  return {
    words: `${FIGURE_WORDS[name]} is ${COMPARISON_WORDS[is]} ${limit}`,
    holds: (facts) => COMPARE[is](facts[name], limit),
  };
}

export function habit<Name extends 'smoking' | 'activity'>(
  name: Name,
  level: Facts['profile'][Name],
): Condition {
  return { words: `${name} is ${level}`, holds: ({ profile }) => profile[name] === level };
}

export function anyResult(words: string, test: ResultTest): Search {
  const find = (facts: Facts): DraftMarkerResult[] =>
    facts.results.filter((result) => test(result, facts));
  return { words: `any result ${words}`, holds: (facts) => find(facts).length > 0, find };
}
