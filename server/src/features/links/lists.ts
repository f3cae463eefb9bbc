import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { Institution, InstitutionKind } from '@csf/contract/institutions/schemas';
import { mainIndustry } from '@csf/contract/links/linkable';
import type { Link } from '@csf/contract/links/schemas';
import { searchInstitutions } from '@csf/contract/links/search';
import type { Page, PageQuery } from '@csf/contract/route';
import type { Context } from '../../platform/context';
import { pageOfList } from '../../platform/db/paging';
import type { ReadCall } from '../../platform/http/call';
import { hasProvider } from '../../platform/provider-settings';
import { portalOnlyInstitutions } from '../../providers/mydata/portal/directory';
import { MyDataError } from '../../providers/mydata/faults';
import { reportFault } from '../../providers/mydata/refusals';
import { toLink } from './present';
import { loadLinks } from './repository';

const LINKABLE = INSTITUTIONS.filter((institution) => mainIndustry(institution) !== undefined);

/** While the portal cannot be asked, our own directory serves. */
async function linkable(context: Context): Promise<Institution[]> {
  if (!hasProvider(context, 'mydata')) return LINKABLE;
  try {
    return [...LINKABLE, ...(await portalOnlyInstitutions(context))];
  } catch (error) {
    if (!(error instanceof MyDataError)) throw error;
    reportFault(context, error);
    return LINKABLE;
  }
}

export async function listInstitutions(
  { context }: ReadCall,
  query: PageQuery & { q?: string | undefined; kind?: InstitutionKind | undefined },
): Promise<Page<Institution>> {
  const ofKind = (await linkable(context)).filter(({ kind }) => kind === (query.kind ?? kind));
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
