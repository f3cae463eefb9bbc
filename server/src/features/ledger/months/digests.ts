import { hash } from 'node:crypto';
import * as merchantTable from '@csf/contract/cards/merchant-table';
import type { Entry } from '@csf/contract/ledger/entries';
import { touchesMonth } from '@csf/contract/ledger/periods';
import { figuresOf, type MonthFigures } from '@csf/contract/transactions/month-figures';
import { type MonthBalance, monthBalanceOf } from '@csf/contract/transactions/net-worth';
import { type MonthWords, wordsOf } from '@csf/contract/transactions/search';
import type { Db } from '../../../platform/db/database';
import { found } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import type { Ledger } from '../books';
import { type BookLine, everyDayOfLines } from '../days/lines';
import { daysOf, periodOfMonths } from '../days/places';
import { monthDigests } from '../tables';
import { claimMonth, loadParts, type PartName, saveDigest } from './repository';

/** Raise it whenever a part's shape, or a rule behind it, changes. */
const VERSION = 3;
const RULES = hash('sha256', JSON.stringify([VERSION, merchantTable]));

/** What readers need of a month, so that none has to open its days. Each part is sealed apart. */
interface Digest {
  figures: MonthFigures;
  /** By account id. */
  balances: Record<string, MonthBalance | undefined>;
  words: MonthWords;
}

async function buildDigest(
  db: Db,
  member: Account,
  ledger: Ledger,
  month: string,
): Promise<Digest> {
  const days: BookLine[][] = [];
  const rowsOf = new Map<string, Entry[][]>();
  const wanted = { days: daysOf(periodOfMonths(month, month)) };
  for await (const { lines, told } of everyDayOfLines(db, member, ledger, wanted)) {
    days.push(lines);
    for (const { book, entries } of told) {
      if (book.facts.type === 'account')
        rowsOf.set(book.id, [...(rowsOf.get(book.id) ?? []), entries]);
    }
  }
  const lines = days.flat();
  return {
    figures: figuresOf(lines, ledger.books),
    balances: Object.fromEntries(
      [...rowsOf].map(([id, rows]) => [id, monthBalanceOf(rows.flat())]),
    ),
    words: wordsOf(lines),
  };
}

/** Everything but the days and the edits that decides how a month reads, such as the grouping. */
function basisFor(member: Account, { books }: Ledger): (month: string) => string {
  const grouping = books.map(
    ({ id, institutionId, excluded, facts, holdings, covered, lateRefunds }) => {
      const kind = facts.type === 'card' ? facts.kind : facts.product;
      const told = holdings.map((each) => `${each.id}${each.hidesText ? '*' : ''}`);
      return `${id} ${institutionId} ${excluded} ${kind} ${covered.length > 0} ${told.join()} ${facts.name} ${JSON.stringify(lateRefunds)}`;
    },
  );
  const common = member.vault.hash('digest', [RULES, ...grouping].join('\n')).toString('base64');
  // Only these decide whether a refund has been taken off its purchase already.
  const reaches = books
    .filter(({ facts, holdings }) => facts.kind === 'debit' || holdings.length > 1)
    .flatMap(({ holdings }) =>
      holdings.flatMap(({ covered }) => (covered ? [covered.from, covered.to] : [])),
    );
  return (month) => {
    const within = reaches.map((day) => (day.startsWith(month) ? day : day < month));
    return hash('sha256', common + within.join(), 'base64');
  };
}

async function rebuild(
  db: Db,
  member: Account,
  ledger: Ledger,
  month: string,
  basis: string,
): Promise<Digest> {
  // Any month can be asked for, and most hold nothing.
  if (!ledger.books.some(({ covered }) => touchesMonth(covered, month)))
    return buildDigest(db, member, ledger, month);
  const claim = await claimMonth(db, member.id, month);
  const digest = await buildDigest(db, member, ledger, month);
  const seal = (part: PartName): Uint8Array =>
    member.vault.seal(digest[part], monthDigests, `${month}:${part}`);
  await saveDigest(db, {
    memberId: member.id,
    claim,
    basis,
    figures: seal('figures'),
    balances: seal('balances'),
    words: seal('words'),
  });
  return digest;
}

/** One part of each month's digest, in their order. A missing or outdated one is built and kept. */
export async function readMonths<Part extends PartName>(
  db: Db,
  member: Account,
  ledger: Ledger,
  part: Part,
  months: string[],
): Promise<Digest[Part][]> {
  const basisOf = basisFor(member, ledger);
  const stored = await loadParts(db, member.id, part, months);
  const parts: Digest[Part][] = [];
  for (const month of months) {
    const basis = basisOf(month);
    const sealed = stored.find((row) => row.month === month && row.basis === basis)?.sealed;
    const kept =
      sealed && member.vault.openIfIntact<Digest[Part]>(sealed, monthDigests, `${month}:${part}`);
    parts.push(kept ?? (await rebuild(db, member, ledger, month, basis))[part]);
  }
  return parts;
}

export async function readMonth<Part extends PartName>(
  db: Db,
  member: Account,
  ledger: Ledger,
  part: Part,
  month: string,
): Promise<Digest[Part]> {
  const [contents] = await readMonths(db, member, ledger, part, [month]);
  return found(contents);
}
