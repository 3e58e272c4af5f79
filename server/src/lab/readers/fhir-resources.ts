import { z } from 'zod';

const MOST_LINKS = 100;

const text = z.string().nullish();
const list = <Item extends z.ZodType>(item: Item, most = Infinity) =>
  z
    .array(item)
    .max(most)
    .nullish()
    .transform((items) => items ?? []);

const identifier = z.object({ value: z.string().max(200).nullish() });
const reference = z.object({ reference: text, identifier: identifier.nullish() });
const concept = z.object({
  text,
  coding: list(z.object({ system: text, code: text, display: text }), MOST_LINKS),
});
const notes = list(z.object({ text }));

const measurement = {
  code: concept.nullish(),
  valueQuantity: z
    .object({
      value: z.union([z.number(), z.string()]).nullish(),
      comparator: text,
      unit: text,
      code: text,
    })
    .nullish(),
  valueString: text,
  valueInteger: z.number().nullish(),
  valueCodeableConcept: concept.nullish(),
  dataAbsentReason: concept.nullish(),
};

const common = {
  identifier: list(identifier, MOST_LINKS),
  status: text,
  subject: reference.nullish(),
  modifierExtension: list(z.unknown()),
};

/** The parts of FHIR R4 that Rowan reads. Every other resource and element is passed over. */
export const RESOURCE_SCHEMAS = {
  Observation: z.object({
    resourceType: z.literal('Observation'),
    ...common,
    ...measurement,
    basedOn: list(reference, MOST_LINKS),
    specimen: reference.nullish().transform((one) => (one ? [one] : [])),
    issued: text,
    note: notes,
    hasMember: list(reference),
    component: list(z.object(measurement)),
  }),
  DiagnosticReport: z.object({
    resourceType: z.literal('DiagnosticReport'),
    ...common,
    code: concept.nullish(),
    basedOn: list(reference, MOST_LINKS),
    specimen: list(reference, MOST_LINKS),
    issued: text,
    conclusion: text,
    result: list(reference),
  }),
  ServiceRequest: z.object({
    resourceType: z.literal('ServiceRequest'),
    ...common,
    requisition: identifier.nullish(),
  }),
  Specimen: z.object({
    resourceType: z.literal('Specimen'),
    ...common,
    accessionIdentifier: identifier.nullish(),
    request: list(reference, MOST_LINKS),
    condition: list(concept),
    note: notes,
  }),
};

/** How any resource holds others. */
export const containerSchema = z.object({
  resourceType: z
    .string('Give a resourceType, spelt as FHIR spells it.')
    .regex(/^[A-Z][a-z][A-Za-z]+$/),
  id: text,
  contained: list(z.unknown()),
  entry: list(z.object({ fullUrl: text, resource: z.unknown().optional() })),
});

export type ResourceType = keyof typeof RESOURCE_SCHEMAS;
export type Resource<Type extends ResourceType = ResourceType> = z.infer<
  (typeof RESOURCE_SCHEMAS)[Type]
>;
export type Reference = z.infer<typeof reference>;
export type Concept = z.infer<typeof concept>;
export type Measurement = Resource<'Observation'>['component'][number];
