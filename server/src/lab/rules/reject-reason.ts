import type { RejectReason } from '@rowan/core/results/marker-result';

/** What labs write, with the codes of HL7 tables 0490 and 0493 in capitals. The first match wins. */
const WORDINGS: [RejectReason, RegExp, RegExp?][] = [
  ['mislabelled', /(mis|un)-?label|label(l?ing)? error|identification|name error/i, /\bR[IMN]\b/],
  ['haemolysed', /ha?emoly/i, /\b(RH|HEM)\b/],
  ['insufficient', /insuff|not sufficient|not enough|under-?filled|\bqns\b/i, /\bQS\b/],
  ['clotted', /\bclot/i, /\bRC\b/],
  ['expired_tube', /expired.tube|tube.(expired|out.of.date)/i],
  ['too_old', /too.old|\baged\b|over 72|delayed|\bexpired\b/i, /\bEX\b/],
  ['lipaemic', /\blipa?emi/i],
  ['contaminated', /contaminat/i],
  ['leaked', /\bleak|broken/i, /\bRB\b/],
  ['withdrawn', /^withdrawn/i],
  ['unsuitable', /not.(be.)?(tested|performed)|unsuitable|unsatisfactory|rejected/i],
];

const DENIAL =
  /\b(no|not|non|without)[ -]((visibl[ey]|significant(ly)?|(signs?|evidence) of) )?(ha?emoly|clot|lipa?emi|contaminat|leak)\w*/gi;

function reasonIn(text: string): RejectReason | undefined {
  const claims = text.replace(DENIAL, '');
  return WORDINGS.find(([, words, codes]) => words.test(claims) || codes?.test(claims))?.[0];
}

/** Takes the nearest text first. A named fault anywhere is better than a bare "not tested". */
export function findRejectReason(texts: (string | null)[]): RejectReason | null {
  const reasons = texts.flatMap((text) => reasonIn(text ?? '') ?? []);
  return reasons.find((reason) => reason !== 'unsuitable') ?? reasons[0] ?? null;
}
