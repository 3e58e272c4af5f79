import { instant, line, optional, paragraph } from '@rowan/core/fields';
import { z } from 'zod';
import { parseInput } from '../../http/validation';
import { type LabMessage, type LabObservation, present } from './message';
import { readValue } from './value';

// Strict, because a misspelt "comparator" or "status" that was ignored would change a result.
const observationSchema = z.strictObject({
  code: line(200, 'Give the code of the marker.'),
  system: optional(line(200)),
  name: optional(line(500)),
  value: z.union([z.number(), z.string().max(1000)]).nullish(),
  comparator: optional(line(10)),
  unit: optional(line(100)),
  status: optional(line(40)),
  rejectReason: optional(line(200)),
  note: optional(paragraph(1000)),
});

export const labMessageSchema = z.object({
  messageId: z.union([line(200, 'Give each message an ID of its own.'), z.int().transform(String)]),
  kitId: line(200, 'Give the kit ID from the label.'),
  status: optional(line(40)),
  issuedAt: instant.nullish(),
  observations: z.array(observationSchema, 'List the observations.').min(1, 'List at least one.'),
});

function toObservation(sent: z.infer<typeof observationSchema>): LabObservation {
  return {
    ...sent,
    ...readValue(sent.value ?? null, sent.comparator ?? ''),
    codes: present([sent.code]),
    otherUnit: null,
    isComment: false,
    note: sent.note ?? '',
  };
}

export function readJson(body: unknown): LabMessage {
  const { messageId, kitId, status, issuedAt, observations } = parseInput(labMessageSchema, body);
  const order = {
    ids: [kitId],
    patients: [],
    codes: [],
    status,
    isSampleRejected: false,
    issuedAt: issuedAt ? new Date(issuedAt).toISOString() : null,
    note: '',
    observations: observations.map(toObservation),
  };
  return { format: 'json', messageId, orders: [order], damage: [], original: JSON.stringify(body) };
}
