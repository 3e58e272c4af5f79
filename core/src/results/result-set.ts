import { type Instant, londonDate } from '../calendar';
import type { AdviceItem, Insight, Referral } from './guidance';
import type { MarkerResult } from './marker-result';

export const RESULT_STATUSES = ['awaiting_gp', 'ready', 'retest'] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

/** A value that the lab corrected after the customer had been shown it. */
export interface Correction {
  was: MarkerResult;
  correctedAt: Instant;
}

/** What a GP released. Later changes to the profile, the ranges or the rules never alter it. */
export interface Report {
  markers: MarkerResult[];
  advice: AdviceItem[];
  insights: Insight[];
  corrections: Correction[];
  referral: Referral | null;
  gpComment: string;
  gpName: string | null;
  rulesVersion: string | null;
}

export const EMPTY_REPORT: Report = {
  markers: [],
  advice: [],
  insights: [],
  corrections: [],
  referral: null,
  gpComment: '',
  gpName: null,
  rulesVersion: null,
};

/** Until its status is `ready`, a set's report is empty, but for the reasons behind a `retest`. */
export interface ResultSet extends Report {
  id: string;
  kitId: string;
  userId: string;
  status: ResultStatus;
  collection: 'home' | 'clinic';
  /** When the sample was taken or, if nobody recorded that, when the lab received it. */
  sampledAt: Instant;
  receivedAt: Instant;
  releasedAt: Instant | null;
}

export const SAMPLE_TYPES: Record<ResultSet['collection'], string> = {
  home: 'Finger-prick, at home',
  clinic: 'From a vein, at a clinic',
};

/** Null when nobody recorded it. */
export function sampleTakenAt({ sampledAt, receivedAt }: ResultSet): Instant | null {
  return sampledAt === receivedAt ? null : sampledAt;
}

export function reportFileName({ sampledAt }: ResultSet): string {
  return `Rowan-results-${londonDate(sampledAt)}.pdf`;
}
