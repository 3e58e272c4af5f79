import type { LabFormat } from '@rowan/core/lab/intake';

/**
 * How far the lab stands behind an observation.
 * - `early`: final in itself, in a report that is still preliminary.
 * - `latest`: final, and may replace an earlier value without saying which one changed.
 */
export type Standing =
  'preliminary' | 'early' | 'final' | 'latest' | 'corrected' | 'cancelled' | 'withdrawn';

type Statuses = Partial<Record<Standing, string[]>>;

/** HL7 table 0085, then FHIR's words. */
const OBSERVATION_STATUSES: Statuses = {
  preliminary: ['p', 'i', 'r', 's', 'o', 'preliminary', 'registered'],
  final: ['f', 'u', 'v', 'final'],
  corrected: ['c', 'a', 'corrected', 'amended'],
  latest: ['b'],
  cancelled: ['x', 'n', 'cancelled'],
  withdrawn: ['w', 'd', 'entered-in-error'],
};

/** HL7 table 0123, then FHIR's words. A partial report (A) leaves it to each observation. */
const ORDER_STATUSES: Statuses = {
  preliminary: ['p', 'i', 'r', 's', 'o', 'preliminary', 'registered'],
  final: ['f', 'final', 'appended'],
  corrected: ['c', 'm', 'corrected', 'amended'],
  cancelled: ['x', 'cancelled'],
  withdrawn: ['entered-in-error'],
};

function lookUp(statuses: Statuses, status: string | null): Standing | null {
  const word = status?.trim().toLowerCase() ?? '';
  const standings = Object.keys(statuses) as Standing[];
  return standings.find((standing) => statuses[standing]?.includes(word)) ?? null;
}

export function orderStanding(status: string | null): Standing | null {
  return lookUp(ORDER_STATUSES, status);
}

/** `null` when the message does not say, or says something unknown. */
export function standingOf(
  format: LabFormat,
  orderStatus: string | null,
  status: string | null,
): Standing | null {
  const ofOrder = orderStanding(orderStatus);
  if (status === null) return format === 'json' && orderStatus === null ? 'latest' : ofOrder;

  const own = lookUp(OBSERVATION_STATUSES, status);
  if (ofOrder === 'withdrawn') return 'withdrawn';
  if (own !== 'final') return own;
  if (ofOrder === 'preliminary') return 'early';
  return ofOrder === 'corrected' ? 'latest' : (ofOrder ?? own);
}
