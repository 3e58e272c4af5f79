import { needsClinicVisit } from '@rowan/core/clinics/booking';
import { freeKitOffer, hasFailed } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import { router } from 'expo-router';
import type { Action } from '@/components/ui/Button';
import { markPosted } from '@/stores/kits';
import { awaitsAnswers, awaitsFingerPrick } from './progress';

const link = (label: string, route: string): Action => ({
  label,
  onPress: () => router.push(route),
});

/** What the customer can do now, with the main thing first. */
export function nextSteps(kit: Kit): Action[] {
  const here = `/kits/${kit.id}`;
  const steps: Action[] = [];

  if (awaitsFingerPrick(kit)) {
    steps.push(link('How to collect', `${here}/guide`));
    if (kit.status !== 'ordered') steps.push(link("I've collected my sample", `${here}/label`));
  }
  if (kit.collection === 'home' && kit.status === 'collected') {
    steps.push({ label: 'Posted', onPress: () => markPosted(kit.id) });
    if (kit.answers) steps.push(link('How to post', `${here}/guide`));
  }
  if (needsClinicVisit(kit)) {
    steps.push(link(kit.booking ? 'Open your booking' : 'Book a clinic visit', `${here}/booking`));
  }
  if (awaitsAnswers(kit)) steps.push(link('Tell us about your sample', `${here}/label`));
  if (kit.status === 'released' && !hasFailed(kit)) {
    steps.push(link('See your results', `/results/${kit.resultSetId}`));
  }

  const freeKit = freeKitStep(kit);
  return freeKit ? [...steps, freeKit] : steps;
}

export function freeKitStep(kit: Kit): Action | null {
  if (kit.replacedByKitId) return link('Track your new kit', `/kits/${kit.replacedByKitId}`);
  const offer = freeKitOffer(kit);
  return offer && link(`Get a free ${offer.kind}`, `/kits/${kit.id}/replace`);
}
