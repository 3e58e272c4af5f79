import { NO_UPPER_LIMIT, type MarkerFacts } from '../marker';

export const VITAMINS: MarkerFacts[] = [
  {
    code: 'vitamin_d',
    name: 'Vitamin D (25-OH)',
    shortName: 'Vitamin D',
    description: 'Keeps bones and muscles healthy, and dips in winter.',
    explanation:
      'Your skin makes vitamin D in summer sunlight, and a little comes from food. You need it to absorb calcium.',
    meaning: {
      low: 'Low levels are common in the UK, above all in winter, and can leave you tired or achy. Oily fish, eggs and fortified foods provide some.',
      normal:
        'You have enough for your bones and muscles. Expect it to be lower in late winter than in late summer.',
      high: 'Sunlight and food rarely take it this high, and too much can raise your calcium. Talk to a pharmacist or GP.',
    },
    unit: 'nmol/L',
    decimals: 0,
    range: { refLow: 50, refHigh: 175 },
    bands: [
      { code: 'deficient', wording: 'Very low', upTo: 24 },
      { code: 'insufficient', wording: 'Lower than ideal', upTo: 49 },
      { code: 'sufficient', wording: 'Enough', upTo: 175 },
      { code: 'high', wording: 'More than you need', upTo: null },
    ],
    pricePence: 2900,
    tube: 'serum',
    preparation: ['no_biotin'],
    inputs: [],
    referenceChange: { risePct: 31.8, fallPct: -24.1 },
    minRetestDays: 90,
  },
  {
    code: 'active_b12',
    name: 'Active B12',
    shortName: 'Active B12',
    description: 'The part of your vitamin B12 that cells can use.',
    explanation:
      'Nerves and red blood cells depend on vitamin B12. This test counts only the share that is ready for your cells to take up.',
    meaning: {
      low: 'Too little B12 can cause tiredness, tingling or poor memory. Diet, some medicines or poor absorption may be behind it, and a GP can check.',
      normal:
        'Your level is in range. Up to 70 is still a grey area, so tell a GP about any tingling or lasting tiredness.',
      high: NO_UPPER_LIMIT,
    },
    unit: 'pmol/L',
    decimals: 1,
    range: { refLow: 37.5, refHigh: null },
    bands: [
      { code: 'deficient', wording: 'Very low', upTo: 24.9 },
      { code: 'indeterminate', wording: 'Borderline', upTo: 70 },
      { code: 'deficiency_unlikely', wording: 'Enough', upTo: null },
    ],
    pricePence: 1400,
    tube: 'serum',
    preparation: ['no_biotin'],
    inputs: [],
    referenceChange: { risePct: 48.5, fallPct: -32.7 },
    minRetestDays: 90,
  },
  {
    code: 'total_b12',
    name: 'Total B12',
    shortName: 'Total B12',
    description: 'All the vitamin B12 in your blood.',
    explanation:
      'This counts all your B12, whether or not cells can use it. It is a different test from active B12, so the two numbers cannot be compared.',
    meaning: {
      low: 'You may be short of B12, which nerves and red blood cells need. A GP can check whether you are absorbing it well.',
      normal:
        'Your level is in range. Up to 350 is still a grey area, so tell a GP about any tingling or lasting tiredness.',
      high: 'This usually follows B12 injections or products with added B12. If neither applies to you, mention it to a GP.',
    },
    unit: 'ng/L',
    decimals: 0,
    range: { refLow: 197, refHigh: 771 },
    bands: [
      { code: 'deficient', wording: 'Very low', upTo: 179 },
      { code: 'indeterminate', wording: 'Borderline', upTo: 350 },
      { code: 'deficiency_unlikely', wording: 'Enough', upTo: null },
    ],
    pricePence: 800,
    tube: 'serum',
    preparation: ['no_biotin'],
    inputs: [],
    referenceChange: { risePct: 29.6, fallPct: -22.9 },
    minRetestDays: 90,
  },
  {
    code: 'folate',
    name: 'Folate (serum)',
    shortName: 'Folate',
    description: 'A B vitamin that you need to make new cells.',
    explanation:
      'Folate helps to build red blood cells. The body stores little, so your level follows what you have eaten lately.',
    meaning: {
      low: 'Diet is the usual reason, and leafy greens, beans and lentils are rich in it. It is best read together with B12.',
      normal:
        'Your level is in range. Up to 4.5 is still on the low side, and greens and pulses help to keep it up.',
      high: NO_UPPER_LIMIT,
    },
    unit: 'µg/L',
    decimals: 1,
    range: { refLow: 3.9, refHigh: null },
    bands: [
      { code: 'deficient', wording: 'Very low', upTo: 2.9 },
      { code: 'indeterminate', wording: 'Borderline', upTo: 4.5 },
      { code: 'sufficient', wording: 'Enough', upTo: null },
    ],
    pricePence: 900,
    tube: 'serum',
    preparation: ['fast', 'no_biotin'],
    inputs: [],
    referenceChange: { risePct: 98.2, fallPct: -49.5 },
    minRetestDays: 90,
  },
];
