import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { Institution, InstitutionKind } from '@csf/contract/institutions/schemas';
import { mainIndustry } from '@csf/contract/links/linkable';
import type { Link } from '@csf/contract/links/schemas';
import { searchInstitutions } from '@csf/contract/links/search';
import type { Page, PageQuery } from '@csf/contract/route';
import type { Context } from '../../platform/context';
import { pageSize } from '../../platform/db/paging';
import { AppError } from '../../platform/errors';
import type { ReadCall } from '../../platform/http/call';
import { toLink } from './present';
import { loadLinks } from './repository';

const LINKABLE = INSTITUTIONS.filter((institution) => mainIndustry(institution) !== undefined);

/** A page of a list that is short enough to hold whole. The cursor is the count already given. */
export function pageOfList<Item>(context: Context, query: PageQuery, items: Item[]): Page<Item> {
  if (query.cursor && !/^\d{1,6}$/.test(query.cursor))
    throw new AppError('invalid_input', { field: 'cursor' });
  const start = Number(query.cursor ?? 0);
  const end = start + pageSize(context, query);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

export function listInstitutions(
  { context }: ReadCall,
  query: PageQuery & { q?: string | undefined; kind?: InstitutionKind | undefined },
): Page<Institution> {
  const ofKind = LINKABLE.filter(({ kind }) => kind === (query.kind ?? kind));
  return pageOfList(context, query, searchInstitutions(ofKind, query.q ?? ''));
}

export async function listLinks(
  { context, member }: ReadCall,
  query: PageQuery,
): Promise<Page<Link>> {
  const links = await loadLinks(context.db, member);
  const now = context.clock.now();
  return pageOfList(
    context,
    query,
    links.map((link) => toLink(link, now)),
  );
}
