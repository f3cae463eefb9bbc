import { seoulDay } from '@csf/contract/time/seoul';
import type { People } from '../people/people';
import type { SandboxClock } from './clock';
import type { Faults } from './faults';
import type { Storage } from './store';

/** One running sandbox. Pass it to a table from `defineTable` to read and write its state. */
export interface World extends Storage {
  readonly clock: SandboxClock;
  readonly people: People;
  readonly faults: Faults;
}

/** Today in Seoul, by the sandbox's clock. */
export function today(world: Pick<World, 'clock'>): string {
  return seoulDay(world.clock.now());
}
