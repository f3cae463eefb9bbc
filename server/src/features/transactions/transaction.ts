import type { InputOf } from '@csf/contract/client';
import { purchaseOf } from '@csf/contract/ledger/purchases';
import type { Page } from '@csf/contract/route';
import {
  type CategoryChange,
  reversedEnd,
  type Transaction,
} from '@csf/contract/transactions/schemas';
import { pageSize } from '../../platform/db/paging';
import { AppError } from '../../platform/errors';
import type { MemberCall, ReadCall } from '../../platform/http/call';
import {
  type Book,
  type BookLine,
  editCategory,
  findLine,
  loadLedger,
  presentEntry,
  searchLines,
} from '../ledger/service';

function toHeld({ id, institutionId, facts }: Book): Transaction['account'] {
  return {
    id,
    type: facts.type,
    name: facts.name,
    maskedNumber: facts.maskedNumber,
    institutionId,
  };
}

function toTransaction({ id, book, entry, role, category, edit, paidFrom }: BookLine): Transaction {
  return {
    ...presentEntry(book.id, entry),
    id,
    account: toHeld(book),
    role,
    category: category ?? null,
    categoryScope: edit?.scope ?? null,
    purchase: role === 'purchase' ? purchaseOf(entry) : null,
    paidFrom: paidFrom ? toHeld(paidFrom.book) : null,
    balance: (paidFrom?.entry ?? entry).balance ?? null,
    note: entry.note ?? paidFrom?.entry.note ?? null,
    reference: entry.reference ?? null,
    counterparty: entry.counterparty?.name ?? null,
  };
}

export async function searchTransactions(
  call: ReadCall,
  query: InputOf<'GET /transactions'>['query'],
): Promise<Page<Transaction>> {
  const field = reversedEnd(query);
  if (field) throw new AppError('range_reversed', { field });
  const size = pageSize(call.context, query);
  const ledger = await loadLedger(call.context.db, call.member);
  const page = await searchLines(call, ledger, { ...query, size });
  return { ...page, items: page.items.map(toTransaction) };
}

export async function getTransaction(
  { context: { db }, member }: ReadCall,
  id: string,
): Promise<Transaction> {
  return toTransaction((await findLine(db, member, await loadLedger(db, member), id)).line);
}

export function changeCategory(
  call: MemberCall<Transaction>,
  id: string,
  change: CategoryChange,
): Promise<Transaction> {
  return call.commit(async (tx, member) => {
    const ledger = await loadLedger(tx, member);
    await editCategory(tx, member, ledger, id, change);
    return toTransaction((await findLine(tx, member, ledger, id)).line);
  });
}
