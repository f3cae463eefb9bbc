import type { Joining } from '@csf/contract/products/schemas';

type Ages = Pick<Joining, 'minAge' | 'maxAge'>;

const AGE_RANGE = /(\d+)세?(?:이상)?[~∼-]만?(\d+)세(미만)?/;
const AGE_BOUND = /(\d+)세(이상|초과|이하|미만)/g;
/** A sex, a job or a product already held. Institutions also mark such products as open to all. */
const CONDITION = /여성|남성|근무|재직|보유|자녀|군인|수급/;
const BUSINESS = /사업자|법인/;
const INDIVIDUAL = /개인(?!사업자)|제한(없|을두지)/;

function agesIn(words: string): Ages {
  const ages: Ages = { minAge: null, maxAge: null };
  const range = AGE_RANGE.exec(words);
  if (range) return { minAge: Number(range[1]), maxAge: Number(range[2]) - (range[3] ? 1 : 0) };
  for (const [, years, bound] of words.matchAll(AGE_BOUND)) {
    if (bound === '이상') ages.minAge = Number(years);
    if (bound === '초과') ages.minAge = Number(years) + 1;
    if (bound === '이하') ages.maxAge = Number(years);
    if (bound === '미만') ages.maxAge = Number(years) - 1;
  }
  return ages;
}

/**
 * Reads who may join from the institution's own sentence. An age rules a member out, so it is
 * taken only where it is plainly the member's own; any doubt is left to the member as a condition.
 */
export function readJoining(who: string, markedRestricted: boolean): Omit<Joining, 'lastDay'> {
  const words = who.replaceAll(' ', '');
  const ages = agesIn(words);
  const contradictory = (ages.minAge ?? 0) > (ages.maxAge ?? Infinity);
  const doubtful =
    contradictory || (/\d세/.test(words) && /자녀|부모|\d세.*(또는|이거나)만?\d/.test(words));
  const businessOnly = BUSINESS.test(words) && !INDIVIDUAL.test(words);
  return {
    who,
    ...(doubtful ? { minAge: null, maxAge: null } : ages),
    restricted: markedRestricted || doubtful || businessOnly || CONDITION.test(words),
  };
}
