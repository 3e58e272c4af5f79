import { all, value } from '../conditions';
import type { Rule } from '../rule';

export const INFLAMMATION_RULES: Rule[] = [
  {
    id: 'R50',
    when: all(value('hs_crp', '>', 3), value('hs_crp', '<=', 10)),
    about: ['hs_crp'],
    says: 'Your CRP shows a little inflammation. Even a cold can cause that, so one reading means little.',
    followUp: 'Leave at least 2 weeks, then check it again.',
    gp: 'none',
    actions: ['walk', 'five_a_day'],
    source: 'CRP-BANDS',
    status: 'checked',
  },
  {
    id: 'R51',
    when: value('hs_crp', '>', 10),
    about: ['hs_crp'],
    says: 'A CRP this high most often comes from an infection or an injury, and says little about your heart.',
    followUp: 'Check it again when you are well.',
    warning: 'If you feel ill now, call your surgery or NHS 111 straight away.',
    gp: 'routine',
    source: 'CRP-BANDS',
    status: 'checked',
  },
];
