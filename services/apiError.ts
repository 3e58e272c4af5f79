import type { ErrorBody } from '@rowan/core/errors';

export const OFFLINE: ErrorBody = {
  code: 'offline',
  message: "You're offline. Check your connection, then try again.",
};

export const TIMED_OUT: ErrorBody = {
  code: 'timed_out',
  message: 'That took too long. Check your connection, then try again.',
};

export const UNEXPECTED: ErrorBody = {
  code: 'unexpected',
  message: 'Something went wrong. Please try again in a moment.',
};

export const SESSION_CHANGED: ErrorBody = { code: 'signed_out', message: 'Please sign in again.' };

export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  /** Null when our server's answer never came, so a write may or may not have been made. */
  readonly status: number | null;

  constructor({ code, message, fields = {} }: ErrorBody, status: number | null = null) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

/** True when the server has said no, and asking again would not change its answer. */
export function isRefusal(error: unknown): error is ApiError & { status: number } {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status < 500 && status !== 408 && status !== 429;
}

/** Words that are fit to show, whatever was thrown. */
export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED.message;
}

/** For `.catch()` on a read of something that the customer may not have yet. */
export function nullIfNotFound(error: unknown): null {
  if (isRefusal(error) && error.status === 404) return null;
  throw error;
}
