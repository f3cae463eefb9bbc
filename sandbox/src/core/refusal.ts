import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

/** Thrown by a handler to answer `{code, message}` with this status. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function answerError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof z.ZodError) {
    return reply.code(400).send({ code: 'invalid_request', message: z.prettifyError(error) });
  }
  const code =
    error instanceof Refusal ? error.code : error.statusCode ? 'invalid_request' : 'internal';
  return reply.code(error.statusCode ?? 500).send({ code, message: error.message });
}
