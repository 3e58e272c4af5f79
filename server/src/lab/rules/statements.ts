import { isDeepStrictEqual } from 'node:util';
import type { Cause, Outcome } from '@rowan/core/lab/intake';
import type { LabOrder } from '../readers/message';
import { type Answers, type Claim, settle } from './answers';
import { markerCause } from './causes';
import type { Finding } from './interpret';
import type { Standing } from './standing';

/** One place where a message gives a marker's value, rejects it or withdraws it. */
export interface Statement {
  markerCode: string;
  outcome: Outcome;
  standing: Standing;
  order: LabOrder;
}

export function statementsOf(findings: Finding[]): Statement[] {
  return findings.flatMap(({ use, markerCode, outcome, standing, order }) =>
    (use === 'result' || use === 'withdrawal') && markerCode && outcome && standing
      ? [{ markerCode, outcome, standing, order }]
      : [],
  );
}

/** Repeats must agree, but a correction outranks the value that it is sent beside. */
function agreedStatement(statements: Statement[]): Statement | undefined {
  const corrections = statements.filter(({ standing }) => standing === 'corrected');
  const [first, ...repeats] = corrections.length > 0 ? corrections : statements;
  return repeats.every(({ outcome }) => isDeepStrictEqual(outcome, first?.outcome))
    ? first
    : undefined;
}

export function applyStatements(
  statements: Statement[],
  sender: Pick<Claim, 'labId' | 'messageId'>,
  before: Answers,
): { answers: Answers; causes: Cause[] } {
  const answers = { ...before };
  const causes: Cause[] = [];
  for (const markerCode of new Set(statements.map((each) => each.markerCode))) {
    const agreed = agreedStatement(statements.filter((each) => each.markerCode === markerCode));
    const settled = agreed
      ? settle(
          {
            ...sender,
            outcome: agreed.outcome,
            standing: agreed.standing,
            issuedAt: agreed.order.issuedAt,
          },
          before[markerCode],
        )
      : 'conflicting_values';
    if (typeof settled === 'string') causes.push(markerCause(settled, markerCode));
    else answers[markerCode] = settled;
  }
  return { answers, causes };
}
