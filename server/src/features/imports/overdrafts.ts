import type { ReportedLoan } from '@csf/contract/debts/report';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Member } from '../../platform/members/member';
import { forgetLoans, reportLoans } from '../debts/service';
import { type Book, linkedHolding, loadLedger } from '../ledger/service';

/** What the newest file says is drawn. Nothing drawn is news only where a link knows the overdraft. */
function overdraftOf(book: Book): ReportedLoan[] {
  const [newest] = book.holdings
    .flatMap(({ source, facts, asOf }) => {
      const isFiled = source === 'file' || source === 'app';
      const hasBalance = facts.type === 'account' && facts.balance !== null;
      return isFiled && hasBalance && asOf ? { asOf, drawn: facts.debt?.outstanding ?? 0 } : [];
    })
    .sort((one, other) => other.asOf.localeCompare(one.asOf) || other.drawn - one.drawn);
  const linked = linkedHolding(book)?.facts;
  const isKnown = linked?.type === 'account' && linked.product === 'overdraft';
  if (!newest || (newest.drawn === 0 && !isKnown)) return [];
  const { id, institutionId, facts } = book;
  return [
    {
      id,
      accountId: id,
      institutionId,
      institutionName: findInstitution(institutionId ?? '')?.name ?? '',
      name: facts.name,
      kind: 'overdraft',
      outstanding: newest.drawn,
      asOf: newest.asOf,
    },
  ];
}

/**
 * A balance below zero is a debt. All files speak as one source here, since a later file that
 * shows the account in credit ends what an earlier one told, in whichever order they came.
 */
export async function reportOverdrafts(context: Context, tx: Db, member: Member): Promise<void> {
  const sourceId = member.vault.stableId('imports', 'overdrafts');
  const loans = (await loadLedger(tx, member)).books.flatMap(overdraftOf);
  if (loans.length === 0) return forgetLoans(context, tx, member, sourceId);
  await reportLoans(context, tx, member, {
    sourceId,
    kind: 'file',
    loans,
    wholeListAt: null,
    gaps: [],
  });
}
