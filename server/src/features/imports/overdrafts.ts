import type { ReportedLoan } from '@csf/contract/debts/report';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { Holding } from '@csf/contract/ledger/holdings';
import { bestFirst, byAge } from '@csf/contract/ledger/merge-holdings';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Member } from '../../platform/members/member';
import { forgetLoans, reportLoans } from '../debts/service';
import { type Book, linkedHolding, loadLedger } from '../ledger/service';

function isOverdraft({ facts }: Pick<Holding, 'facts'>): boolean {
  return facts.type === 'account' && facts.product === 'overdraft';
}

/** What the newest file says is drawn. Nothing drawn is news only of a known overdraft. */
function overdraftOf(book: Book): ReportedLoan[] {
  const [newest] = book.holdings
    .toSorted(bestFirst)
    .sort(byAge)
    .flatMap(({ source, facts, asOf }) => {
      const isFiled = source === 'file' || source === 'app';
      if (!isFiled || facts.type !== 'account' || facts.balance === null || !asOf) return [];
      return { source, asOf, balance: facts.balance, drawn: facts.debt?.outstanding ?? 0 };
    });
  // Another app may show a drawn account at zero, with what is owed among its loans.
  if (!newest || (newest.source === 'app' && newest.balance === 0)) return [];
  const linked = linkedHolding(book);
  const isLinked = linked !== undefined && isOverdraft(linked);
  const isRepaid = newest.drawn === 0 && !isLinked;
  if (isRepaid && !(newest.source === 'file' && book.holdings.some(isOverdraft))) return [];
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
      isClosed: isRepaid,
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
  // Or an overdraft would stay repaid after the file that said so was undone.
  await forgetLoans(context, tx, member, sourceId);
  if (loans.length === 0) return;
  await reportLoans(context, tx, member, {
    sourceId,
    kind: 'file',
    loans,
    wholeListAt: null,
    gaps: [],
  });
}
