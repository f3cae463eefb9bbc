import type { Institution } from '../institutions/schemas';
import type { Industry } from './schemas';

/** The MyData industry of an institution's main business, where it is one that we can read. */
export function mainIndustry({ kind, sector }: Institution): Industry | undefined {
  if (kind === 'card') return 'card';
  if (kind === 'lender') return sector === 'capital' ? 'capital' : undefined;
  return sector === 'foreign_branch' || sector === 'not_retail' ? undefined : 'bank';
}
