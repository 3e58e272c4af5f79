import { expect, test } from 'vitest';
import { bundle, observation, report, reportContaining } from '../../../test/lab-messages';
import { readFhir } from './fhir';

const idsAndValues = (body: object) =>
  readFhir(body).orders.map(({ ids, observations }) => [
    ...ids,
    ...observations.map(({ value }) => value),
  ]);
const firstIn = (body: object) => readFhir(body).orders[0]?.observations[0];
const measuring = (id: string, value: number) => observation(id, { valueQuantity: { value } });

test('a quantity keeps its sign and its written unit', () => {
  const valueQuantity = {
    value: 60,
    comparator: '>',
    unit: 'mL/min',
    code: 'mL/min/{1.73_m2}',
  } as const;
  expect(firstIn(observation('a', { valueQuantity }))).toMatchObject({
    value: 60,
    comparator: '>',
    unit: 'mL/min',
  });
});

test.each(['Observation/a', 'urn:uuid:a', 'Observation/a/_history/2'])(
  'a result referred to as %s belongs to its report',
  (reference) => {
    const body = bundle(report('KIT', { result: [{ reference }] }), measuring('a', 5));
    expect(idsAndValues(body)).toEqual([['KIT', 5]]);
  },
);

test('two reports that each contain "#a" keep their own', () => {
  const body = bundle(
    reportContaining('ONE', measuring('a', 1)),
    reportContaining('TWO', measuring('a', 2)),
  );
  expect(idsAndValues(body)).toEqual([
    ['ONE', 1],
    ['TWO', 2],
  ]);
});

test("a panel's members belong to the panel's report, and the panel is left out", () => {
  const panel = observation('panel', {
    valueQuantity: undefined,
    hasMember: [{ reference: 'Observation/a' }],
  });
  const body = bundle(
    report('KIT', { result: [{ reference: 'Observation/panel' }] }),
    panel,
    measuring('a', 5),
  );
  expect(idsAndValues(body)).toEqual([['KIT', 5]]);
});

test('an observation that no report lists takes no kit from its neighbours', () => {
  const body = bundle(reportContaining('KIT', measuring('a', 1)), measuring('stray', 2));
  expect(idsAndValues(body)).toEqual([['KIT', 1], [2]]);
});

test('components are observations of their own', () => {
  const component = [1, 2].map((value) => ({ code: { text: 'Part' }, valueQuantity: { value } }));
  expect(idsAndValues(observation('a', { valueQuantity: undefined, component }))).toEqual([[1, 2]]);
});

test('order numbers come from the request and then the specimen', () => {
  const body = bundle(
    {
      resourceType: 'ServiceRequest',
      id: 'r',
      status: 'active',
      intent: 'order',
      subject: {},
      requisition: { value: 'REQUEST' },
    },
    { resourceType: 'Specimen', id: 's', accessionIdentifier: { value: 'TUBE' } },
    observation('a', {
      basedOn: [{ reference: 'urn:uuid:r' }],
      specimen: { reference: 'Specimen/s' },
    }),
  );
  expect(idsAndValues(body)).toEqual([['REQUEST', 'TUBE', 4.4]]);
});

test('one patient referred to in two ways is one patient', () => {
  const body = bundle(
    { resourceType: 'Patient', id: 'p' },
    report('KIT', { subject: { reference: 'urn:uuid:p' }, result: [{ reference: 'urn:uuid:a' }] }),
    observation('a', { subject: { reference: 'Patient/p' } }),
  );
  expect(readFhir(body).orders[0]?.patients).toEqual(['Patient/p']);
});

test('panels that list each other are read once each', () => {
  const listing = (id: string, other: string) =>
    observation(id, { hasMember: [{ reference: `Observation/${other}` }] });
  expect(idsAndValues(bundle(listing('a', 'b'), listing('b', 'a')))).toEqual([[4.4], [4.4]]);
});

test.each([
  ['does not include', report('KIT', { result: [{ reference: 'Observation/elsewhere' }] })],
  ['have the same ID', bundle(measuring('a', 1), measuring('a', 2))],
  [
    'modifierExtension',
    observation('a', { modifierExtension: [{ url: 'https://example.com/negated' }] }),
  ],
])('the damage "%s" is reported', (words, body) => {
  expect(readFhir(body).damage).toEqual([expect.stringContaining(words)]);
});

test('a misspelt resourceType is refused rather than passed over', () => {
  const body = {
    ...report('KIT'),
    contained: [{ ...observation('a'), resourceType: 'observation' }],
  };
  expect(() => readFhir(body)).toThrow('contained.0.resourceType');
});

test('a wrongly typed element is refused by its path', () => {
  const body = {
    resourceType: 'Bundle',
    entry: [{ resource: { ...observation('a'), code: 'TSH' } }],
  };
  expect(() => readFhir(body)).toThrow('entry.0.resource.code');
});
