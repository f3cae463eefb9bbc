import { cleanText } from '@csf/contract/input/text';
import { findInstitutionByName, INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { ProductQuery } from '@csf/contract/products/schemas';
import { and, eq, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { DisclosedProduct } from '../../../providers/finlife/disclosure';
import type { Match } from './matching';
import { products } from '../tables';

export interface Found {
  rows: { listing: DisclosedProduct; demo: boolean }[];
  total: number;
}

/** Spaces and letter case never decide a match. */
export function searchKey(text: string): string {
  return cleanText(text).replaceAll(' ', '').toLowerCase();
}

const idsByEnglishName = new Map(
  INSTITUTIONS.map(({ id, name, nameEn }) => [searchKey(nameEn ?? name), id]),
);

/** Words that spell an institution's whole name mean that one: "K" and "bank" are in most others' too. */
function matching(words: string[]): SQL[] {
  const [first, ...others] = words;
  if (first === undefined) return [];
  for (let length = words.length; length > 0; length -= 1) {
    const name = words.slice(0, length).join('');
    const id = findInstitutionByName(name)?.id ?? idsByEnglishName.get(name);
    if (id) return [eq(products.institutionId, id), ...matching(words.slice(length))];
  }
  return [sql`strpos(${products.searchText}, ${first}) > 0`, ...matching(others)];
}

function rateAt(slot: string | number): SQL<number | null> {
  return sql`(${products.rates} ->> ${String(slot)}::text)::float8`;
}

/** The rate that the member is shown, and the order in which such rates are best. */
function ranking({ kind, termMonths }: ProductQuery, { band }: Match): { rate: SQL; order: SQL[] } {
  if (kind !== 'loan') {
    const rate = rateAt(termMonths ?? 'overall');
    return { rate, order: [sql`${rate} desc nulls last`] };
  }
  const bandRate = rateAt(band ?? 'overall');
  const average = rateAt('overall');
  // An average is mostly made of better scores, so it must not outrank a rate for this band.
  return { rate: sql`coalesce(${bandRate}, ${average})`, order: [bandRate, average] };
}

/** `eligibilityOf`, for the two outcomes that rule a member out. */
function joinable({ age, today }: Match): SQL {
  return sql`(${age}::int between coalesce(${products.minAge}, 0) and coalesce(${products.maxAge}, 200)) is not false
    and coalesce(${products.lastDay} >= ${today}::date, true)`;
}

function conditions(query: ProductQuery, match: Match, rate: SQL): SQL | undefined {
  const { kind, institutionId, institutionKind, termMonths, minRate, maxRate } = query;
  const words = cleanText(query.q ?? '')
    .split(' ')
    .map(searchKey);
  const hasTerm = kind !== 'loan' && termMonths !== undefined;
  return and(
    eq(products.kind, kind),
    institutionId ? eq(products.institutionId, institutionId) : undefined,
    institutionKind && eq(products.institutionKind, institutionKind),
    hasTerm ? sql`${products.rates} ? ${String(termMonths)}::text` : undefined,
    minRate === undefined ? undefined : gte(rate, minRate),
    maxRate === undefined ? undefined : lte(rate, maxRate),
    query.show === 'joinable' ? joinable(match) : undefined,
    ...matching(words),
  );
}

export async function searchProducts(
  db: Db,
  query: ProductQuery,
  match: Match,
  size: number,
): Promise<Found> {
  const { rate, order } = ranking(query, match);
  const where = conditions(query, match, rate);
  const bestFirst = [...order, sql`${products.id} collate "C"`];
  // Only ids are ranked, so that a late page does not sort every listing before it.
  const pageIds = db
    .select({ id: products.id })
    .from(products)
    .where(where)
    .orderBy(...bestFirst)
    .limit(size)
    .offset(query.cursor ?? 0);
  const [rows, total] = await Promise.all([
    db
      .select({ listing: products.listing, demo: products.demo })
      .from(products)
      .where(inArray(products.id, pageIds))
      .orderBy(...bestFirst),
    db.$count(products, where),
  ]);
  return { rows, total };
}
