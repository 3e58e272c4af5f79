export type Comparator = '<' | '>' | '<=' | '>=';

export type Flag = 'low' | 'normal' | 'high' | 'not_reported';

/** Why a lab gave no value. */
export const REJECT_REASONS = [
  'haemolysed',
  'insufficient',
  'clotted',
  'mislabelled',
  'too_old',
  'lipaemic',
  'contaminated',
  'withdrawn',
  'leaked',
  'expired_tube',
  'unsuitable',
] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

/** The last two belong to calculated markers. */
export type NotReportedReason = RejectReason | 'missing_input' | 'formula_invalid';

/** One marker of one test, in Rowan's unit, with the range that it was judged against. */
export interface MarkerResult {
  markerCode: string;
  value: number | null;
  comparator: Comparator | null;
  unit: string;
  refLow: number | null;
  refHigh: number | null;
  flag: Flag;
  rejectReason: NotReportedReason | null;
}

/** Before release, a bound such as TSH <1 may leave the flag for the GP to decide. */
export interface DraftMarkerResult extends Omit<MarkerResult, 'flag'> {
  flag: Flag | 'undecided';
}
