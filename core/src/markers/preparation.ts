import { getMarker } from './catalogue';
import type { PreparationCode } from './marker';
import { reportedCodes } from './selection';

interface PreparationStep {
  code: PreparationCode;
  title: string;
  text: string;
}

/** London hours: a morning sample is taken from the first and before the second. */
export const MORNING = { from: 7, before: 11 };

/** What needs the most notice comes first. */
const STEPS: PreparationStep[] = [
  {
    code: 'no_hormone_gel',
    title: 'Use a clinic if you use hormone gel',
    text: 'Traces stay on the skin and get into a finger-prick sample, so yours should come from a vein.',
  },
  {
    code: 'when_well',
    title: 'Wait until you are well',
    text: 'If you have had an infection or a vaccine, let two weeks pass first.',
  },
  {
    code: 'no_biotin',
    title: 'No biotin for 48 hours',
    text: 'Biotin (vitamin B7) is in many hair, nail and multivitamin products, and it can distort results. If it was prescribed, or is in your pregnancy vitamins, ask your GP or midwife first.',
  },
  {
    code: 'no_hard_exercise',
    title: 'Go easy for 48 hours',
    text: 'A very hard workout can lift some results for days. Everyday activity is fine.',
  },
  {
    code: 'before_iron_dose',
    title: 'Time it around iron tablets',
    text: 'If you take iron, collect your sample 24 hours after your last tablet, then carry on as usual.',
  },
  {
    code: 'no_meat',
    title: 'No meat for 12 hours',
    text: 'Cooked meat can make your kidney results look worse than they are.',
  },
  {
    code: 'fast',
    title: 'Only water for 8 hours',
    text: 'This is easiest overnight. Eat as usual if you are pregnant, or use insulin or another medicine that lowers blood sugar.',
  },
  {
    code: 'morning',
    title: 'Collect between 7am and 11am',
    text: 'Some levels drift through the day. If you work nights, collect soon after you wake.',
  },
  {
    code: 'before_thyroid_dose',
    title: 'Sample first, thyroid tablet after',
    text: "If you take thyroid medicine, collect your sample just before that day's dose, then have it as usual.",
  },
];

export function preparationFor(markerCodes: readonly string[]): PreparationStep[] {
  const needed = new Set(reportedCodes(markerCodes).flatMap((code) => getMarker(code).preparation));
  return STEPS.filter((step) => needed.has(step.code));
}
