import type { Instant } from '../calendar';
import type { PreTestAnswers } from '../kits/answers';
import type { LabNotes } from '../lab/held-messages';
import type { ProfileDetails } from '../profile/profile';
import type { AdviceItem, Insight, ProposedAction, Referral } from '../results/guidance';
import type { DraftMarkerResult, MarkerResult } from '../results/marker-result';

/** After this long, another GP may take a claim over. */
export const CLAIM_MINUTES = 15;

/** From the lab's receipt to the GP's release. */
export const RESULTS_TARGET_HOURS = 48;

/** Staff are alerted to a result that has waited this long. */
export const ALERT_AFTER_HOURS = 36;

/** The queue answers with its top, so a backlog never slows it. */
export const QUEUE_ROWS_SHOWN = 200;

/** A row of the queue. It names no customer and holds no value. */
export interface QueuedReview {
  resultSetId: string;
  kitId: string;
  urgency: Referral;
  /** When the lab received the sample or, if the customer already has an answer, corrected it. */
  waitingSince: Instant;
  /** Of the 48 hours. Negative once they have passed. */
  minutesLeft: number;
  /** Whether the customer has already been shown an earlier revision. */
  isCorrection: boolean;
  claim: { gpName: string; isMine: boolean; isStale: boolean } | null;
}

export interface Contact {
  at: Instant;
  gpName: string;
  reached: boolean;
  note: string;
}

export interface ReviewedMarker extends DraftMarkerResult {
  isSameDay: boolean;
  /** What this value corrects: the one released or, before any release, the lab's last. */
  replaces: DraftMarkerResult | null;
  /** From earlier tests, newest first. */
  earlier: (MarkerResult & { sampledAt: Instant })[];
}

export interface Review extends Omit<QueuedReview, 'claim'> {
  /** Names all that is shown here. It rises with any change to the values, ranges or advice. */
  revision: number;
  customer: ProfileDetails & { age: number; bmi: number };
  answers: PreTestAnswers;
  sample: {
    collection: 'home' | 'clinic';
    collectedAt: Instant | null;
    receivedAt: Instant;
    /** On reaching the lab. */
    ageHours: number | null;
  };
  lab: LabNotes;
  markers: ReviewedMarker[];
  advice: AdviceItem[];
  insights: Insight[];
  actions: ProposedAction[];
  /** Newest first. */
  contacts: Contact[];
  needsContact: boolean;
  /** The comment that the customer can read now, if this is a correction. */
  releasedComment: string | null;
}

export interface Released {
  resultSetId: string;
  revision: number;
  releasedAt: Instant;
}
