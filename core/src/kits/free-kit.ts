import { measuredCodes, reportedCodes } from '../markers/selection';
import type { Kit } from './kit';

/** A free kit can fail too. Without a limit, reporting each one lost would give endless tests. */
const MOST_FREE_KITS_PER_PAYMENT = 3;

interface FreeKitOffer {
  /** A replacement is the whole kit again; a repeat is only the markers that failed. */
  kind: 'replacement' | 'repeat';
  markerCodes: string[];
}

/** A correction can withdraw every value of a kit that has already been released. */
export function isRejected({ status, markerCodes, failedMarkers }: Kit): boolean {
  return status === 'rejected' || failedMarkers.length >= measuredCodes(markerCodes).length;
}

export function hasFailed(kit: Kit): boolean {
  return isRejected(kit) || kit.lostAt !== null;
}

export function freeKitOffer(kit: Kit): FreeKitOffer | null {
  if (kit.replacedByKitId || kit.freeKitNumber >= MOST_FREE_KITS_PER_PAYMENT) return null;
  if (hasFailed(kit)) return { kind: 'replacement', markerCodes: kit.markerCodes };
  if (kit.failedMarkers.length === 0) return null;
  const failedCodes = kit.failedMarkers.map(({ markerCode }) => markerCode);
  return { kind: 'repeat', markerCodes: reportedCodes(failedCodes) };
}
