import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { ApiError, notFound } from './api-error';

const MOST_FIELDS_REPORTED = 20;

/** Input that fits no shape of a union is judged against the first, which is the usual one. */
function causesOf(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union' || !issue.errors[0]) return [issue];
  return issue.errors[0].map((cause) => ({ ...cause, path: [...issue.path, ...cause.path] }));
}

function invalidInput(issues: readonly z.core.$ZodIssue[]): ApiError {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MOST_FIELDS_REPORTED).flatMap(causesOf)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const [message = 'Check what you entered.'] = Object.values(fields);
  return new ApiError(400, { code: 'invalid_input', message, fields });
}

/** For input that does not come through a route's own schema. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalidInput(parsed.error.issues);
  return parsed.data;
}

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => invalidInput(issues as z.core.$ZodIssue[]),
});

const UUID = z.regexes.guid;

/** A record's id in the path. One that is not a UUID names no record, so it is a 404. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, {
    transform(id: string): string {
      if (!UUID.test(id)) throw notFound('record');
      // Sealed values are bound to the id as PostgreSQL spells it.
      return id.toLowerCase();
    },
  });
}
