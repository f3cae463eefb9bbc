import type { LatestScore } from './schemas';

/** Typed or imported, and so never to be shown as a bureau's check. */
export function isOwnScore({ cause }: Pick<LatestScore, 'cause'>): boolean {
  return cause === 'typed' || cause === 'imported';
}
