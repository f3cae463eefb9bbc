import { draftReport } from '@csf/contract/reports/draft';
import { type Report, reportBasis, type ReportDraft } from '@csf/contract/reports/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { routes } from '@csf/contract/routes';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import { requireAccess } from '../../platform/members/access';
import { withMember } from '../../platform/members/member';
import { loadSummaries } from '../../platform/summaries';
import { checkScore, creditFileOf } from '../credit/service';
import { bureauFactsOf } from '../plan/service';
import { findDraft, hasOpenReport, insertReport, listDrafts } from './repository';

/** The member sees nothing of a draft until an agent publishes it. */
function asMemberSees({ revision, language, ...report }: ReportDraft): Report {
  if (report.status === 'published') return report;
  return { ...report, factors: [], tips: [], agentNote: null };
}

/** Agents read the draft, so it is made from the bureau's file alone and never from linked accounts. */
export async function requestReport(call: MemberCall<Report>): Promise<Report> {
  const { context, language, signal } = call;
  // Checked before the bureau is troubled, and again as the request is stored.
  if (await hasOpenReport(context.db, call.member)) throw new AppError('report_already_open');
  await checkScore({
    context,
    member: call.member,
    signal,
    // A write of its own, since the draft is made from what it stores.
    commit: async (work) =>
      found(
        await withMember(context, call.member.id, (tx, member) => {
          requireAccess(member, routes['POST /reports']);
          return work(tx, member);
        }),
      ),
  });
  const summaries = await loadSummaries(context, context.db, call.member);
  const file = creditFileOf(summaries);
  const draft: ReportDraft = {
    ...draftReport(await bureauFactsOf(context, summaries), language),
    id: newId(),
    userId: call.member.id,
    status: 'requested',
    revision: 0,
    language,
    basis: file.latest && reportBasis.parse(file.latest),
    createdAt: context.clock.now().toISOString(),
    publishedAt: null,
  };
  return call.commit(async (tx, member) => {
    if (!(await insertReport(tx, member, draft))) throw new AppError('report_already_open');
    return asMemberSees(draft);
  });
}

export async function readReport({ context, member }: ReadCall, id: string): Promise<Report> {
  return asMemberSees(found(await findDraft(context.db, member, id)));
}

export async function listReports(
  { context, member }: ReadCall,
  query: PageQuery,
): Promise<Page<Report>> {
  const { items, nextCursor } = await listDrafts(context, member, query);
  return { items: items.map(asMemberSees), nextCursor };
}
