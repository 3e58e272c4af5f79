import type { Request } from './requests';

export interface Damage<Value = unknown> {
  what: string;
  value: Value;
  /** Odd, but right for some fields, so all that is asked is that the server does not fail. */
  mayPass?: boolean;
}

const DAY = /^\d{4}-\d\d-\d\d/;
const IMPOSSIBLE_DAYS = ['2027-02-30', '0000-01-01', '9999-12-31'];

const wrong = (what: string, ...values: unknown[]): Damage[] =>
  values.map((value) => ({ what, value }));
const odd = (what: string, value: unknown): Damage => ({ what, value, mayPass: true });
const kindOf = (value: unknown) => (Array.isArray(value) ? 'array' : typeof value);

function toText(text: string): Damage[] {
  const days = DAY.test(text) ? IMPOSSIBLE_DAYS.map((day) => text.replace(DAY, day)) : [];
  return [
    ...wrong('a NUL byte', `${text.slice(0, 1)}\0${text.slice(1)}`),
    ...wrong('an impossible date', ...days),
    odd('long text', 'x'.repeat(9_000)),
    odd('a name that every object has', 'constructor'),
  ];
}

const TO_NUMBER = [
  ...wrong('a huge number', 1e300, -1e300, 2 ** 63),
  odd('more than 32 bits', 2 ** 31),
  odd('a fraction', 1.5),
];

function toScalar(value: unknown): Damage[] {
  if (typeof value === 'string') return toText(value);
  return typeof value === 'number' ? TO_NUMBER : [];
}

function toBodyField(value: unknown): Damage[] {
  const others = ['wrong', 7, true, [[]], { toString: 7 }].filter(
    (other) => kindOf(other) !== kindOf(value),
  );
  return [
    ...wrong('the wrong type', ...others),
    ...toScalar(value),
    odd('null', null),
    odd('nothing', undefined),
    odd('half a character', '\ud83d'),
  ];
}

// All of a query is text, so its one wrong type is a field given twice.
const toQueryField = (value: unknown) => [...wrong('a list', [value, value]), ...toScalar(value)];

/** Copies of `input` with one field damaged in each, at any depth. A list's first item stands for all. */
function toEachField(input: unknown, toField: (value: unknown) => Damage[]): Damage[] {
  if (typeof input !== 'object' || input === null) return [];
  const isList = Array.isArray(input);
  return Object.entries(isList ? input.slice(0, 1) : input).flatMap(([field, value]) =>
    [...toField(value), ...toEachField(value, toField)].map((damage) => ({
      ...damage,
      what: `${field}: ${damage.what}`,
      value: isList ? [damage.value] : { ...input, [field]: damage.value },
    })),
  );
}

/** The request, damaged in each way in each part of its path, query and body. */
export function damaged(request: Request): Damage<Request>[] {
  const { id, query, body } = request;
  const parts = {
    id: id ? wrong('no id', `${id}\0`, '1e300', '2027-02-30', "'", 'x'.repeat(2_000)) : [],
    query: toEachField(query, toQueryField),
    body: body
      ? [
          ...wrong('not an object', 'wrong', 7, [7]),
          odd('null', null),
          ...toEachField(body, toBodyField),
        ]
      : [],
  };
  return Object.entries(parts).flatMap(([part, damages]) =>
    damages.map((damage) => ({
      ...damage,
      what: `${part}: ${damage.what}`,
      value: { ...request, [part]: damage.value },
    })),
  );
}
