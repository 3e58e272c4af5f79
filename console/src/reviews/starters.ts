import { getMarker } from '@rowan/core/markers/catalogue';
import type { Referral } from '@rowan/core/results/guidance';
import type { DraftMarkerResult } from '@rowan/core/results/marker-result';
import type { Review } from '@rowan/core/reviews/review';

export interface Starter {
  label: string;
  text: string;
}

type Flagged = Pick<DraftMarkerResult, 'markerCode' | 'flag'>;

const list = new Intl.ListFormat('en-GB');

const NEXT_STEPS: Record<Referral, Starter> = {
  none: {
    label: 'No appointment needed',
    text: 'These results alone do not need an appointment, but do see your own GP if you have symptoms.',
  },
  routine: {
    label: 'Routine appointment',
    text: 'Please book a routine appointment with your own GP, and take these results with you.',
  },
  soon: {
    label: 'See a GP within 2 weeks',
    text: 'Please see your own GP within 2 weeks, and take these results with you.',
  },
  same_day: {
    label: 'Get help today',
    text: 'As we discussed, please speak to your own GP today, or call NHS 111. If you feel very unwell, call 999.',
  },
};

const CORRECTED: Starter = {
  label: 'Explain the correction',
  text: 'The lab has corrected this test since you last saw it. I am sorry for any worry this causes.',
};

const FINDINGS = {
  high: 'Above the usual range',
  low: 'Below the usual range',
  not_reported: 'No result this time',
};

function summaryOf(markers: Flagged[]): Starter {
  if (markers.every(({ flag }) => flag === 'normal')) {
    return {
      label: 'All in range',
      text: 'I have reviewed your results, and everything that we tested is in its usual range.',
    };
  }
  const findings = Object.entries(FINDINGS).flatMap(([flag, finding]) => {
    const names = markers
      .filter((marker) => marker.flag === flag)
      .map(({ markerCode }) => getMarker(markerCode).shortName);
    return names.length > 0 ? `${finding}: ${list.format(names)}.` : [];
  });
  return { label: 'Sum up', text: ['I have reviewed your results.', ...findings].join(' ') };
}

/** Only sentences that are true of this result, so that a slip of the hand cannot falsely reassure. */
export function startersFor(
  markers: Flagged[],
  { urgency, isCorrection }: Pick<Review, 'urgency' | 'isCorrection'>,
): Starter[] {
  return [...(isCorrection ? [CORRECTED] : []), summaryOf(markers), NEXT_STEPS[urgency]];
}
