import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { secretPage } from '../phone/page';
import { viewOf } from '../phone/view';
import { Refusal } from './refusal';

const COOKIE = 'sandbox_secret';
const secretQuery = z.object({ secret: z.string().trim().optional() }).catch({});

function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

function rememberedDigest(request: FastifyRequest): Buffer | undefined {
  const hex = request.headers.cookie?.match(new RegExp(`${COOKIE}=([0-9a-f]{64})`))?.[1];
  return hex === undefined ? undefined : Buffer.from(hex, 'hex');
}

/**
 * With a secret, every route of `app` needs it as `?secret=` or as a bearer token. The app's links
 * to the phone page carry none, so a browser is asked for it once, and keeps it in a cookie.
 */
export function requireSecret(app: FastifyInstance, secret: string | undefined): void {
  if (secret === undefined) return;
  const expected = digest(secret);
  const isPhonePage = app.prefix === '/phone';
  app.addHook('onRequest', async (request, reply) => {
    const bearer = request.headers.authorization?.replace(/^Bearer /i, '');
    const typed = secretQuery.parse(request.query).secret ?? bearer;
    const remembered = isPhonePage ? rememberedDigest(request) : undefined;
    const given = typed === undefined ? remembered : digest(typed);
    if (given && timingSafeEqual(given, expected)) {
      const cookie = `${COOKIE}=${expected.toString('hex')}; Path=/phone; HttpOnly; SameSite=Lax`;
      if (isPhonePage) reply.header('set-cookie', cookie);
      return;
    }
    if (!isPhonePage) {
      throw new Refusal(
        401,
        'secret_required',
        'Add the secret that the demo printed, as ?secret=',
      );
    }
    const { markup } = secretPage(viewOf(request), typed !== undefined);
    return reply.code(401).type('text/html; charset=utf-8').send(markup);
  });
}
