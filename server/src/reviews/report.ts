import { getMarker } from '@rowan/core/markers/catalogue';
import type { DraftMarkerResult, MarkerResult } from '@rowan/core/results/marker-result';
import { type Correction, EMPTY_REPORT, type Report } from '@rowan/core/results/result-set';
import type { ReleaseInput } from '@rowan/core/reviews/decisions';
import { possibleFlags } from '@rowan/core/reviews/open-flags';
import type { Guidance } from '../clinical/advice/advise';
import { invalidField } from '../http/api-error';

export function isAllRejected(markers: readonly DraftMarkerResult[]): boolean {
  return markers.every(({ value }) => value === null);
}

export function isSameReading(one: DraftMarkerResult, other: DraftMarkerResult): boolean {
  return (
    one.markerCode === other.markerCode &&
    one.value === other.value &&
    one.comparator === other.comparator &&
    one.rejectReason === other.rejectReason
  );
}

/** Refuses a flag that is still undecided. */
export function finalMarkers(markers: DraftMarkerResult[]): MarkerResult[] {
  return markers.map((marker) => {
    if (marker.flag !== 'undecided') return { ...marker, flag: marker.flag };
    const { shortName } = getMarker(marker.markerCode);
    const message = `Decide whether ${shortName} is ${possibleFlags(marker).join(' or ')}.`;
    throw invalidField(`flags.${marker.markerCode}`, message);
  });
}

export function retestReport(markers: DraftMarkerResult[]): Report {
  return { ...EMPTY_REPORT, markers: finalMarkers(markers) };
}

/** Adds each value that the customer was shown and that is now replaced. */
export function correctionsAfter(
  shown: Report | null,
  markers: MarkerResult[],
  now: Date,
): Correction[] {
  if (!shown) return [];
  const replaced = shown.markers.filter((was) => !markers.some((is) => isSameReading(was, is)));
  const correctedAt = now.toISOString();
  return [...replaced.map((was) => ({ was, correctedAt })), ...shown.corrections];
}

/** An edit that names nothing is refused, or a typing slip would release what the GP struck out. */
function checkEdits(guidance: Guidance, { editedAdvice, removed }: ReleaseInput): void {
  const adviceIds = guidance.advice.map(({ id }) => id);
  const itemIds = [
    ...adviceIds,
    ...guidance.insights.map(({ id }) => id),
    ...guidance.actions.map(({ code }) => code),
  ];
  if (!Object.keys(editedAdvice).every((id) => adviceIds.includes(id))) {
    throw invalidField('editedAdvice', 'Edit only advice that this review proposes.');
  }
  if (!removed.every((id) => itemIds.includes(id))) {
    throw invalidField('removed', 'Remove only items that this review proposes.');
  }
}

/** An action that the GP removes becomes a block, so that no plan can bring it back. */
export function blocking(guidance: Guidance, removedActions: string[]): Guidance {
  return {
    ...guidance,
    actions: guidance.actions.filter(({ code }) => !removedActions.includes(code)),
    blockedActions: [...guidance.blockedActions, ...removedActions],
  };
}

export function withEdits(guidance: Guidance, edits: ReleaseInput): Guidance {
  checkEdits(guidance, edits);
  const isKept = (id: string): boolean => !edits.removed.includes(id);
  const removedActions = guidance.actions.map(({ code }) => code).filter((code) => !isKept(code));
  return {
    ...blocking(guidance, removedActions),
    advice: guidance.advice
      .filter(({ id }) => isKept(id))
      .map((item) => ({ ...item, text: edits.editedAdvice[item.id] ?? item.text })),
    insights: guidance.insights.filter(({ id }) => isKept(id)),
  };
}
