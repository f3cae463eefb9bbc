import { cleanText } from '../input/text';
import { CATEGORIES, type Category } from './categories';
import { BRANDS, GATEWAYS, TRADES, type KeywordTable } from './merchant-table';

type Matcher = (name: string) => Category | undefined;

/** A Latin keyword must be a whole word, or `KT` would claim `KT&G` and `CU` `CUCKOO`. */
function patternOf(keyword: string): string {
  const start = /^[A-Z]/.test(keyword) ? '(?<![A-Z])' : '';
  const end = /[A-Z]$/.test(keyword) ? '(?![A-Z&])' : '';
  return start + keyword.replace(/[.+]/g, '\\$&') + end;
}

/** The leftmost keyword decides, and of those the longest: `쿠팡이츠` before `쿠팡`. */
function matcherOf(table: KeywordTable): Matcher {
  const categoryByKeyword = new Map<string, Category>();
  for (const category of CATEGORIES) {
    const keywords = table[category]?.split(/,\s+/) ?? [];
    for (const keyword of keywords) categoryByKeyword.set(keyword, category);
  }
  const longestFirst = [...categoryByKeyword.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.map(patternOf).join('|'));
  return (name) => categoryByKeyword.get(pattern.exec(name)?.[0] ?? '');
}

const matchBrand = matcherOf(BRANDS);
const matchTrade = matcherOf(TRADES);
const matchGateway = matcherOf(GATEWAYS);

/** MyData sends no category, so it comes from the merchant's name. */
export function categoryOf(merchant: string | null): Category {
  if (merchant === null) return 'other';
  // Issuers space Hangul names as they like. Only between Latin words does a space mean something.
  const name = cleanText(merchant)
    .toUpperCase()
    .replace(/(?<![A-Z]) | (?![A-Z])/g, '');
  return matchBrand(name) ?? matchTrade(name) ?? matchGateway(name) ?? 'other';
}
