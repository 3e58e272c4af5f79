import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { ErrorBody } from '@rowan/core/errors';
import type { FastifyError, FastifyReply } from 'fastify';
import { ApiError } from './api-error';

const UNREADABLE: ErrorBody = { code: 'bad_request', message: "We couldn't read that request." };

const FRAMEWORK_REFUSALS: Record<number, ErrorBody> = {
  404: { code: 'not_found', message: 'There is nothing at that address.' },
  413: { code: 'too_large', message: 'That is too large to send.' },
};

const OUR_FAULT: ErrorBody = {
  code: 'server_error',
  message: 'Something went wrong on our side. Please try again.',
};

export function sendError(error: unknown, reply: FastifyReply): FastifyReply {
  // The route may have chosen another type before it failed.
  reply.type('application/json');
  if (error instanceof ApiError) return reply.status(error.status).send(error.body);

  const status =
    error instanceof HttpException ? error.getStatus() : (error as FastifyError).statusCode;
  if (status && status < 500)
    return reply.status(status).send(FRAMEWORK_REFUSALS[status] ?? UNREADABLE);

  reply.log.error({ err: error }, 'A request failed');
  return reply.status(500).send(OUR_FAULT);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}
