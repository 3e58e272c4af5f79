import type { Cause } from '@rowan/core/lab/intake';
import type { LabOrder } from '../readers/message';
import type { Answers } from './answers';
import type { KitMessage } from './by-kit';
import { cause, distinctCauses, markerCause } from './causes';
import { type CodeMap, type Finding, interpret, isProse } from './interpret';
import { isCalledOff, readOrderRejections, unexplainedRejections } from './order-rejections';
import { orderStanding } from './standing';
import { applyStatements, type Statement, statementsOf } from './statements';

export interface Lab {
  id: string;
  codeMap: CodeMap;
}

export interface KitState {
  ordered: readonly string[];
  isCancelled: boolean;
  /** Its answers have been complete before, so any change is a correction. */
  isAnswered: boolean;
  answers: Answers;
}

export interface Verdict {
  status: 'applied' | 'waiting' | 'held';
  causes: Cause[];
  findings: Finding[];
  /** The kit's answers after this message. A held message leaves them as they were. */
  answers: Answers;
}

function findingsOf(message: KitMessage, lab: Lab, kit: KitState | null): Finding[] {
  const setting = { format: message.format, codeMap: lab.codeMap, ordered: kit?.ordered ?? null };
  const findings = message.orders.flatMap((order) =>
    order.observations.map((observation) => interpret(observation, order, setting)),
  );
  // Some systems send a comment on a result as a second observation with the same code.
  const measured = new Set(
    findings.flatMap((each) => (isProse(each.observation) ? [] : (each.markerCode ?? []))),
  );
  return findings.map((finding) =>
    isProse(finding.observation) && measured.has(finding.markerCode ?? '')
      ? { ...finding, use: 'note_for_gp', outcome: null, cause: null }
      : finding,
  );
}

function identityCauses(message: KitMessage, kit: KitState | null): Cause[] {
  const patients = new Set(message.orders.flatMap((order) => order.patients));
  if (!kit) return [cause('unknown_kit')];
  if (message.namesSeveralKits) return [cause('several_kits')];
  if (patients.size > 1) return [cause('several_patients')];
  return kit.isCancelled ? [cause('cancelled_kit')] : [];
}

function saysNothing(order: LabOrder, kit: KitState | null): boolean {
  const isUnderWay = orderStanding(order.status) === 'preliminary';
  const isAddendum = kit?.isAnswered && order.note !== '';
  return order.observations.length === 0 && !isUnderWay && !isAddendum && !isCalledOff(order);
}

function waitingCauses(kit: KitState, answers: Answers, statements: Statement[]): Cause[] {
  if (kit.isAnswered) return [];
  const missing = kit.ordered.filter(
    (code) => (answers[code]?.standing ?? 'withdrawn') === 'withdrawn',
  );
  if (missing.length > 0) return missing.map((code) => markerCause('missing_marker', code));
  const isFinal = statements.length > 0 && statements.every(({ standing }) => standing !== 'early');
  return isFinal ? [] : [cause('preliminary_report')];
}

/** Decides what a message does to its kit. Intake, a second run and the check all ask here. */
export function judge(message: KitMessage, lab: Lab, kit: KitState | null): Verdict {
  const before = kit?.answers ?? {};
  const findings = findingsOf(message, lab, kit);
  const rejections = kit ? readOrderRejections(message.orders, findings, lab.codeMap, kit) : [];
  const statements = [...statementsOf(findings), ...rejections.filter((each) => 'outcome' in each)];
  const { messageId, receivedAt } = message;
  const sender = { labId: lab.id, messageId, receivedAt };
  const applied = applyStatements(statements, sender, before);

  const holds = distinctCauses([
    ...identityCauses(message, kit),
    ...message.damage.map((damage) => cause('damaged_message', damage)),
    ...(message.orders.every((order) => saysNothing(order, kit)) ? [cause('no_results')] : []),
    ...findings.flatMap((finding) => finding.cause ?? []),
    ...rejections.filter((each) => 'kind' in each),
    ...unexplainedRejections(message.orders, statements),
    ...applied.causes,
  ]);
  if (!kit || holds.length > 0) return { status: 'held', causes: holds, findings, answers: before };

  const causes = waitingCauses(kit, applied.answers, statements);
  return {
    status: causes.length > 0 ? 'waiting' : 'applied',
    causes,
    findings,
    answers: applied.answers,
  };
}
