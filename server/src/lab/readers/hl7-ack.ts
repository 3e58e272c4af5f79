import { randomBytes } from 'node:crypto';
import { inLondon } from '@rowan/core/calendar';
import { format } from 'date-fns/format';
import { Message } from 'node-hl7-client';
import type { Hl7Segment } from './hl7-segment';

export interface Acknowledgement {
  /** Accepted, stored but in error, or refused. */
  code: 'AA' | 'AE' | 'AR';
  reasons: string[];
}

const START = 'MSH|^~\\&';
const APPLICATION_ERROR = '207^Application internal error^HL70357';
const encoding = new Message({ text: START });

/** The sender's words must never become a delimiter or start a segment. */
function asText(text: string | null): string {
  return encoding.escape((text ?? '').replace(/\p{Cc}/gu, ' '));
}

/** `header` is the MSH segment being answered, if one could be read. */
export function acknowledge(
  header: Hl7Segment | null,
  { code, reasons }: Acknowledgement,
  now: Date,
): string {
  const echo = (field: number): string => header?.components(field)[0]?.map(asText).join('^') ?? '';
  const from = [echo(5) || 'ROWAN', echo(6)];
  const to = [echo(3), echo(4)];
  const sentAt = format(inLondon(now), 'yyyyMMddHHmmssxx');
  const ownId = randomBytes(10).toString('hex');
  const segments = [
    [START, ...from, ...to, sentAt, '', 'ACK^R01^ACK', ownId, echo(11) || 'P', echo(12) || '2.5.1'],
    ['MSA', code, asText(header?.text(10) ?? null), ...reasons.slice(0, 1).map(asText)],
    ...reasons.map((reason) => ['ERR', '', '', APPLICATION_ERROR, 'E', '', '', '', asText(reason)]),
  ];
  return segments.map((fields) => `${fields.join('|')}\r`).join('');
}
