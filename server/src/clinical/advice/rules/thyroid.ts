import { all, any, high, low, not, reported, value, type Condition } from '../conditions';
import type { Rule } from '../rule';
import { fastThyroid } from '../terms';

const hadBiotin: Condition = {
  words: 'had biotin in the last 48 hours',
  holds: ({ answers }) => answers.biotin === true,
};

export const THYROID_RULES: Rule[] = [
  {
    id: 'R29',
    when: any(all(high('tsh'), low('ft4')), value('tsh', '>=', 10)),
    about: ['tsh'],
    says: 'Your results suggest that your thyroid may be underactive. That is common and treatable, and a GP can confirm it.',
    gp: 'soon',
    source: 'NICE-NG145',
    status: 'checked',
  },
  {
    id: 'R30',
    when: all(high('tsh'), value('tsh', '<', 10), not(low('ft4'))),
    about: ['tsh'],
    says: 'Your TSH is slightly raised. It often returns to normal without any treatment.',
    followUp: 'Check it again in 3 months, together with free T4.',
    gp: 'routine',
    source: 'NICE-NG145',
    status: 'checked',
  },
  {
    id: 'R31',
    when: fastThyroid,
    about: ['tsh'],
    says: 'Your results suggest that your thyroid may be overactive, which a GP needs to confirm.',
    warning: 'If your heart is racing or you have a fever, call NHS 111 straight away.',
    gp: 'soon',
    source: 'NICE-NG145',
    status: 'checked',
  },
  {
    id: 'R32',
    when: all(low('tsh'), not(any(high('ft4'), high('ft3'), low('ft4')))),
    about: ['tsh'],
    says: 'Your TSH is below its range. A GP will want to measure it again, along with free T4 and free T3.',
    gp: 'routine',
    source: 'NICE-NG145',
    status: 'checked',
  },
  {
    id: 'R33',
    when: any(all(low('ft4'), not(high('tsh'))), all(high('ft4'), not(low('tsh')))),
    about: ['ft4'],
    says: 'Your free T4 is outside its range, and we have no TSH result that accounts for it. A GP can consider illness, medicines and the gland that controls the thyroid.',
    gp: 'routine',
    source: 'NICE-NG145',
    status: 'checked',
  },
  {
    id: 'R34',
    when: any(high('tpo_ab'), high('tg_ab')),
    about: ['tpo_ab', 'tg_ab'],
    says: 'You carry thyroid antibodies, which raise the chance of a thyroid problem in future. There is no need to measure them again.',
    followUp: 'A TSH test once a year will keep watch.',
    gp: 'none',
    source: 'NICE-NG145',
    status: 'checked',
  },
  {
    id: 'R35',
    when: all(hadBiotin, any(reported('tsh'), reported('ft4'), reported('ft3'))),
    about: ['tsh', 'ft4', 'ft3'],
    says: 'You had biotin shortly before this test, and it can make thyroid results misleading. Tell anyone who reads or repeats them.',
    gp: 'none',
    source: 'NICE-NG145',
    status: 'checked',
  },
];
