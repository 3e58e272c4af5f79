import { all, any, high, not, value } from '../conditions';
import type { Rule } from '../rule';
import { raisedCreatinineAlone, urgentCreatinineAlone } from '../terms';

export const KIDNEY_RULES: Rule[] = [
  {
    id: 'R47',
    when: value('egfr', '<', 60),
    about: ['egfr'],
    says: 'Your kidneys seem to be filtering more slowly than expected. One result cannot show a lasting problem, so if this is new a GP needs to repeat it.',
    warning: 'Check with a pharmacist or GP before you buy ibuprofen or a similar painkiller.',
    gp: 'soon',
    actions: ['less_salt'],
    source: 'NICE-NG203',
    status: 'unchecked',
  },
  {
    id: 'R48',
    when: all(
      any(high('creatinine'), high('urea')),
      not(value('egfr', '<', 60)),
      not(raisedCreatinineAlone),
    ),
    about: ['creatinine', 'urea'],
    says: 'Your creatinine or urea is raised. Being short of fluid, eating meat, using creatine and training hard can each do this.',
    followUp: 'Check it again after a few restful days.',
    gp: 'none',
    actions: ['fluids'],
    source: 'NICE-NG203',
    status: 'unchecked',
  },
  {
    id: 'R49',
    when: high('urate'),
    about: ['urate'],
    says: 'Your uric acid is raised, which increases the chance of gout.',
    warning: 'If a joint becomes hot and swollen, call NHS 111 straight away.',
    gp: 'none',
    actions: ['fluids', 'no_sugary_drinks', 'drink_free', 'portions'],
    source: 'NICE-NG219',
    status: 'checked',
  },
  {
    id: 'R62',
    when: all(raisedCreatinineAlone, not(urgentCreatinineAlone)),
    about: ['creatinine'],
    says: 'Your creatinine is raised and we could not work out your eGFR, so a doctor needs to check how well your kidneys are filtering.',
    gp: 'soon',
    source: 'NICE-NG203',
    status: 'unchecked product choice',
  },
  {
    id: 'R63',
    when: urgentCreatinineAlone,
    about: ['creatinine'],
    says: 'Your creatinine is well above its range and we could not work out your eGFR. Your kidneys need to be checked without delay.',
    warning: 'If you feel very unwell, call 999.',
    gp: 'same_day',
    source: 'NHS-111',
    status: 'unchecked product choice',
  },
];
