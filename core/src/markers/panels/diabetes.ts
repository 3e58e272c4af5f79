import type { MarkerFacts } from '../marker';

export const DIABETES: MarkerFacts[] = [
  {
    code: 'hba1c',
    name: 'HbA1c',
    shortName: 'HbA1c',
    description: 'Your average blood sugar, a guide to type 2 diabetes risk.',
    explanation:
      'Sugar sticks to red blood cells as they circulate. HbA1c measures how much, which reflects your blood sugar over the last two to three months.',
    meaning: {
      low: 'A very low HbA1c can reflect how long red blood cells last rather than your blood sugar, so a GP should look at it.',
      normal:
        'Your average blood sugar is below the level linked with a raised risk of type 2 diabetes.',
      high: 'From 42 to 47 points to a raised risk of type 2 diabetes, which can come down. From 48 is the diabetes range, which a GP needs to confirm.',
    },
    unit: 'mmol/mol',
    decimals: 0,
    range: { refLow: null, refHigh: 41 },
    bands: [
      { code: 'normal', wording: 'Healthy range', upTo: 41 },
      { code: 'high_risk', wording: 'Raised risk of diabetes', upTo: 47 },
      { code: 'diabetes_range', wording: 'In the diabetes range', upTo: null },
    ],
    pricePence: 2900,
    tube: 'edta',
    preparation: [],
    inputs: [],
    referenceChange: { risePct: 8.6, fallPct: -7.9 },
    minRetestDays: 90,
  },
];
