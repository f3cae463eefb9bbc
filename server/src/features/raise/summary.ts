import type { BureauName } from '@csf/contract/credit/schemas';
import type { OpenRaise } from '@csf/contract/home/schemas';
import type { RaiseItem } from '@csf/contract/raise/items';
import { isRequestOpen } from '@csf/contract/raise/outcomes';
import type { Renewal } from '@csf/contract/raise/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { defineSummary, refreshSummary, type Summaries } from '../../platform/summaries';
import type { RecordsApproval } from '../approvals/service';
import { loadFile, saveFile } from './bonuses/repository';
import { itemsUnderWay, type RaiseFile, shownIdOf, type StoredRequest } from './model';
import { findOpenRequests, saveRequest } from './requests/repository';

export interface Raising extends Pick<RaiseFile, 'bureaus' | 'recorded'> {
  open: { requestId: string; bureau: BureauName; underWay: RaiseItem[] }[];
  renewal: Renewal | null;
  /** At the main bureau. */
  openRaise: OpenRaise | null;
}

export function toRenewal({ disclosures, bureaus, validUntil }: RecordsApproval): Renewal {
  return { items: disclosures.map(({ item }) => item), bureaus, approvedUntil: validUntil };
}

/** The one that keeps the member from sending another. The second bureau's never does. */
export function openAtMainBureau(
  context: Context,
  open: StoredRequest[],
): StoredRequest | undefined {
  return open.find(({ bureau }) => bureau === context.settings.BUREAU);
}

function toOpenRaise(request: StoredRequest | undefined): OpenRaise | null {
  if (!request || !isRequestOpen(request.status)) return null;
  const itemCount = request.submissions.length;
  const finishedCount = itemCount - itemsUnderWay(request).length;
  return { id: shownIdOf(request), status: request.status, itemCount, finishedCount };
}

export function raisingFrom(context: Context, file: RaiseFile, open: StoredRequest[]): Raising {
  return {
    bureaus: file.bureaus,
    recorded: file.recorded,
    open: open.map((request) => ({
      requestId: shownIdOf(request),
      bureau: request.bureau,
      underWay: itemsUnderWay(request),
    })),
    renewal: file.renewal && toRenewal(file.renewal),
    openRaise: toOpenRaise(openAtMainBureau(context, open)),
  };
}

export const raiseSummary = defineSummary<Raising>({
  name: 'raise',
  version: 3,
  settings: (context) => context.settings.BUREAU,
  build: async (context, db, member) =>
    raisingFrom(context, await loadFile(db, member), await findOpenRequests(db, member)),
});

export function raisingOf(summaries: Summaries): Raising {
  const none = { bureaus: {}, recorded: [], open: [], renewal: null, openRaise: null };
  return summaries.get(raiseSummary) ?? none;
}

export function openRaiseOf(summaries: Summaries): OpenRaise | null {
  return raisingOf(summaries).openRaise;
}

/** Saves a request, and the summary with it. */
export async function keepRequest(
  context: Context,
  tx: Db,
  member: Account,
  request: StoredRequest,
): Promise<void> {
  await saveRequest(tx, member, request);
  await refreshSummary(context, tx, member, raiseSummary);
}

/** Saves the file, and the summary with it. */
export async function keepFile(
  context: Context,
  tx: Db,
  member: Account,
  file: RaiseFile,
): Promise<void> {
  await saveFile(tx, member, file);
  await refreshSummary(context, tx, member, raiseSummary);
}
