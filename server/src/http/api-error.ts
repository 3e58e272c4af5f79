import type { ErrorBody } from '@rowan/core/errors';

/** A refusal that the caller is told about. Any other error is a 500 that says nothing. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function invalidField(field: string, message: string): ApiError {
  return new ApiError(400, { code: 'invalid_input', message, fields: { [field]: message } });
}

/** Also the answer for a record that is someone else's. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, { code: 'not_found', message: `We couldn't find that ${thing}.` });
}

/** A well-formed request that the record's present state rules out. */
export function conflict(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

export function unavailable(code: string, message: string): ApiError {
  return new ApiError(503, { code, message });
}
