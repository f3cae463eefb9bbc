import type { Category } from '../cards/categories';
import { categoryOf, merchantKey } from '../cards/categorise';
import { groupBy } from '../group-by';
import type { Line } from '../ledger/lines';

export const MAX_CATEGORY_EDITS = 5_000;
export const EDIT_SCOPES = ['once', 'merchant'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

/** It describes its purchase, as no source gives one an id and a better source may retell it. */
export interface CategoryEdit {
  category: Category;
  scope: EditScope;
  accountId: string;
  day: string;
  time: string | null;
  reference: string | null;
  amount: number;
  merchant: string | null;
  /** Which it is, oldest first, of the purchases that fit equally well. */
  twin: number;
}

/** Without an edit the category is the automatic one. */
export interface Categorised {
  category: Category;
  edit: CategoryEdit | undefined;
}

export type Categoriser = (day: readonly Line[]) => Map<Line, Categorised>;

function keyOf(merchant: string | null | undefined): string {
  return merchant ? merchantKey(merchant) : '';
}

/** How many things speak for this being the edited purchase. 0 when it cannot be. */
function fitOf(
  edit: Omit<CategoryEdit, 'twin'>,
  { book, entry }: Line,
  isOnKnownCard: boolean,
): number {
  const isSameBook = book.id === edit.accountId;
  const isSameAmount = [entry.amount, entry.firstAmount].includes(edit.amount);
  // An issuer may restate a purchase, or fix its won amount later, under one approval number.
  const isSameApproval =
    book.facts.type === 'card' &&
    entry.reference === edit.reference &&
    entry.amount * edit.amount > 0;
  if ((isOnKnownCard && !isSameBook) || !(isSameAmount || isSameApproval)) return 0;
  const isSameMinute =
    entry.time !== undefined && entry.time.slice(0, 5) === edit.time?.slice(0, 5);
  const isSameMerchant = edit.merchant !== null && keyOf(entry.memo) === keyOf(edit.merchant);
  const lacksTime = !entry.time || !edit.time;
  const isPlausible = isSameApproval || isSameMinute || isSameMerchant || (isSameBook && lacksTime);
  const signs = [
    isSameBook,
    isSameAmount,
    isSameApproval,
    isSameMinute,
    entry.time === edit.time,
    isSameMerchant,
  ];
  return isPlausible ? signs.filter(Boolean).length : 0;
}

/** Oldest first. */
function bestFits(
  edit: Omit<CategoryEdit, 'twin'>,
  day: readonly Line[],
  isOnKnownCard: boolean,
): Line[] {
  const fits = day.map((line) => (line.role === 'purchase' ? fitOf(edit, line, isOnKnownCard) : 0));
  const best = fits.reduce((most, fit) => Math.max(most, fit), 1);
  return day.filter((_, index) => fits[index] === best).reverse();
}

/** An edit on a card stays with it while it is known. One on an account may pass to its card. */
export function categoriser(
  edits: readonly CategoryEdit[],
  cardIds: ReadonlySet<string>,
): Categoriser {
  const byDay = groupBy(edits, ({ day }) => day);
  const rules = new Map(
    edits.filter(({ scope }) => scope === 'merchant').map((edit) => [keyOf(edit.merchant), edit]),
  );
  const byName = new Map<string, Categorised>();
  function byMerchant({ entry: { memo, trade } }: Line): Categorised {
    const name = `${trade}\n${memo}`;
    let known = byName.get(name);
    if (!known) {
      const edit = rules.size > 0 ? rules.get(keyOf(memo)) : undefined;
      known = { category: edit?.category ?? categoryOf(memo ?? null, trade), edit };
      byName.set(name, known);
    }
    return known;
  }

  return (day) => {
    const purchases = day.filter(({ role }) => role === 'purchase');
    const found = new Map(purchases.map((line) => [line, byMerchant(line)]));
    for (const edit of byDay.get(day[0]?.entry.day ?? '') ?? []) {
      const fits = bestFits(edit, purchases, cardIds.has(edit.accountId));
      const line = fits[edit.twin] ?? fits[0];
      if (line) found.set(line, { category: edit.category, edit });
    }
    return found;
  };
}

/** The edits after this change to one of a day's purchases. A null category takes its edit back. */
export function withEdit(
  edits: readonly CategoryEdit[],
  { line, day, present }: { line: Line; day: readonly Line[]; present: CategoryEdit | undefined },
  { category, scope }: { category: Category | null; scope: EditScope },
): CategoryEdit[] {
  if (category === null) return edits.filter((edit) => edit !== present);
  const { book, entry } = line;
  const isReplaced = (edit: CategoryEdit): boolean =>
    scope === 'merchant'
      ? edit === present || keyOf(edit.merchant) === keyOf(entry.memo)
      : edit === present && edit.scope === 'once';
  const described = {
    category,
    scope,
    accountId: book.id,
    day: entry.day,
    time: entry.time ?? null,
    reference: entry.reference ?? null,
    amount: entry.firstAmount ?? entry.amount,
    merchant: entry.memo ?? null,
  };
  const twin = bestFits(described, day, book.facts.type === 'card').indexOf(line);
  return [...edits.filter((edit) => !isReplaced(edit)), { ...described, twin }];
}

const NO_PURCHASE = { accountId: '', day: '', time: null, reference: null, amount: 0, twin: 0 };

/** Edits follow an account that joined another. Of one that is gone, only a merchant's choice stays. */
export function afterAccountsLeft(
  edits: readonly CategoryEdit[],
  goneIds: readonly string[],
  successors: ReadonlyMap<string, string>,
): CategoryEdit[] {
  return edits.flatMap((edit) => {
    if (!goneIds.includes(edit.accountId)) return edit;
    const accountId = successors.get(edit.accountId);
    if (accountId) return { ...edit, accountId };
    return edit.scope === 'merchant' ? { ...edit, ...NO_PURCHASE } : [];
  });
}
