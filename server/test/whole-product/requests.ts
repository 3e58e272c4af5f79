import { randomUUID } from 'node:crypto';
import { type ParsedUrlQueryInput, stringify } from 'node:querystring';
import { z } from 'zod';
import type { Client, Reply } from '../../../dev/harness/client';
import type { Route } from './routes';
import type { Samples } from './samples';

type Shape = z.core.JSONSchema.JSONSchema;

export interface Request {
  route: Route;
  /** Stands for each parameter in the path. */
  id?: string;
  query?: unknown;
  body?: unknown;
}

const PARAMETER = /:\w+|\*/g;

const variantsOf = (shape: Shape): Shape[] =>
  (shape.anyOf ?? shape.oneOf)?.flatMap(variantsOf) ?? [shape];

function textFor({ format = '' }: Shape) {
  const now = new Date().toISOString();
  const byFormat = { uuid: randomUUID(), 'date-time': now, date: now.slice(0, 10) };
  return byFormat[format as keyof typeof byFormat] ?? 'Sample';
}

/** A value with every field filled in, optional ones too. */
function valueFor(shape: Shape, known: (field: string) => unknown): unknown {
  const [{ type, properties = {}, ...rules } = {}] = variantsOf(shape);
  const fixed = rules.const ?? rules.enum?.[0];
  if (fixed !== undefined) return fixed;
  switch ([type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(properties).map(([field, inner]) => [
          field,
          known(field) === undefined ? valueFor(inner as Shape, known) : known(field),
        ]),
      );
    case 'array':
      return [valueFor(rules.items as Shape, known)];
    case 'integer':
    case 'number':
      return Math.max(rules.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return textFor(rules);
  }
}

function inputsFor(route: Route, schema: z.ZodType, { fields }: Samples) {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return variantsOf(shape).map((variant) => {
    const input = valueFor(variant, (field) => fields[`${route.name} ${field}`] ?? fields[field]);
    const { error } = schema.safeParse(input);
    if (error)
      throw new Error(`${route.name} needs a field in samples.ts:\n${z.prettifyError(error)}`);
    return input;
  });
}

function idsFor({ url }: Route, { ids }: Samples) {
  if (!url.match(PARAMETER)) return [undefined];
  const own = ids[/([\w-]+)\/:/.exec(url)?.[1] ?? ''];
  return own?.length ? own : [...new Set(Object.values(ids).flat())];
}

/** Well-formed requests: one for each real id that the path can take and each shape of input. */
export function requestsFor(routes: Route[], samples: Samples): Request[] {
  return routes.flatMap((route) => {
    const queries = route.query ? inputsFor(route, route.query, samples) : [undefined];
    const bodies = route.body
      ? inputsFor(route, route.body, samples)
      : [samples.bodies[route.name]];
    // With every filter set, a list is likely to be empty.
    if (route.query?.safeParse({}).success) queries.push(undefined);
    return idsFor(route, samples).flatMap((id) =>
      queries.flatMap((query) => bodies.map((body) => ({ route, id, query, body }))),
    );
  });
}

export function pathOf({ route, id = '', query }: Request) {
  const path = route.url.replace(PARAMETER, encodeURIComponent(id));
  return query ? `${path}?${stringify(query as ParsedUrlQueryInput)}` : path;
}

export const send = (client: Client, request: Request) =>
  client.send(request.route.method, pathOf(request), request.body);

export interface Outcome extends Reply {
  request: Request;
  text: string;
}

/** Sends each request in turn as one caller, who signs in again if a route signed them out. */
export async function walk(signIn: () => Promise<Client>, requests: Request[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  let client = await signIn();
  for (const request of requests) {
    let reply = await send(client, request);
    if (reply.status === 401 && client.token) {
      client = await signIn();
      reply = await send(client, request);
    }
    outcomes.push({ ...reply, request, text: JSON.stringify(reply.body) });
  }
  return outcomes;
}

export const routeNames = (outcomes: Outcome[]) => [
  ...new Set(outcomes.map(({ request }) => request.route.name)),
];
