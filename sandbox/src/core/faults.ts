import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ProviderName } from './part';
import { randomFrom, type Random } from './random';
import { Refusal } from './refusal';

export const fault = z.object({
  mode: z.enum(['ok', 'down', 'slow', 'flaky']),
  /** How long `slow` holds a request. The default outlasts the app's 15 seconds. */
  delayMs: z.int().min(0).max(600_000).default(20_000),
  seed: z.int().default(1),
  /** The share of requests that `flaky` refuses before doing anything. */
  failureRate: z.number().min(0).max(1).default(0.2),
  /** The share of the others that `flaky` carries out and then hangs up on. */
  lostReplyRate: z.number().min(0).max(1).default(0.2),
  /** Limits the fault to requests whose URL, headers or body hold this text, such as a CI. */
  only: z.string().min(1).max(200).optional(),
});
export type Fault = z.output<typeof fault>;

interface Switch extends Fault {
  provider: ProviderName;
  random: Random;
}

/** Switches are not stored: a restart turns every provider back on. */
export interface Faults {
  set(provider: ProviderName, fault: Fault): void;
  /** The switch that covers the whole provider. */
  modeOf(provider: ProviderName): Fault['mode'];
  /** Makes every route of `app` obey the provider's switch. */
  obey(app: FastifyInstance, provider: ProviderName): void;
}

function mentions(request: FastifyRequest, text: string): boolean {
  return JSON.stringify([request.url, request.query, request.headers, request.body]).includes(text);
}

function unavailable(provider: ProviderName): Refusal {
  return new Refusal(503, 'unavailable', `The ${provider} provider is unavailable`);
}

export function createFaults(): Faults {
  const switches = new Map<string, Switch>();

  function switchFor(provider: ProviderName, request: FastifyRequest): Switch | undefined {
    const narrow = [...switches.values()].find(
      (entry) => entry.provider === provider && entry.only && mentions(request, entry.only),
    );
    return narrow ?? switches.get(provider);
  }

  return {
    set(provider, setting) {
      const key = setting.only ? `${provider}/${setting.only}` : provider;
      if (setting.mode === 'ok') switches.delete(key);
      else switches.set(key, { ...setting, provider, random: randomFrom(provider, setting.seed) });
    },

    modeOf: (provider) => switches.get(provider)?.mode ?? 'ok',

    obey(app, provider) {
      const unanswered = new WeakSet<FastifyRequest>();

      app.addHook('preHandler', async (request, reply) => {
        const active = switchFor(provider, request);
        if (active?.mode === 'down') throw unavailable(provider);
        if (active?.mode === 'slow') {
          // The wait ends with the connection, so it holds up neither a caller nor shutdown.
          const hungUp = new AbortController();
          reply.raw.once('close', () => hungUp.abort());
          await delay(active.delayMs, undefined, { signal: hungUp.signal });
        }
        if (active?.mode === 'flaky') {
          if (active.random.chance(active.failureRate)) throw unavailable(provider);
          if (active.random.chance(active.lostReplyRate)) unanswered.add(request);
        }
      });

      app.addHook('onSend', async (request) => {
        if (unanswered.has(request)) request.socket.destroy();
      });
    },
  };
}
