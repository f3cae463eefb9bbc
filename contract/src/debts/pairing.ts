import { REGISTRATION_LAG_DAYS } from '../credit/holding';
import { groupBy } from '../group-by';
import { squeezed } from '../institutions/brands';
import { daysApart } from '../time/seoul';
import { byAuthority, type Claim, isFrom } from './claims';

/** A member may remember only the month. */
const RECALL_DAYS = 31;

type Likeness = (first: Claim, second: Claim) => boolean;

function lendersOf(first: Claim, second: Claim): 'same' | 'different' | 'unknown' {
  if (first.institutionId && second.institutionId) {
    return first.institutionId === second.institutionId ? 'same' : 'different';
  }
  if (!first.institutionName || !second.institutionName) return 'unknown';
  return squeezed(first.institutionName) === squeezed(second.institutionName)
    ? 'same'
    : 'different';
}

function agreeOn(
  field: 'accountId' | 'startDate' | 'principal' | 'outstanding' | 'kind',
): Likeness {
  return (first, second) => Boolean(first[field]) && first[field] === second[field];
}

function all(...likenesses: Likeness[]): Likeness {
  return (first, second) => likenesses.every((isAlike) => isAlike(first, second));
}

function startWithin(days: number): Likeness {
  return ({ startDate: first }, { startDate: second }) =>
    Boolean(first && second && daysApart(first, second) <= days);
}

const sameLender: Likeness = (first, second) => lendersOf(first, second) === 'same';
const sameName: Likeness = (first, second) => squeezed(first.name) === squeezed(second.name);
const sameTerms = all(agreeOn('startDate'), agreeOn('principal'));
const kindsFit: Likeness = ({ kind: first }, { kind: second }) =>
  first === second || first === 'other' || second === 'other';
const oneIsTyped: Likeness = (first, second) => [first, second].some(isFrom('typed'));
const oneIsUndated: Likeness = (first, second) => !first.startDate || !second.startDate;
const bothAreOverdrafts: Likeness = (first, second) =>
  first.kind === 'overdraft' && second.kind === 'overdraft';
const bothAreOpen: Likeness = (first, second) => !first.isClosed && !second.isClosed;

/** Surest first. Sources share no key, so likeness is all that there is to go by. */
const LIKENESSES: Likeness[] = [
  agreeOn('accountId'),
  all(sameLender, sameTerms, agreeOn('outstanding')),
  all(sameLender, sameTerms),
  all(sameTerms, agreeOn('outstanding')),
  all(sameLender, agreeOn('startDate'), agreeOn('kind')),
  all(sameLender, agreeOn('startDate'), sameName),
  all(sameLender, agreeOn('principal'), startWithin(REGISTRATION_LAG_DAYS)),
  all(oneIsTyped, kindsFit, sameTerms),
  all(oneIsTyped, kindsFit, agreeOn('principal'), startWithin(RECALL_DAYS)),
  all(oneIsTyped, bothAreOpen, sameLender, agreeOn('principal'), agreeOn('outstanding')),
  all(oneIsUndated, kindsFit, sameName, agreeOn('outstanding')),
  all(oneIsUndated, kindsFit, sameName),
  all(oneIsUndated, sameLender, agreeOn('outstanding')),
  all(oneIsUndated, sameLender, kindsFit, agreeOn('principal')),
  // A statement shows an overdraft only as a balance below zero.
  all(oneIsUndated, sameLender, bothAreOverdrafts),
];

/** Of equal candidates, an open loan takes an open one before one that was closed. */
const sameState: Likeness = (first, second) => Boolean(first.isClosed) === Boolean(second.isClosed);
const TESTS = LIKENESSES.flatMap((isAlike) => [all(sameState, isAlike), isAlike]);

/** A source lists a loan once, which keeps real twins apart. */
function canJoin(group: Claim[], other: Claim[]): boolean {
  return group.every((first) =>
    other.every(
      (second) => first.source !== second.source && lendersOf(first, second) !== 'different',
    ),
  );
}

function joinAlike(groups: Claim[][], isAlike: Likeness): Claim[][] {
  const joined: Claim[][] = [];
  for (const group of groups) {
    const match = joined.find(
      (other) =>
        canJoin(group, other) &&
        group.some((first) => other.some((second) => isAlike(first, second))),
    );
    if (match) match.push(...group);
    else joined.push([...group]);
  }
  return joined;
}

/** The claims that are about one loan, and the id by which the member knows it. */
export interface Pairing {
  id: string;
  /** By authority. */
  claims: Claim[];
}

/** Where loans once taken for one have come apart, the id goes back to the one that brought it. */
function named(groups: Claim[][]): Pairing[] {
  const taken = new Set(groups.flat().map(({ id }) => id));
  return groups.map((claims) => {
    const ownIds = claims.map(({ id }) => id);
    const candidates = [...claims.map(({ knownAs }) => knownAs), ...ownIds];
    const id = candidates.find((each) => ownIds.includes(each) || !taken.has(each)) ?? '';
    taken.add(id);
    return { id, claims };
  });
}

export function pairClaims(claims: readonly Claim[]): Pairing[] {
  const groups = TESTS.reduce(joinAlike, [...groupBy(claims, ({ id }) => id).values()]);
  return named(groups.map((group) => group.sort(byAuthority)));
}
