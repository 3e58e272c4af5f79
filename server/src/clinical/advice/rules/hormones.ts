import { MORNING } from '@rowan/core/markers/preparation';
import { all, any, figure, high, low, not, value } from '../conditions';
import type { Rule } from '../rule';
import { fasted, female, male } from '../terms';

export const HORMONES_RULES: Rule[] = [
  {
    id: 'R36',
    when: all(male, value('testosterone', '<', 8)),
    about: ['testosterone'],
    says: 'Your testosterone is below its range. To be sure, a GP will repeat it on blood from a vein, in the morning and before you eat.',
    gp: 'soon',
    actions: ['sleep'],
    source: 'SFE-ACB',
    status: 'checked',
  },
  {
    id: 'R37',
    when: all(
      male,
      value('testosterone', '>=', 8),
      any(value('testosterone', '<=', 12), low('free_testosterone')),
    ),
    about: ['testosterone', 'free_testosterone'],
    says: 'Your testosterone, or the part of it that is free to act, is borderline.',
    followUp: 'Check it again in 4 weeks.',
    warning: 'Tell a GP if you have a low sex drive, erection problems or lasting tiredness.',
    gp: 'none',
    actions: ['sleep', 'strength', 'portions'],
    source: 'BSSM',
    status: 'unchecked',
  },
  {
    id: 'R38',
    when: all(
      male,
      value('testosterone', '<=', 12),
      any(figure('hour', '<', MORNING.from), figure('hour', '>=', MORNING.before), not(fasted)),
    ),
    about: ['testosterone'],
    says: 'Testosterone reads lower after food and outside the morning, which may have affected this sample. Collect your next one between 7am and 11am, before you eat.',
    gp: 'none',
    source: 'BSSM',
    status: 'checked',
  },
  {
    id: 'R39',
    when: all(male, high('testosterone')),
    about: ['testosterone'],
    says: 'Your testosterone is above its range. Any hormone product can do this, as can a speck of gel on the fingertip, so it should be checked on blood from a vein.',
    gp: 'routine',
    source: 'BSSM',
    status: 'checked',
  },
  {
    id: 'R40',
    when: all(female, any(high('testosterone'), high('fai'))),
    about: ['testosterone', 'fai'],
    says: 'Your testosterone, or the share of it that is active, is raised. A GP will want to hear about any irregular periods, acne or unwanted hair.',
    gp: 'routine',
    source: 'LAB-GLOS',
    status: 'checked',
  },
];
