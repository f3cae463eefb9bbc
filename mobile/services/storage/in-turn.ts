import type { Vault } from './types';

/** Makes changes wait for each other, so that a write that began before a wipe cannot land after it. */
export function inTurn(vault: Vault): Vault {
  let last: Promise<unknown> = Promise.resolve();

  function enqueue(change: () => Promise<void>): Promise<void> {
    const done = last.then(change);
    last = done.catch(() => undefined);
    return done;
  }

  return {
    read: vault.read,
    create: () => enqueue(vault.create),
    write: (name, text) => enqueue(() => vault.write(name, text)),
    wipe: () => enqueue(vault.wipe),
  };
}
