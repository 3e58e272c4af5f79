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

type Sender = Pick<Claim, 'labId' | 'messageId' | 'receivedAt'>;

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

function toClaim({ outcome, standing, order }: Statement, sender: Sender): Claim {
  return { ...sender, outcome, standing, reportStatus: order.status, issuedAt: order.issuedAt };
}

export function applyStatements(
  statements: Statement[],
  sender: Sender,
  before: Answers,
): { answers: Answers; causes: Cause[] } {
  const answers = { ...before };
  const causes: Cause[] = [];
  for (const markerCode of new Set(statements.map((each) => each.markerCode))) {
    const agreed = agreedStatement(statements.filter((each) => each.markerCode === markerCode));
    const settled = agreed
      ? settle(toClaim(agreed, sender), before[markerCode])
      : 'conflicting_values';
    if (typeof settled === 'string') causes.push(markerCause(settled, markerCode));
    else answers[markerCode] = settled;
  }
  return { answers, causes };
}
