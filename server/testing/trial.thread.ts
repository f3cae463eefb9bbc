import { AppError } from '../src/platform/errors';
import { threadHandler } from '../src/platform/threads/handler';

/** Work that goes wrong in each way that opening a file can. */
export default threadHandler((work: string | Int32Array) => {
  const kept: number[][] = [];
  if (typeof work !== 'string') return Atomics.wait(work, 0, 0);
  if (work === 'refuse') throw new AppError('statement_kind_unknown', { kind: 'png' });
  if (work === 'crash') throw new TypeError('a bug');
  while (work === 'hoard') kept.push(Array<number>(100_000).fill(0.5));
  while (work === 'spin') kept.length = 0;
  return work;
});
