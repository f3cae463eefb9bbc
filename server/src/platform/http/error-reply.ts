import type { ErrorReply } from '@csf/contract/client';
import { statusOfError, wordError } from '@csf/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { isDiskFull, isOutage, tookTooLong } from '../db/database';
import { AppError } from '../errors';
import { ProviderError } from '../provider-client';
import { noteDiskFull } from './database-watch';
import { languageOf } from './request-headers';

function refusalFor(request: FastifyRequest, error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof ProviderError) return error.asRefusal();
  if (tookTooLong(error)) return new AppError('timeout');
  // Fastify's own refusals: a body too large, not JSON, or a URL that does not decode.
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) {
    return new AppError('body_too_large', { limit: request.routeOptions.bodyLimit / 1024 });
  }
  if (status < 500) return new AppError('malformed_request');
  return new AppError(isOutage(error) ? 'service_unavailable' : 'internal');
}

export function sendError(
  context: Context,
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, details } = refusalFor(request, error);
  const status = statusOfError(code);
  if (isDiskFull(error)) noteDiskFull(context);
  if (status >= 500) {
    const level = code === 'internal' || isDiskFull(error) ? 'error' : 'warn';
    context.log[level](
      { requestId: request.id, route: request.routeOptions.url, error },
      'request failed',
    );
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (details.retryAt) {
    const waitMs = Date.parse(details.retryAt) - context.clock.now().getTime();
    reply.header('retry-after', Math.max(1, Math.ceil(waitMs / 1000)));
  }
  const body: ErrorReply = {
    ...details,
    code,
    message: wordError(code, languageOf(request), details),
  };
  reply.status(status).send(body);
}
