import fc from 'fast-check';
import { expect, test } from 'vitest';
import { kitAtLab } from '../../test/lab';
import {
  bundle,
  FHIR,
  HL7,
  msh,
  obr,
  observation,
  obx,
  reportContaining,
} from '../../test/lab-messages';
import { testServer } from '../../test/test-server';
import { ApiError } from '../http/api-error';
import { readBody, toLabBody } from './readers/read-body';
import { splitByKit } from './rules/by-kit';
import { judge } from './rules/judge';

const { world } = await testServer();

const VALUES: Record<string, number> = { FIRSTKIT: 14.7, OTHERKIT: 23.9 };
const KIT_IDS = new Map(Object.keys(VALUES).map((id) => [id, id]));
const KIT = { ordered: ['total_cholesterol'], isCancelled: false, isAnswered: false, answers: {} };
const kits = Object.entries(VALUES);

const MESSAGES = Object.entries({
  [HL7]: [
    msh('M-1'),
    ...kits.flatMap(([id, value]) => [
      obr(id),
      obx('14647-2^Chol^LN', value, 'mmol/L'),
      'NTE|1||Fasting',
    ]),
  ].join('\r'),
  [FHIR]: JSON.stringify(
    bundle(
      ...kits.map(([id, value]) =>
        reportContaining(id, observation('a', { valueQuantity: { value, unit: 'mmol/L' } })),
      ),
    ),
  ),
  'application/json': JSON.stringify({
    messageId: 'M-1',
    kitId: 'FIRSTKIT',
    observations: [{ code: '14647-2', value: VALUES.FIRSTKIT, unit: 'mmol/L' }],
  }),
});

const JUNK = [...'|^~\\&\r\n\0",:{}[] x#\uFFFD', '\\X0', 'MSH|', 'null', '\\ud800'];

/** Cuts, insertions and losses. Losing a digit or a point makes another true message, so none does. */
function damaged(text: string) {
  const edit = fc.tuple(
    fc.nat(text.length),
    fc.constantFrom('cut', 'lose', 'lose', 'add', 'add'),
    fc.constantFrom(...JUNK),
  );
  return fc.array(fc.noBias(edit), { minLength: 1, maxLength: 3 }).map((edits) =>
    edits.reduce((body, [at, kind, junk]) => {
      const [before, after] = [body.slice(0, at), body.slice(at)];
      if (kind === 'cut') return before;
      return before + (kind === 'add' ? junk + after : after.replace(/^[^\d.]/, ''));
    }, text),
  );
}

function appliedValues(body: string, type: string) {
  try {
    return readBody(toLabBody(Buffer.from(body), type))
      .flatMap((message) => splitByKit({ ...message, receivedAt: '' }, KIT_IDS))
      .flatMap((part) => {
        const { answers } = judge(part, { id: 'lab', codeMap: new Map() }, part.kitId ? KIT : null);
        return Object.values(answers).map((answer) => ({ kitId: part.kitId!, ...answer!.outcome }));
      });
  } catch (error) {
    if (error instanceof ApiError) return [];
    throw error;
  }
}

test.each(MESSAGES)('undamaged %s gives the first kit its value', (type, text) => {
  expect(appliedValues(text, type)[0]).toMatchObject({ kitId: 'FIRSTKIT', value: VALUES.FIRSTKIT });
});

test.each(MESSAGES)('damaged %s never gives a kit a different number', (type, text) => {
  fc.assert(
    fc.property(damaged(text), (body) => {
      for (const { kitId, ...outcome } of appliedValues(body, type)) {
        expect(outcome).toEqual({ value: VALUES[kitId], comparator: null });
      }
    }),
    { seed: 4, numRuns: 1500 },
  );
});

test.each(MESSAGES)('damaged %s never gives a 500', async (type, text) => {
  const { kit, lab } = await kitAtLab(world, KIT.ordered);
  await fc.assert(
    fc.asyncProperty(damaged(text.replace('FIRSTKIT', kit.id)), async (body) => {
      const reply = await lab.client.send('POST', '/lab/results', body, { 'content-type': type });
      expect([200, 400]).toContain(reply.status);
    }),
    { seed: 4, numRuns: 50 },
  );
});

test.each(MESSAGES.slice(1))(
  '%s with any JSON in any one place is read or refused',
  (type, text) => {
    fc.assert(
      fc.property(fc.nat(60), fc.jsonValue({ maxDepth: 2 }), (place, junk) => {
        let count = 0;
        const body = JSON.stringify(JSON.parse(text), (_, value) =>
          count++ === place ? junk : value,
        );
        expect(() => appliedValues(body, type)).not.toThrow();
      }),
      { seed: 4, numRuns: 500 },
    );
  },
);
