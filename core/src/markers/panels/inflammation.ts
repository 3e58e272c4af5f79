import { NO_LOWER_LIMIT, type MarkerFacts } from '../marker';

export const INFLAMMATION: MarkerFacts[] = [
  {
    code: 'hs_crp',
    name: 'High-sensitivity CRP',
    shortName: 'CRP',
    description: 'A sensitive measure of inflammation.',
    explanation:
      'Your liver releases CRP when there is inflammation anywhere in the body. A slight rise that lasts is linked with heart risk.',
    meaning: {
      low: NO_LOWER_LIMIT,
      normal: 'This result shows little or no inflammation.',
      high: 'A cold, an injury or hard exercise can raise it for a while. Repeat it once you have been well for two weeks, and see a GP if you feel ill.',
    },
    unit: 'mg/L',
    decimals: 1,
    range: { refLow: null, refHigh: 3 },
    bands: [
      { code: 'low_risk', wording: 'Little inflammation', upTo: 0.9 },
      { code: 'average_risk', wording: 'Average', upTo: 3 },
      { code: 'higher_risk', wording: 'Mild inflammation', upTo: 10 },
      { code: 'likely_acute', wording: 'Likely infection or injury', upTo: null },
    ],
    pricePence: 2500,
    tube: 'serum',
    preparation: ['when_well', 'no_hard_exercise'],
    inputs: [],
    referenceChange: { risePct: 123.8, fallPct: -55.3 },
    minRetestDays: 14,
  },
];
