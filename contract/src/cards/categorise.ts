import { cleanText } from '../input/text';
import { CATEGORIES, type Category } from './categories';
import { BRANDS, GATEWAYS, PREMISES, TRADES, type KeywordTable } from './merchant-table';

type Matcher = (name: string) => Category | undefined;

/** A Latin keyword must be a whole word, or `KT` would claim `KT&G` and `CU` `CUCKOO`. */
function patternOf(keyword: string): string {
  const start = /^[A-Z]/.test(keyword) ? '(?<![A-Z])' : '';
  const end = /[A-Z]$/.test(keyword) ? '(?![A-Z&])' : '';
  return start + keyword.replace(/[.+]/g, '\\$&') + end;
}

/** The leftmost keyword decides, and of those the longest: `쿠팡이츠` before `쿠팡`. */
function matcherOf(table: KeywordTable, ending = ''): Matcher {
  const categoryByKeyword = new Map<string, Category>();
  for (const category of CATEGORIES) {
    const keywords = table[category]?.split(/,\s+/) ?? [];
    for (const keyword of keywords) categoryByKeyword.set(keyword, category);
  }
  const longestFirst = [...categoryByKeyword.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`(?:${longestFirst.map(patternOf).join('|')})${ending}`);
  return (name) => categoryByKeyword.get(pattern.exec(name)?.[0] ?? '');
}

const matchPremises = matcherOf(PREMISES, '$');
const matchBrand = matcherOf(BRANDS);
const matchTrade = matcherOf({ ...TRADES, ...PREMISES });
const matchGateway = matcherOf(GATEWAYS);

/** The last word of `온누리약국 이마트점` says where the shop stands, not what it sells. */
const BRANCH = / \S+점$/;

/** Issuers space Hangul names as they like. Only between Latin words does a space mean something. */
function closeUp(words: string): string {
  return words.replace(/(?<![A-Z]) | (?![A-Z])/g, '');
}

function matchShop(name: string): Category | undefined {
  return matchPremises(name) ?? matchBrand(name) ?? matchTrade(name);
}

/** MyData sends no category, so it comes from the merchant's name. */
export function categoryOf(merchant: string | null): Category {
  if (merchant === null) return 'other';
  const words = cleanText(merchant).toUpperCase();
  const name = closeUp(words);
  const shop = matchShop(closeUp(words.replace(BRANCH, ''))) ?? matchShop(name);
  return shop ?? matchGateway(name) ?? 'other';
}
