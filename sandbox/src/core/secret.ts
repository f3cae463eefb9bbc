import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from './refusal';

const secretQuery = z.object({ secret: z.string().optional() }).catch({});

function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** With a secret, every route of `app` needs it as `?secret=` or as a bearer token. */
export function requireSecret(app: FastifyInstance, secret: string | undefined): void {
  if (secret === undefined) return;
  app.addHook('onRequest', async (request) => {
    const bearer = request.headers.authorization?.replace(/^Bearer /i, '');
    const given = secretQuery.parse(request.query).secret ?? bearer ?? '';
    if (!timingSafeEqual(digest(given), digest(secret))) {
      throw new Refusal(
        401,
        'secret_required',
        'Add the secret that the demo printed, as ?secret=',
      );
    }
  });
}
