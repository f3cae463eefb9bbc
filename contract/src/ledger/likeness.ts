import { findInstitution } from '../institutions/directory';
import { sumOf } from '../sums';
import { seoulDay } from '../time/seoul';
import type { Entry } from './entries';
import type { SourcedHolding } from './holdings';
import { pairRows, sameMinute, sameMoney } from './pair-rows';

/** All that share one key, and so are one account for certain. */
export type Sightings = readonly SourcedHolding[];

/** How the rows of two accounts compare, over some days on which both have any. */
export interface RowLikeness {
  /** The rows that could have matched. */
  compared: number;
  byAmount: number;
  byTime: number;
  byBalance: number;
}

export interface Likeness {
  verdict: 'same' | 'unclear';
  /** The stronger of two claims on one account wins. */
  strength: number;
}

const ENOUGH_ROWS = 3;
const ROUND_WON = 10_000;
const STRENGTH = { number: 1_000_000, rows: 1_000, balance: 100, name: 10 };

function sameBalance(entry: Entry): string | undefined {
  return entry.balance === undefined ? undefined : `${sameMoney(entry)} ${entry.balance}`;
}

export function compareRows(days: readonly (readonly [Entry[], Entry[]])[]): RowLikeness {
  const count = (keyOf: (entry: Entry) => string | undefined): number =>
    sumOf(days, ([ones, others]) => pairRows(ones, others, [{ keyOf }]).partners.size);
  return {
    compared: sumOf(days, ([ones, others]) => Math.min(ones.length, others.length)),
    byAmount: count(sameMoney),
    byTime: count(sameMinute),
    byBalance: count(sameBalance),
  };
}

function anyPair(
  ones: Sightings,
  others: Sightings,
  test: (one: SourcedHolding, other: SourcedHolding) => boolean,
): boolean {
  return ones.some((one) => others.some((other) => test(one, other) || test(other, one)));
}

function bothDiffer(one: string | null, other: string | null): boolean {
  return one !== null && other !== null && one !== other;
}

/**
 * Another app names a row's account only by its product. Where two of its assets share that name,
 * the rows are a holding with no balance, which is one of the two.
 */
function isRowsOf(rows: SourcedHolding, asset: SourcedHolding): boolean {
  return (
    rows.source === 'app' &&
    rows.sourceId === asset.sourceId &&
    balanceOf(rows) === null &&
    balanceOf(asset) !== null &&
    productName(rows) === productName(asset)
  );
}

export function areNamesakes(ones: Sightings, others: Sightings): boolean {
  return anyPair(ones, others, isRowsOf);
}

/** No source lists one account twice, and no account is linked twice. */
export function mustStayApart(ones: Sightings, others: Sightings): boolean {
  return anyPair(
    ones,
    others,
    (one, other) =>
      one.facts.type !== other.facts.type ||
      (one.sourceId === other.sourceId && !areNamesakes([one], [other])) ||
      (one.source === 'link' && other.source === 'link'),
  );
}

export function couldBeOne(ones: Sightings, others: Sightings): boolean {
  return (
    !mustStayApart(ones, others) &&
    !anyPair(
      ones,
      others,
      (one, other) =>
        bothDiffer(one.institutionId, other.institutionId) || bothDiffer(one.last4, other.last4),
    )
  );
}

export function balanceOf({ facts }: SourcedHolding): number | null {
  return facts.type === 'account' ? facts.balance : null;
}

/** Another app puts the bank's name before the product's. */
function productName({ facts, institutionId }: SourcedHolding): string {
  const owner = findInstitution(institutionId ?? '')?.name ?? '';
  return facts.name.replace(owner, '').replace(/\s/g, '').toUpperCase();
}

function atOneInstitution(one: SourcedHolding, other: SourcedHolding): boolean {
  return one.institutionId !== null && one.institutionId === other.institutionId;
}

/** The balance on which two agree: both as they stand, or where one ends and the next begins. */
function sharedBalance(one: SourcedHolding, other: SourcedHolding): number {
  const balance = balanceOf(one);
  const runsOn = one.asOf && other.covered && seoulDay(one.asOf) <= other.covered.from;
  const agrees = balance === balanceOf(other) || (runsOn && balance === other.opening);
  return agrees ? (balance ?? 0) : 0;
}

function rowsAgree({ compared, byAmount, byTime, byBalance }: RowLikeness): boolean {
  return (
    byBalance >= Math.max(1, compared / 2) ||
    byTime >= Math.max(ENOUGH_ROWS, compared / 2) ||
    byAmount >= Math.max(2 * ENOUGH_ROWS, compared * 0.8)
  );
}

/** Whether two are one account, or may be. Undefined when nothing suggests it. */
export function likenessOf(
  ones: Sightings,
  others: Sightings,
  rows: RowLikeness,
): Likeness | undefined {
  if (!couldBeOne(ones, others)) return undefined;
  const any = (test: (one: SourcedHolding, other: SourcedHolding) => boolean): boolean =>
    anyPair(ones, others, test);
  const isOneInstitution = any(atOneInstitution);
  const isOneKind = any((one, other) => one.facts.kind === other.facts.kind);
  const hasOneBalance = any((one, other) => sharedBalance(one, other) !== 0);
  const hasOneName = any(
    (one, other) => one.source !== other.source && productName(one) === productName(other),
  );
  const strength =
    STRENGTH.rows * (rows.byAmount + rows.byTime + rows.byBalance) +
    STRENGTH.balance * Number(hasOneBalance) +
    STRENGTH.name * Number(hasOneName) +
    Number(isOneKind);

  // Two files of one account share a key, so files that only end alike prove nothing by it.
  const hasOneNumber = any(
    (one, other) => one.source !== other.source && one.last4 !== null && one.last4 === other.last4,
  );
  if (isOneInstitution && hasOneNumber) {
    return { verdict: 'same', strength: STRENGTH.number + strength };
  }
  if (rowsAgree(rows)) return { verdict: 'same', strength };
  if (rows.compared >= ENOUGH_ROWS && rows.byTime === 0) return undefined;

  const isTyped = any((one) => one.source === 'typed');
  const isTelling = any((one, other) => sharedBalance(one, other) % ROUND_WON !== 0);
  const isSure = isTelling || (isOneInstitution && isOneKind && hasOneBalance && hasOneName);
  if (isSure && !isTyped) return { verdict: 'same', strength };
  const isCard = any((one) => one.facts.type === 'card');
  if (isTyped && isCard && isOneInstitution && isOneKind && hasOneName) {
    return { verdict: 'same', strength };
  }
  const isSuggested =
    areNamesakes(ones, others) || (isOneKind && (isOneInstitution || hasOneBalance || hasOneName));
  return isSuggested || rows.byTime > 0 ? { verdict: 'unclear', strength } : undefined;
}
