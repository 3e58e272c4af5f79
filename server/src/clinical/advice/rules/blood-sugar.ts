import { all, any, low, reported, value } from '../conditions';
import type { Rule } from '../rule';
import { pregnant } from '../terms';

export const BLOOD_SUGAR_RULES: Rule[] = [
  {
    id: 'R08',
    when: all(value('hba1c', '>=', 42), value('hba1c', '<=', 47)),
    about: ['hba1c'],
    says: 'Your HbA1c points to a higher chance of type 2 diabetes. Many people bring it back down, and a GP can refer you to a free NHS prevention programme.',
    followUp: 'Check it again within a year.',
    gp: 'routine',
    actions: ['walk', 'wholegrain', 'no_sugary_drinks', 'portions', 'weigh_in'],
    source: 'NICE-PH38',
    status: 'checked',
  },
  {
    id: 'R09',
    when: value('hba1c', '>=', 48),
    about: ['hba1c'],
    says: 'Your HbA1c is in the diabetes range. One result is not a diagnosis, so a GP needs to confirm it.',
    warning:
      'If you are very thirsty, being sick or getting thinner without trying, call NHS 111 straight away.',
    gp: 'soon',
    actions: ['walk', 'no_sugary_drinks'],
    source: 'NICE-PH38',
    status: 'checked',
  },
  {
    id: 'R10',
    when: all(
      reported('hba1c'),
      any(low('ferritin'), value('egfr', '<', 30), pregnant, value('hba1c', '<', 20)),
    ),
    about: ['hba1c'],
    says: 'Your HbA1c may be a poor guide to your blood sugar. Low iron, kidney trouble, pregnancy and some blood conditions all distort it, so a GP may use another test.',
    gp: 'routine',
    source: 'WHO-HBA1C',
    status: 'unchecked',
  },
];
