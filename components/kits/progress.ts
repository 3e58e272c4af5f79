import { needsClinicVisit } from '@rowan/core/clinics/booking';
import { freeKitOffer, hasFailed } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import { hasReached } from '@rowan/core/kits/status';

export const isUnderWay = (kit: Kit): boolean =>
  !hasFailed(kit) && kit.status !== 'cancelled' && kit.status !== 'released';

export function awaitsSample(kit: Kit): boolean {
  return isUnderWay(kit) && !hasReached(kit.status, 'collected');
}

export function awaitsFingerPrick(kit: Kit): boolean {
  return kit.collection === 'home' && awaitsSample(kit);
}

/** A clinic's check-in asks no questions, and a customer can post a sample without recording it. */
export function awaitsAnswers(kit: Kit): boolean {
  return isUnderWay(kit) && hasReached(kit.status, 'collected') && !kit.answers;
}

/** It is waiting to be collected, posted, booked, taken to a clinic or replaced. */
export function needsCustomer(kit: Kit): boolean {
  if (needsClinicVisit(kit) || freeKitOffer(kit)?.kind === 'replacement') return true;
  const isInHand = kit.status === 'delivered' || kit.status === 'collected';
  return kit.collection === 'home' && isUnderWay(kit) && isInHand;
}

/** The kit that most needs its customer. The list is newest first. */
export function currentKit(kits: Kit[]): Kit | undefined {
  const [newest, previous] = kits.filter(({ status }) => status !== 'cancelled');
  if (!newest || needsCustomer(newest) || freeKitOffer(newest)) return newest;
  // A renewal orders the next kit whether or not the last one is finished with.
  const isOnItsWay = !hasReached(newest.status, 'delivered');
  if (isOnItsWay && previous && needsCustomer(previous)) return previous;
  return kits.find(isUnderWay) ?? newest;
}
