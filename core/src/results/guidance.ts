/** How soon the customer should see a doctor, least urgent first. */
export const REFERRALS = ['none', 'routine', 'soon', 'same_day'] as const;
export type Referral = (typeof REFERRALS)[number];

export interface Source {
  title: string;
  url: string;
}

export interface AdviceItem {
  /** The rule that gave it, unique within a result set. */
  id: string;
  markerCode: string | null;
  text: string;
  evidenceRef: string;
  source: Source;
}

/** Ties one of the customer's habits to their own numbers. */
export interface Insight {
  id: string;
  title: string;
  text: string;
  markerCodes: string[];
  evidenceRef: string;
  source: Source;
}

export type Cadence = 'daily' | 'weekly';

export interface ProposedAction {
  code: string;
  text: string;
  cadence: Cadence;
  /** A line to show with the action, such as asking a midwife first. */
  caution: string | null;
}
