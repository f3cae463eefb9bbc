import { availableParallelism, totalmem } from 'node:os';

const BYTES_EACH = 3 * 2 ** 30;
const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);

/** How many checks, or workers of one check, run at once. Each can busy more than a core. */
export const SIDE_BY_SIDE = Math.max(
  1,
  Math.min(4, Math.ceil(availableParallelism() * 0.75), Math.floor(memory / BYTES_EACH)),
);
