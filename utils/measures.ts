export type System = 'metric' | 'imperial';

/** A height or weight as it was typed. `rest` is the inches or pounds. */
export interface Measure {
  system: System;
  main: string;
  rest: string;
  /** The metric value that the text was made from, so that switching units alone never changes it. */
  exact?: number;
}

export interface Scale {
  readMetric: (text: string) => number;
  /** Finds the feet and inches, or the stone and pounds, in the first box. */
  mainPattern: RegExp;
  restPattern: RegExp;
  restPerMain: number;
  metricPerRest: number;
  whenFractional: string;
  whenTooMuchRest: string;
}

const NUMBER = String.raw`(\d+(?:\.\d*)?)`;
const INCHES = `${NUMBER} ?(?:["”″]|''|in|ins|inch|inches)?`;
const POUNDS = `${NUMBER} ?(?:lbs?|pounds?)?`;

const whole = (pattern: string): RegExp => new RegExp(`^${pattern}$`);
const numberIn = (text: string, pattern: RegExp): number => Number(pattern.exec(text)?.[1]);
const toOnePlace = (value: number): number => Math.round(value * 10) / 10;

const tidy = (text: string): string =>
  text.trim().toLowerCase().replace(/\s+/g, ' ').replace(',', '.').replace(/ ?½/, '.5');

export const HEIGHT: Scale = {
  readMetric(text) {
    const length = numberIn(
      text.replace(/^(\d) ?m ?(\d\d)/, '$1.$2'),
      whole(`${NUMBER} ?(?:c?m)?`),
    );
    const isMetres = length < 3;
    return isMetres ? length * 100 : length;
  },
  mainPattern: whole(`${NUMBER} ?(?:['’′]|ft|foot|feet)? ?(?:${INCHES})?`),
  restPattern: whole(INCHES),
  restPerMain: 12,
  metricPerRest: 2.54,
  whenFractional: 'Enter whole feet, and put the inches in their own box.',
  whenTooMuchRest: 'There are 12 inches in a foot, so enter fewer than 12.',
};

export const WEIGHT: Scale = {
  readMetric: (text) => numberIn(text, whole(`${NUMBER} ?(?:kgs?|kilos?)?`)),
  mainPattern: whole(`${NUMBER} ?(?:st|stones?)? ?(?:${POUNDS})?`),
  restPattern: whole(POUNDS),
  restPerMain: 14,
  metricPerRest: 0.45359237,
  whenFractional: 'Enter whole stone, and put the pounds in their own box.',
  whenTooMuchRest: 'There are 14 pounds in a stone, so enter fewer than 14.',
};

/** Centimetres or kilograms. NaN when the text cannot be read, with a `fault` if we know why. */
interface Reading {
  value: number;
  fault?: string;
}

function readImperial(scale: Scale, mainText: string, restText: string): Reading {
  const [, mainDigits, restInMain] = scale.mainPattern.exec(mainText || '0') ?? [];
  if (!mainDigits || (restInMain && restText)) return { value: NaN };
  const main = Number(mainDigits);
  const rest = numberIn(restInMain ?? (restText || '0'), scale.restPattern);
  // "5.6" may mean five foot six, or five feet and six tenths.
  if (!Number.isInteger(main)) return { value: NaN, fault: scale.whenFractional };
  if (main > 0 && rest >= scale.restPerMain) return { value: NaN, fault: scale.whenTooMuchRest };
  return { value: toOnePlace((main * scale.restPerMain + rest) * scale.metricPerRest) };
}

export function readMeasure(scale: Scale, { system, main, rest, exact }: Measure): Reading {
  if (exact) return { value: exact };
  if (system === 'metric') return { value: toOnePlace(scale.readMetric(tidy(main))) };
  return readImperial(scale, tidy(main), tidy(rest));
}

export function toMeasure(scale: Scale, system: System, exact: number | undefined): Measure {
  if (!exact) return { system, main: '', rest: '' };
  if (system === 'metric') return { system, main: String(exact), rest: '', exact };
  const total = Math.round(exact / scale.metricPerRest);
  const main = String(Math.floor(total / scale.restPerMain));
  return { system, main, rest: String(total % scale.restPerMain), exact };
}
