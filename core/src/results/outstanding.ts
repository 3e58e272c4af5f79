import { hoursBetween, type Instant } from '../calendar';
import { isReported } from './history';
import type { ResultSet } from './result-set';

/** Without a limit, a marker that is never tested again would hold plans back for ever. */
const OUTSTANDING_DAYS = 90;

export const needsDoctorToday = (set: Pick<ResultSet, 'referral'> | null): boolean =>
  set?.referral === 'same_day';

/** Whether it was released or corrected fewer than this many days before the moment, or since. */
export function wasToldWithin(days: number, set: ResultSet, moment: Date | Instant): boolean {
  const times = [set.releasedAt, ...set.corrections.map(({ correctedAt }) => correctedAt)];
  return times.some((time) => time !== null && hoursBetween(time, moment) < days * 24);
}

function codesOfConcern({ markers, advice }: ResultSet): string[] {
  const advised = advice.map(({ markerCode }) => markerCode);
  return markers
    .filter(isReported)
    .filter(({ flag, markerCode }) => flag !== 'normal' || advised.includes(markerCode))
    .map(({ markerCode }) => markerCode);
}

function isRetested(set: ResultSet, later: ResultSet[]): boolean {
  const values = later.flatMap(({ markers }) => markers.filter(isReported));
  return codesOfConcern(set).every((code) => values.some(({ markerCode }) => markerCode === code));
}

/**
 * Results before the newest that still need a doctor today or soon, because a later test of other
 * markers is no news of them. It takes and gives sets newest first.
 */
export function outstandingResults(sets: readonly ResultSet[]): ResultSet[] {
  const [newest, ...earlier] = sets.filter(({ status }) => status === 'ready');
  if (!newest) return [];
  return earlier.filter(
    (set, index) =>
      (needsDoctorToday(set) || set.referral === 'soon') &&
      wasToldWithin(OUTSTANDING_DAYS, set, newest.sampledAt) &&
      !isRetested(set, [newest, ...earlier.slice(0, index)]),
  );
}
