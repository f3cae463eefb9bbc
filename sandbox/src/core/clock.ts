import { defineTable, type Storage } from './store';

export interface SandboxClock {
  now(): Date;
  advance(ms: number): void;
  /** The listener runs after every advance. */
  onAdvance(listener: () => unknown): void;
  /** Resolves once the listeners of the last advance have finished. */
  settled?(): Promise<void>;
}

const offsets = defineTable<number>('clock');

/** Real time plus a stored offset. `startAt` sets the offset of a data folder that has none yet. */
export function createClock(storage: Storage, startAt?: Date): SandboxClock {
  const stored = offsets(storage);
  if (startAt && stored.get('offset') === undefined) {
    stored.set('offset', startAt.getTime() - Date.now());
  }
  const offset = (): number => stored.get('offset') ?? 0;
  const listeners: (() => unknown)[] = [];
  let listening: Promise<unknown> = Promise.resolve();

  return {
    now: () => new Date(Date.now() + offset()),
    advance(ms) {
      stored.set('offset', offset() + ms);
      listening = Promise.allSettled(listeners.map((listener) => listener()));
    },
    onAdvance(listener) {
      listeners.push(listener);
    },
    async settled() {
      await listening;
    },
  };
}
