import { findInstitution } from '@csf/contract/institutions/directory';
import { AppError } from '../../../platform/errors';
import type { Hints } from '../contents';
import { canHold, type Holds, institutionIn } from '../institutions';
import type { Statement } from '../types';
import { HEADLESS } from './layouts';
import type { Table } from './table';

export interface Source {
  institutionId: string;
  /** The last day that the file can know of. */
  lastDay: string;
}

export type Part = Pick<Statement, 'holdings' | 'findings'>;

function firstNamed(texts: string[], holds: Holds): string | undefined {
  for (const text of texts) {
    const id = institutionIn(text, holds);
    if (id) return id;
  }
  return undefined;
}

/** By the file's own word, then the member's, then the headings, and last the name of the file. */
export function institutionOf(tables: Table[], holds: Holds, hints: Hints): string {
  const titles = tables.flatMap(({ sheetName, remarks }) => [sheetName, ...remarks.titles]);
  const chosen = findInstitution(hints.institutionId ?? '');
  const layouts = tables.flatMap(({ header }) => header.layout ?? []);
  const id =
    firstNamed(titles, holds) ??
    (chosen && canHold(chosen, holds) ? chosen.id : undefined) ??
    layouts.find((layout) => layout !== HEADLESS)?.institutionId ??
    firstNamed(hints.names, holds);
  if (!id) throw new AppError('statement_institution_needed', { field: 'institutionId', holds });
  // Without a header, only the bank's name says which column is which.
  if (layouts.includes(HEADLESS) && id !== HEADLESS.institutionId)
    throw new AppError('statement_layout_unknown', { headers: '' });
  return id;
}
