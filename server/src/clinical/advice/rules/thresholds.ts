import type { Rule } from '../rule';
import { pastSameDayThreshold, pastSoonThreshold } from '../terms';

/** These give one item for each marker, so that no urgent value goes unmentioned. */
export const THRESHOLD_RULES: Rule[] = [
  {
    id: 'T01',
    when: pastSameDayThreshold,
    about: pastSameDayThreshold,
    says: 'Your {markers} result is at a level that needs prompt medical attention, even if you feel well.',
    warning: 'If you feel very unwell, call 999.',
    gp: 'same_day',
    source: 'NHS-111',
    status: 'unchecked product choice',
  },
  {
    id: 'T02',
    when: pastSoonThreshold,
    about: pastSoonThreshold,
    says: 'Your {markers} result is far enough from the usual level that a doctor should look into it.',
    gp: 'soon',
    source: 'NHS-BLOOD-TESTS',
    status: 'unchecked product choice',
  },
];
