import { all, any, figure, high, low, normal, value } from '../conditions';
import type { Rule } from '../rule';
import { overAlcoholGuide } from '../terms';

const enzymeRaised = any(high('alt'), high('ggt'));

export const LIVER_RULES: Rule[] = [
  {
    id: 'R01',
    when: enzymeRaised,
    about: ['alt', 'ggt'],
    says: 'At least one of your liver enzymes is above its range. The usual causes are alcohol, fat in the liver, medicines or a hard workout, and a GP can narrow it down.',
    gp: 'routine',
    actions: ['walk', 'portions', 'drink_free'],
    source: 'BSG-LIVER',
    status: 'checked',
  },
  {
    id: 'R02',
    when: all(enzymeRaised, overAlcoholGuide),
    about: ['ggt', 'alt'],
    says: 'The {units} units of alcohol that you have each week could be adding to this liver result.',
    gp: 'routine',
    actions: ['drink_diary', 'drink_free', 'units_14'],
    source: 'BSG-LIVER',
    status: 'checked',
  },
  {
    id: 'R03',
    when: all(high('alt'), any(figure('bmi', '>=', 25), value('hba1c', '>=', 42))),
    about: ['alt'],
    says: 'A raised ALT alongside a higher BMI or blood sugar is sometimes a sign of fat in the liver. A GP can arrange a fuller liver check.',
    gp: 'routine',
    actions: ['walk', 'portions', 'weigh_in'],
    source: 'NICE-NG49',
    status: 'unchecked',
  },
  {
    id: 'R04',
    when: high('alp'),
    about: ['alp'],
    says: 'Your ALP is raised, and it could be coming from your liver or your bones. A GP can use GGT and vitamin D to work out which.',
    gp: 'routine',
    source: 'BSG-LIVER',
    status: 'checked',
  },
  {
    id: 'R05',
    when: all(high('bilirubin'), value('bilirubin', '<=', 50), normal('alt'), normal('alp')),
    about: ['bilirubin'],
    says: 'Your bilirubin is a little raised while ALT and ALP are in range. That is often a harmless trait that runs in families, which a GP can confirm.',
    gp: 'routine',
    source: 'BSG-LIVER',
    status: 'unchecked',
  },
  {
    id: 'R06',
    when: all(high('bilirubin'), any(high('alt'), high('alp'), low('albumin'))),
    about: ['bilirubin'],
    says: 'Your bilirubin and at least one other liver result are both outside their ranges, and they need looking at together.',
    warning: 'If your skin or eyes turn yellow, call NHS 111 straight away.',
    gp: 'soon',
    source: 'BSG-LIVER',
    status: 'checked',
  },
  {
    id: 'R07',
    when: any(low('albumin'), high('globulin'), low('globulin')),
    about: ['globulin', 'albumin'],
    says: 'One of your blood proteins is outside its range. There are many possible reasons, and a GP may want to test it again.',
    gp: 'routine',
    source: 'BSG-LIVER',
    status: 'unchecked',
  },
];
