import type { MarkerCode } from '@rowan/core/markers/marker';
import type { Sex } from '@rowan/core/profile/profile';
import Big from 'big.js';

export interface Person {
  sex: Sex;
  age: number;
  isPregnant: boolean;
}

interface Formula {
  words: string;
  /** Takes the marker's `inputs` in catalogue order. `null` where the formula does not hold. */
  work: (person: Person, ...inputs: number[]) => Big | number | null;
}

const CREATININE_UMOL_PER_MG_DL = 88.4;
const CKD_EPI = {
  female: { knee: 0.7, slopeBelowKnee: -0.329, factor: 1.018 },
  male: { knee: 0.9, slopeBelowKnee: -0.411, factor: 1 },
};

function filtrationRate({ sex, age, isPregnant }: Person, creatinine: number): number | null {
  if (isPregnant) return null;
  const { knee, slopeBelowKnee, factor } = CKD_EPI[sex];
  const relative = creatinine / CREATININE_UMOL_PER_MG_DL / knee;
  const slope = relative < 1 ? slopeBelowKnee : -1.209;
  return 141 * relative ** slope * 0.993 ** age * factor;
}

const ALBUMIN_BINDING_L_PER_MOL = 36_000;
const ALBUMIN_G_PER_MOL = 69_000;

/** SHBG's binding constant, 10⁹ L/mol, cancels because the hormones are in nmol/L. */
function freeTestosterone(_: Person, testosterone: number, shbg: number, albumin: number): number {
  const looselyBound = 1 + (ALBUMIN_BINDING_L_PER_MOL * albumin) / ALBUMIN_G_PER_MOL;
  const linear = looselyBound + shbg - testosterone;
  return (Math.sqrt(linear ** 2 + 4 * looselyBound * testosterone) - linear) / (2 * looselyBound);
}

function percentage(_: Person, part: number, whole: number): Big | null {
  return whole === 0 ? null : new Big(part).times(100).div(whole);
}

export const FORMULAS: Partial<Record<MarkerCode, Formula>> = {
  ldl: {
    words: 'Friedewald: total − HDL − triglycerides ÷ 2.2. Not when triglycerides are over 4.5.',
    work: (_, total, hdl, triglycerides) =>
      triglycerides > 4.5 ? null : new Big(total).minus(hdl).minus(new Big(triglycerides).div(2.2)),
  },
  non_hdl: { words: 'Total − HDL.', work: (_, total, hdl) => new Big(total).minus(hdl) },
  chol_hdl_ratio: {
    words: 'Total ÷ HDL. Not when HDL is zero, or is as large as the total.',
    work: (_, total, hdl) => (hdl === 0 || hdl >= total ? null : new Big(total).div(hdl)),
  },
  globulin: {
    words: 'Total protein − albumin.',
    work: (_, protein, albumin) => new Big(protein).minus(albumin),
  },
  fai: { words: '100 × testosterone ÷ SHBG.', work: percentage },
  free_testosterone: { words: 'Vermeulen, with measured albumin.', work: freeTestosterone },
  transferrin_saturation: { words: '100 × iron ÷ TIBC.', work: percentage },
  egfr: { words: 'CKD-EPI 2009 with no ethnicity factor. Not in pregnancy.', work: filtrationRate },
};
