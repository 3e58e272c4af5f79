import type { LabMessageStatus, Receipt } from '@rowan/core/lab/intake';
import { distinctCauses } from './rules/causes';

type Result = Pick<Receipt, 'status' | 'causes'>;

const WORST_FIRST: LabMessageStatus[] = ['held', 'dismissed', 'waiting'];

/** A message about several kits is answered with the worst that befell any of them. */
export function worstOf(results: Result[]): Result {
  const status = WORST_FIRST.find((worst) => results.some((each) => each.status === worst));
  return {
    status: status ?? 'applied',
    causes: distinctCauses(results.flatMap(({ causes }) => causes)),
  };
}
