import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { mountControl } from './control/routes';
import { createClock, type SandboxClock } from './core/clock';
import { createFaults } from './core/faults';
import { PROVIDERS, type ProviderName } from './core/part';
import { answerError } from './core/refusal';
import { requireSecret } from './core/secret';
import type { World } from './core/world';
import { PARTS } from './parts';
import { FICTIONAL } from './people/fictional';
import { createPeople } from './people/people';
import { mountPhone } from './phone/routes';
import { viewOf } from './phone/view';

export type { SandboxClock };

export interface SandboxOptions {
  dataDir: string;
  /** 0, the default, picks a free one. */
  port?: number;
  host?: string;
  /** The name by which other devices reach this machine, for the pages that they open. */
  publicHost?: string;
  /** When set, `/control` and the phone page need it. */
  secret?: string;
  /** Replaces the sandbox's own clock, which is real time plus a stored offset. */
  clock?: SandboxClock;
  /** Where the sandbox's own clock starts, in a new data folder. */
  startAt?: Date;
}

export interface Sandbox {
  /** Without a trailing slash. A provider's address is this and its name. */
  url: string;
  port: number;
  clock: SandboxClock;
  /** For a test in the same process, in place of `/control`. */
  world: World;
  close(): Promise<void>;
}

function createWorld({ dataDir, publicHost, clock: givenClock, startAt }: SandboxOptions): World {
  const storage = { dataDir };
  const clock = givenClock ?? createClock(storage, startAt);
  const fictional = [...Object.values(FICTIONAL), ...PARTS.flatMap((part) => part.people ?? [])];
  return {
    dataDir,
    publicHost,
    clock,
    people: createPeople(storage, clock, fictional),
    faults: createFaults(),
  };
}

function mountProvider(app: FastifyInstance, world: World, provider: ProviderName): void {
  const prefix = `/${provider}`;
  app.get(`${prefix}/health`, (_request, reply) => {
    const isDown = world.faults.modeOf(provider) === 'down';
    return reply.code(isDown ? 503 : 200).send({ status: isDown ? 'down' : 'ok', sandbox: true });
  });
  for (const part of PARTS.filter((entry) => entry.provider === provider)) {
    // A scope for each part, so that one's hooks and error format stay its own.
    const mount = async (scope: FastifyInstance): Promise<void> => {
      world.faults.obey(scope, provider);
      part.routes?.(scope, world);
    };
    app.register(mount, { prefix });
  }
}

export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const world = createWorld(options);
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 5 * 1024 * 1024 });
  app.register(formBody);
  app.setErrorHandler(answerError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-sandbox', 'true');
  });

  app.get('/', (request, reply) => reply.redirect(viewOf(request).link('/phone')));
  for (const provider of PROVIDERS) mountProvider(app, world, provider);
  for (const [prefix, mount] of Object.entries({
    '/control': mountControl,
    '/phone': mountPhone,
  })) {
    const mountGuarded = async (scope: FastifyInstance): Promise<void> => {
      requireSecret(scope, options.secret);
      mount(scope, world, PARTS);
    };
    app.register(mountGuarded, { prefix });
  }

  const url = await app.listen({ port: options.port ?? 0, host: options.host ?? '127.0.0.1' });
  const port = Number(new URL(url).port);
  return { url, port, clock: world.clock, world, close: () => app.close() };
}
