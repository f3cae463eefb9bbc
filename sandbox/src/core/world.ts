import { seoulDay } from '@csf/contract/time/seoul';
import type { FastifyRequest } from 'fastify';
import type { People } from '../people/people';
import type { SandboxClock } from './clock';
import type { Faults } from './faults';
import type { Storage } from './store';

/** One running sandbox. Pass it to a table from `defineTable` to read and write its state. */
export interface World extends Storage {
  readonly clock: SandboxClock;
  readonly people: People;
  readonly faults: Faults;
  readonly publicHost?: string;
}

/** Where a member's browser finds the sandbox. The server may have called it by another name. */
export function browserOrigin({ publicHost }: World, request: FastifyRequest): string {
  return `${request.protocol}://${publicHost ?? request.hostname}:${request.port}`;
}

/** Today in Seoul, by the sandbox's clock. */
export function today(world: Pick<World, 'clock'>): string {
  return seoulDay(world.clock.now());
}
