import pLimit, { type LimitFunction } from 'p-limit';

/** Runs each owner's work one piece at a time, and remembers only the owners who have some. */
export class Turns {
  readonly #owners = new Map<string, { turn: LimitFunction; waiting: number }>();

  async take<Result>(ownerId: string, work: () => Promise<Result>): Promise<Result> {
    const owner = this.#owners.get(ownerId) ?? { turn: pLimit(1), waiting: 0 };
    this.#owners.set(ownerId, owner);
    owner.waiting += 1;
    try {
      return await owner.turn(work);
    } finally {
      owner.waiting -= 1;
      if (owner.waiting === 0) this.#owners.delete(ownerId);
    }
  }
}
