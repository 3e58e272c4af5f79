import { freeKitOffer, isRejected } from '@rowan/core/kits/free-kit';
import type { Kit } from '@rowan/core/kits/kit';
import { hasReached, type KitStatus } from '@rowan/core/kits/status';
import type { DrawingName } from '@/components/brand/Drawing';

interface Standing {
  /** A word or two, for a list. */
  label: string;
  title: string;
  message: string;
  drawing: DrawingName;
}

const STANDINGS: Record<KitStatus, Standing> = {
  ordered: {
    label: 'Ordered',
    title: "We're packing your kit",
    message: "We'll tell you when it's in the post.",
    drawing: 'kit',
  },
  dispatched: {
    label: 'On its way',
    title: 'Your kit is on its way',
    message: 'While you wait, see how to prepare.',
    drawing: 'kit',
  },
  delivered: {
    label: 'Delivered',
    title: 'Your kit has arrived',
    message: 'Set aside 30 minutes on a day when you can post it.',
    drawing: 'kit',
  },
  collected: {
    label: 'Collected',
    title: 'Post your sample today',
    message: "Keep it at room temperature. Tap Posted once it's in the postbox.",
    drawing: 'tube',
  },
  posted: {
    label: 'Posted',
    title: 'On its way to the lab',
    message: "We'll tell you when your sample gets there.",
    drawing: 'tube',
  },
  received: {
    label: 'At the lab',
    title: 'Your sample is at the lab',
    message: "We'll tell you as soon as a GP has reviewed your results.",
    drawing: 'tube',
  },
  validating: {
    label: 'At the lab',
    title: 'The lab is checking your sample',
    message: "We'll tell you as soon as a GP has reviewed your results.",
    drawing: 'tube',
  },
  rejected: {
    label: 'Needs a retest',
    title: "The lab couldn't test your sample",
    message: "We're sorry. This happens now and then.",
    drawing: 'tube',
  },
  awaiting_gp: {
    label: 'With a GP',
    title: 'Your results are with a GP',
    message: "We'll tell you as soon as they have been reviewed.",
    drawing: 'chart',
  },
  released: {
    label: 'Results ready',
    title: 'Your results are ready',
    message: 'A GP has reviewed them and left you a note.',
    drawing: 'chart',
  },
  cancelled: {
    label: 'Cancelled',
    title: 'This kit was cancelled',
    message: "It hadn't been sent, so you get a full refund.",
    drawing: 'sprig',
  },
};

const AT_A_CLINIC: Partial<Record<KitStatus, Partial<Standing>>> = {
  dispatched: { message: "You'll take it with you to the clinic." },
  delivered: { message: 'Keep it sealed, and take it with you to the clinic.' },
  collected: { title: 'On its way to the lab', message: 'The clinic sends your sample for you.' },
};

function remedyFor(kit: Kit): string {
  if (kit.replacedByKitId) return "You've ordered a free replacement.";
  if (freeKitOffer(kit)) return "We'll send you another kit, free.";
  return "You've had all the free kits that come with this order.";
}

/** Where a kit stands, in the customer's words. */
export function standingOf(kit: Kit): Standing {
  if (kit.lostAt) {
    const title = hasReached(kit.status, 'collected')
      ? "Your sample didn't reach the lab"
      : "Your kit didn't reach you";
    return { label: 'Lost', title, message: `We're sorry. ${remedyFor(kit)}`, drawing: 'kit' };
  }
  if (isRejected(kit)) {
    return { ...STANDINGS.rejected, message: `${STANDINGS.rejected.message} ${remedyFor(kit)}` };
  }
  return { ...STANDINGS[kit.status], ...(kit.collection === 'clinic' && AT_A_CLINIC[kit.status]) };
}
