import type { NotReportedReason } from '../results/marker-result';

/** `label` fits a table cell; `text` tells the customer what happened, without blame. */
export const NOT_REPORTED_WORDING: Record<NotReportedReason, { label: string; text: string }> = {
  haemolysed: {
    label: 'Blood cells damaged',
    text: 'Some red blood cells burst in the tube, which would have made the reading unreliable. With a finger-prick, stroking rather than squeezing helps.',
  },
  insufficient: {
    label: 'Not enough blood',
    text: 'There was too little blood to run this test. Warm hands and a large glass of water beforehand help to reach the line.',
  },
  clotted: {
    label: 'Sample clotted',
    text: 'The blood clotted before it could be tested. Turning the tube over gently ten times, as soon as it is capped, helps.',
  },
  mislabelled: {
    label: 'Label missing or unclear',
    text: 'The label was missing or did not match the kit, so the lab could not be sure that the sample was yours.',
  },
  too_old: {
    label: 'Arrived too late',
    text: 'The sample took too long to reach the lab to give a reliable reading. Posting on the day, from Monday to Thursday, helps.',
  },
  lipaemic: {
    label: 'Sample too cloudy',
    text: 'Fat in the blood made the sample too cloudy to read. A recent meal can do this, and so can high blood fats, which are worth checking.',
  },
  contaminated: {
    label: 'Sample contaminated',
    text: 'Something got into the sample, such as gel from the skin or the coating of another tube.',
  },
  withdrawn: {
    label: 'Withdrawn by the lab',
    text: 'The lab has told us that its reading was sent in error, so please do not rely on it.',
  },
  leaked: {
    label: 'Tube leaked',
    text: 'The tube leaked on its way to the lab, so the sample could not be used.',
  },
  expired_tube: {
    label: 'Tube out of date',
    text: 'The tube was past its use-by date, so the lab could not rely on it.',
  },
  unsuitable: {
    label: 'Sample not usable',
    text: "The sample did not pass the lab's checks, so a reading would not have been reliable.",
  },
  missing_input: {
    label: 'Needs another result',
    text: 'We work this out from other markers, and one of them had no exact value.',
  },
  formula_invalid: {
    label: 'Could not be worked out',
    text: 'We work this out with a formula, which would not give a reliable answer in your case this time.',
  },
};
