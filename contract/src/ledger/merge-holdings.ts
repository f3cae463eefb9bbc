import type { AccountState } from '../accounts/schemas';
import type { Period } from './entries';
import { type AccountFacts, type CardFacts, SOURCE_RANK, type SourcedHolding } from './holdings';
import { joinPeriods } from './periods';

/** One account or card, from all that its sources say. */
export interface MergedHolding<Told extends SourcedHolding> {
  facts: AccountFacts | CardFacts;
  state: AccountState;
  institutionId: string | null;
  /** The holding whose figures are shown. */
  newest: Told;
  /** The stretches whose rows some source has given, oldest first. */
  covered: Period[];
}

/** Newest first. */
export function byAge(first: SourcedHolding, second: SourcedHolding): number {
  return (
    (second.asOf ?? '').localeCompare(first.asOf ?? '') ||
    (second.lastRowAt ?? '').localeCompare(first.lastRowAt ?? '')
  );
}

function byRank(first: SourcedHolding, second: SourcedHolding): number {
  return SOURCE_RANK[first.source] - SOURCE_RANK[second.source];
}

/** Settles a tie by contents alone, so that the order of importing changes nothing. */
function byFacts(first: SourcedHolding, second: SourcedHolding): number {
  return JSON.stringify(first.facts).localeCompare(JSON.stringify(second.facts));
}

export function bestFirst(first: SourcedHolding, second: SourcedHolding): number {
  const byFigures = Number(hasFigures(second)) - Number(hasFigures(first));
  return byRank(first, second) || byAge(first, second) || byFigures || byFacts(first, second);
}

function hasFigures({ facts, state }: SourcedHolding): boolean {
  return state !== 'not_consented' && (facts.type === 'card' || facts.balance !== null);
}

/** The holes of an account's files, oldest first, but for those that a whole source fills. */
export function holesIn(holdings: readonly SourcedHolding[]): Period[] {
  const whole = joinPeriods(
    holdings.flatMap(({ covered, holes }) => (covered && !holes ? covered : [])),
  );
  const isFilled = (hole: Period): boolean =>
    whole.some(({ from, to }) => from <= hole.from && hole.to <= to);
  return joinPeriods(holdings.flatMap(({ holes = [] }) => holes).filter((hole) => !isFilled(hole)));
}

/** Another app's export lists every asset, so one that its newest leaves out may have ended. */
export function isUnlisted(
  own: readonly SourcedHolding[],
  all: readonly SourcedHolding[],
): boolean {
  const isListing = (each: SourcedHolding): boolean =>
    each.source === 'app' && each.facts.type === 'account' && hasFigures(each);
  const [newest] = own.toSorted(byAge);
  if (!newest || !own.some(isListing) || own.some(({ source }) => source === 'link')) return false;
  return all.some((each) => isListing(each) && (each.asOf ?? '') > (newest.asOf ?? ''));
}

/** An overdraft is a loan while it is drawn and a deposit otherwise, whichever source saw it last. */
function withBalance(described: AccountFacts, told: AccountFacts): AccountFacts {
  const { kind, balance, debt } = told;
  if (told === described) return described;
  if (![described.product, told.product].includes('overdraft')) return { ...described, balance };
  const line = described.debt ?? debt;
  return {
    ...described,
    kind,
    product: 'overdraft',
    balance,
    debt: line && { ...line, outstanding: debt?.outstanding ?? 0 },
  };
}

function mergeFacts(
  best: SourcedHolding['facts'],
  newestFirst: SourcedHolding['facts'][],
): SourcedHolding['facts'] {
  if (best.type === 'card') {
    const cards = newestFirst.filter((facts) => facts.type === 'card');
    const latest = <Field extends keyof CardFacts>(field: Field): CardFacts[Field] =>
      cards.find((facts) => facts[field] !== null)?.[field] ?? best[field];
    return { ...best, limit: latest('limit'), used: latest('used'), openedOn: latest('openedOn') };
  }
  const [told = best] = newestFirst;
  return told.type === 'account' ? withBalance(best, told) : best;
}

/** The best source names the account, and the newest gives its figures. Only a lender closes it. */
export function mergeHoldings<Told extends SourcedHolding>(
  holdings: readonly [Told, ...Told[]],
): MergedHolding<Told> {
  const ranked = holdings.toSorted(bestFirst);
  const best = ranked[0] ?? holdings[0];
  const newestFirst = ranked.filter(hasFigures).sort(byAge);
  const newest = best.state === 'closed' ? best : (newestFirst[0] ?? best);
  return {
    facts: mergeFacts(
      best.facts,
      newestFirst.map(({ facts }) => facts),
    ),
    state: newest.state,
    institutionId: ranked.find(({ institutionId }) => institutionId)?.institutionId ?? null,
    newest,
    covered: joinPeriods(holdings.flatMap(({ covered }) => covered ?? [])),
  };
}
