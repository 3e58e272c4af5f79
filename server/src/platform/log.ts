import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { type DestinationStream, type LogFn, type Logger, pino } from 'pino';

export abstract class Log {
  abstract readonly info: LogFn;
  abstract readonly warn: LogFn;
  abstract readonly error: LogFn;
}

/** A failed query's message quotes its parameters, which must reach neither a log nor the queue. */
export function withoutQueryValues(error: unknown): Error {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof Error ? error : new Error(String(error));
  }
  const { cause, query } = error;
  const reason = cause instanceof DatabaseError ? `SQLSTATE ${cause.code}` : cause?.message;
  return new Error(`Query failed (${reason}): ${query}`);
}

export function createLog(output: DestinationStream): Logger {
  const err = (error: unknown): object => {
    const { name, message, stack } = withoutQueryValues(error);
    return { name, message, stack };
  };
  return pino({ serializers: { err } }, output);
}
