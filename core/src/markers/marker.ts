import type { Pence } from '../money';
import type { Sex } from '../profile/profile';

export type MarkerCode =
  | 'alt'
  | 'alp'
  | 'ggt'
  | 'bilirubin'
  | 'albumin'
  | 'total_protein'
  | 'globulin'
  | 'hba1c'
  | 'vitamin_d'
  | 'active_b12'
  | 'total_b12'
  | 'folate'
  | 'total_cholesterol'
  | 'ldl'
  | 'hdl'
  | 'non_hdl'
  | 'triglycerides'
  | 'chol_hdl_ratio'
  | 'apob'
  | 'apoa1'
  | 'lpa'
  | 'tsh'
  | 'ft4'
  | 'ft3'
  | 'tpo_ab'
  | 'tg_ab'
  | 'testosterone'
  | 'shbg'
  | 'fai'
  | 'free_testosterone'
  | 'ferritin'
  | 'iron'
  | 'tibc'
  | 'transferrin_saturation'
  | 'creatinine'
  | 'egfr'
  | 'urea'
  | 'urate'
  | 'hs_crp';

export type PanelCode =
  | 'liver'
  | 'diabetes'
  | 'vitamins'
  | 'cholesterol'
  | 'thyroid'
  | 'hormones'
  | 'iron'
  | 'kidney'
  | 'inflammation';

export type PreparationCode =
  | 'fast'
  | 'morning'
  | 'no_biotin'
  | 'no_hard_exercise'
  | 'no_meat'
  | 'when_well'
  | 'before_thyroid_dose'
  | 'before_iron_dose'
  | 'no_hormone_gel';

export type TubeKind = 'edta' | 'serum';

/** A `null` limit is open: nothing is flagged on that side. */
export interface Range {
  refLow: number | null;
  refHigh: number | null;
}

/** A named stretch of values, listed lowest first. It adds to the flag and never alters it. */
export interface Band {
  code: string;
  wording: string;
  /** Inclusive. The last band is open. */
  upTo: number | null;
  sex?: Sex;
}

/** How far a result must move before the body's and the lab's own variation cannot explain it. */
export interface ReferenceChange {
  risePct: number;
  fallPct: number;
  /** Set when the figures come from studies of one sex. */
  sex?: Sex;
}

export interface MarkerFacts {
  code: MarkerCode;
  /** As a lab or a doctor would write it. */
  name: string;
  /** As a customer would say it. */
  shortName: string;
  description: string;
  explanation: string;
  meaning: Record<'low' | 'normal' | 'high', string>;
  unit: string;
  decimals: number;
  range: Range | Record<Sex, Range>;
  bands: Band[];
  pricePence: Pence;
  tube: TubeKind;
  preparation: PreparationCode[];
  /** What a calculated marker is worked out from. Empty for one that the lab measures. */
  inputs: MarkerCode[];
  referenceChange: ReferenceChange;
  /** A hint that never blocks an order. `null` means that one test is usually enough. */
  minRetestDays: number | null;
}

/** When `sexSpecific`, `refLow` and `refHigh` are null: ask `rangeFor`. */
export interface Marker extends MarkerFacts, Range {
  panel: PanelCode;
  sexSpecific: boolean;
  priceGbp: number;
}

export interface Panel {
  code: PanelCode;
  name: string;
  markers: Marker[];
}

export const NO_LOWER_LIMIT =
  'This marker has no lower limit, and a low figure rarely needs any action.';
export const NO_UPPER_LIMIT =
  'This marker has no upper limit, and a high figure rarely needs any action.';
