import { londonDate, londonTime, plusDays, plusMonths } from '@rowan/core/calendar';
import { NO_ANSWERS } from '@rowan/core/kits/answers';
import { getMarker } from '@rowan/core/markers/catalogue';
import { roundHalfUp } from '@rowan/core/markers/rounding';
import { ageOn } from '@rowan/core/profile/age';
import type { Profile } from '@rowan/core/profile/profile';
import type { Report } from '@rowan/core/results/result-set';
import { advise } from '@rowan/server/clinical/advice/advise';
import { buildKitResults, type Measurement } from '@rowan/server/clinical/kit-results';
import { finalMarkers } from '@rowan/server/reviews/report';
import type { PlanGuidance } from '@rowan/server/reviews/reviews.tables';
import { normalValues } from '../harness/lab';
import { SAMPLE_COMMENT } from '../harness/reviews';

export interface SampleTest {
  sampledAt: Date;
  report: Report;
  guidance: PlanGuidance;
}

const MS_PER_YEAR = 365.25 * 24 * 3_600_000;
const answers = { ...NO_ANSWERS, fasted: true };

/** Multiples of the usual value that give a trend something to show: seasons, and slow drifts. */
const STORIES: Record<string, (yearsAgo: number, month: number) => number> = {
  vitamin_d: (_yearsAgo, month) => 0.85 - 0.35 * Math.cos(((month - 1) * Math.PI) / 6),
  total_cholesterol: (yearsAgo) => 1.2 + 0.25 * Math.tanh(yearsAgo),
  ferritin: (yearsAgo) => 1 - 0.75 * Math.tanh(yearsAgo),
};

function measure(
  profile: Profile,
  markerCodes: string[],
  sampledAt: Date,
  now: Date,
): Measurement[] {
  const yearsAgo = (now.getTime() - sampledAt.getTime()) / MS_PER_YEAR;
  const usual = normalValues({ id: '', markerCodes }, profile.sexAtBirth);
  return Object.entries(usual).map(([markerCode, value], index) => {
    const story = STORIES[markerCode]?.(yearsAgo, sampledAt.getUTCMonth()) ?? 1;
    const wobble = 1 + 0.04 * Math.sin(yearsAgo * 23 + index) * Math.cos(yearsAgo * 7);
    const { decimals } = getMarker(markerCode);
    return {
      markerCode,
      value: roundHalfUp(Number(value) * story * wobble, decimals),
      comparator: null,
    };
  });
}

function judge(
  profile: Profile,
  measurements: Measurement[],
  sampledAt: Date,
  before: SampleTest[],
): SampleTest {
  const results = buildKitResults({
    markerCodes: measurements.map(({ markerCode }) => markerCode),
    measurements,
    sex: profile.sexAtBirth,
    age: ageOn(profile.dob, londonDate(sampledAt)),
    answers,
  });
  const earlier = before.slice(0, 3).map((test) => ({ ...test, markers: test.report.markers }));
  const { actions, blockedActions, actionCaution, ...advised } = advise({
    results,
    earlier,
    profile,
    answers,
    sampledAt,
  });
  const review = { corrections: [], gpComment: SAMPLE_COMMENT, gpName: 'Dr Sample' };
  return {
    sampledAt,
    report: { ...advised, ...review, markers: finalMarkers(results) },
    guidance: { actions, blockedActions, actionCaution },
  };
}

/** Made-up values with the real flags and advice, newest first. The newest was taken five days ago. */
export function sampleTests(
  profile: Profile,
  {
    count,
    monthsApart,
    markerCodes,
  }: { count: number; monthsApart: number; markerCodes: string[] },
  now: Date,
): SampleTest[] {
  const newestDay = plusDays(londonDate(now), -5);
  const tests: SampleTest[] = [];
  for (let back = count - 1; back >= 0; back--) {
    const sampledAt = londonTime(plusMonths(newestDay, -back * monthsApart), 8, 15);
    tests.unshift(judge(profile, measure(profile, markerCodes, sampledAt, now), sampledAt, tests));
  }
  return tests;
}
