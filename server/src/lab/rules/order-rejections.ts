import type { Cause } from '@rowan/core/lab/intake';
import { getMarker } from '@rowan/core/markers/catalogue';
import type { RejectReason } from '@rowan/core/results/marker-result';
import type { LabOrder } from '../readers/message';
import type { Answers } from './answers';
import { cause } from './causes';
import { type CodeMap, type Finding, isProse, requestedMarker } from './interpret';
import { findRejectReason } from './reject-reason';
import { orderStanding } from './standing';
import type { Statement } from './statements';

const SPOILS_EVERY_TUBE: RejectReason[] = ['mislabelled', 'too_old'];

export function isCalledOff(order: LabOrder): boolean {
  const standing = orderStanding(order.status);
  return order.isSampleRejected || standing === 'cancelled' || standing === 'withdrawn';
}

function covers(reason: RejectReason, owed: string[]): boolean {
  const tubes = new Set(owed.map((code) => getMarker(code).tube)).size;
  return tubes === 1 || (tubes > 1 && SPOILS_EVERY_TUBE.includes(reason));
}

function readRejection(order: LabOrder, codeMap: CodeMap, owed: string[]): (Statement | Cause)[] {
  const comments = order.observations.map(({ value }) => String(value));
  const reason = findRejectReason([...comments, order.note]);
  const requested = requestedMarker(order, codeMap);
  if (!requested && !(reason && covers(reason, owed))) {
    return [cause('unclear_rejection', 'An order with no results')];
  }
  const outcome = { rejectReason: reason ?? 'unsuitable' };
  const markerCodes = requested ? [requested] : owed;
  return markerCodes.map((markerCode) => ({ markerCode, outcome, standing: 'cancelled', order }));
}

/**
 * An order that is rejected without a result for any marker rejects the marker that it asked for.
 * Failing that, it rejects all that the lab still owes, if there is no doubt which tube is meant.
 */
export function readOrderRejections(
  orders: LabOrder[],
  findings: Finding[],
  codeMap: CodeMap,
  kit: { ordered: readonly string[]; answers: Answers },
): (Statement | Cause)[] {
  const named = findings.filter(({ markerCode }) => markerCode !== null);
  const namedMarkers = new Set(named.map(({ markerCode }) => markerCode));
  const ordersWithMarkers = new Set(named.map(({ order }) => order));
  const hasValue = (code: string): boolean => 'value' in (kit.answers[code]?.outcome ?? {});
  const owed = kit.ordered.filter((code) => !namedMarkers.has(code) && !hasValue(code));
  return orders
    .filter((order) => isCalledOff(order) && !ordersWithMarkers.has(order))
    .filter((order) => order.observations.every(isProse))
    .flatMap((order) => readRejection(order, codeMap, owed));
}

/** A rejected sample must account for at least one marker, or its values are not to be trusted. */
export function unexplainedRejections(orders: LabOrder[], statements: Statement[]): Cause[] {
  const givesOnlyValues =
    statements.length > 0 && statements.every(({ outcome }) => 'value' in outcome);
  return givesOnlyValues && orders.some(({ isSampleRejected }) => isSampleRejected)
    ? [cause('unclear_rejection', 'A rejected sample has values')]
    : [];
}
