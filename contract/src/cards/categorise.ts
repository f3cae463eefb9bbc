import { cleanText } from '../input/text';
import { CATEGORIES, type Category } from './categories';
import {
  BRANDS,
  GATEWAYS,
  PREMISES,
  SOURCE_TRADES,
  TRADES,
  type KeywordTable,
} from './merchant-table';

type Matcher = (name: string) => Category | undefined;

/** Issuers cut a name at about ten characters, or twenty bytes. */
const CUT_LENGTH = 8;
const SHORTEST_STUMP = 3;
/** A Hangul brand this short turns up inside other words, so it must begin one. */
const SHORT_BRAND = /^[가-힣]{2}$/;
/** A trade word before one of these says where the shop stands: `행복분식병원앞점`. */
const LANDMARK = '(?!앞|옆|입구|사거리|[역내]점)';

/** A Latin keyword must be a whole word, or `KT` would claim `KT&G` and `CU` `CUCKOO`. */
function patternOf(keyword: string): string {
  const start = /^[A-Z]/.test(keyword) ? '(?<![A-Z])' : '';
  const end = /[A-Z]$/.test(keyword) ? '(?![A-Z&])' : '';
  return start + keyword.replace(/[.+]/g, '\\$&') + end;
}

function keywordsOf(...tables: KeywordTable[]): Map<string, Category> {
  return new Map(
    tables.flatMap((table) =>
      CATEGORIES.flatMap((category) =>
        (table[category]?.split(/,\s+/) ?? []).map((keyword) => [keyword, category] as const),
      ),
    ),
  );
}

/** Of keywords that start at one place the longest counts: `쿠팡이츠` before `쿠팡`. */
function matcherOf(
  keywords: Map<string, Category>,
  { pick = 0, ending = '', patternFor = patternOf } = {},
): Matcher {
  const longestFirst = [...keywords.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`(?:${longestFirst.map(patternFor).join('|')})${ending}`, 'g');
  return (name) => keywords.get(name.match(pattern)?.at(pick) ?? '');
}

const brands = keywordsOf(BRANDS);
const trades = keywordsOf(TRADES, PREMISES);
const matchPremises = matcherOf(keywordsOf(PREMISES), { ending: '$' });
const matchBrand = matcherOf(brands, {
  patternFor: (brand) => (SHORT_BRAND.test(brand) ? `(?<![가-힣])${brand}` : patternOf(brand)),
});
const matchTrade = matcherOf(trades, { pick: -1, ending: LANDMARK });
const matchGateway = matcherOf(keywordsOf(GATEWAYS));
const matchSourceTrade = matcherOf(keywordsOf(TRADES, PREMISES, SOURCE_TRADES));

/** The beginnings of the longer keywords, for a name that was cut in the middle of one. */
const stumps = new Map(
  [...trades, ...brands].flatMap(([keyword, category]) =>
    Array.from({ length: keyword.length - SHORTEST_STUMP }, (_, extra) => [
      keyword.slice(0, SHORTEST_STUMP + extra),
      category,
    ]),
  ),
);

function matchStump(name: string): Category | undefined {
  for (let start = 0; start <= name.length - SHORTEST_STUMP; start += 1) {
    const stump = name.slice(start);
    const category = /^[가-힣]/.test(stump) ? stumps.get(stump) : undefined;
    if (category) return category;
  }
  return undefined;
}

const LEGAL_FORM = /\((주|유|사|재|의|합)\)|주식회사|유한(책임)?회사|^(의료|사단|재단)법인/g;
/** The last word of `온누리약국 이마트점`, or an open bracket, says where the shop stands. */
const BRANCH = / \S+점$|\([^)]*(점\)|$)/;

/** Issuers space Hangul names as they like. Only between Latin words does a space mean something. */
function closeUp(words: string): string {
  return words.replace(/[()]/g, '').replace(/(?<![A-Z]) | (?![A-Z])/g, '');
}

function fold(text: string): string {
  return cleanText(text).toUpperCase();
}

function matchChain(name: string): Category | undefined {
  return matchPremises(name) ?? matchBrand(name);
}

/** One merchant, however a source spaces it or writes its legal form. */
export function merchantKey(merchant: string): string {
  return fold(merchant)
    .replace(LEGAL_FORM, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * MyData sends no category, so it comes from the merchant's name. A file's own trade is coarser
 * than a known chain, which it may call only 전자상거래, and surer than a word in a shop's name.
 */
export function categoryOf(merchant: string | null, trade: string | null = null): Category {
  const written = fold(merchant ?? '');
  const words = written.replace(LEGAL_FORM, ' ').trim();
  const [shop, name] = [closeUp(words.replace(BRANCH, '')), closeUp(words)];
  return (
    matchChain(shop) ??
    (trade ? matchSourceTrade(closeUp(fold(trade))) : undefined) ??
    matchTrade(shop) ??
    matchChain(name) ??
    matchTrade(name) ??
    (written.length >= CUT_LENGTH ? matchStump(name) : undefined) ??
    matchGateway(name) ??
    'other'
  );
}
