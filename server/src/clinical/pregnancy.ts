import type { PreTestAnswers } from '@rowan/core/kits/answers';
import type { Sex } from '@rowan/core/profile/profile';

export function isPregnant(sex: Sex, answers: PreTestAnswers): boolean {
  return sex === 'female' && answers.pregnant === true;
}
