import { findInstitution } from '@csf/contract/institutions/directory';
import { type BankRates, SCORE_BANDS } from '@csf/contract/products/rules';
import type { ProductKind } from '@csf/contract/products/schemas';
import { total } from '@csf/contract/sums';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../../../platform/db/database';
import type { DisclosedProduct } from '../../../providers/finlife/disclosure';
import { bestTerm } from '../search/matching';
import { searchKey } from '../search/repository';
import { products } from '../tables';

const BATCH_SIZE = 1000;

export interface StoreCounts {
  added: number;
  updated: number;
  /** Left alone, because the catalogue holds a later disclosure. */
  older: number;
}

function ratesOf({ figures }: DisclosedProduct): Record<string, number | null> {
  if (figures.kind === 'loan') {
    const { average, ...bands } = figures.rates;
    return { ...bands, overall: average ?? null };
  }
  const rateFor = (termMonths?: number): number | null =>
    bestTerm(figures.terms, termMonths)?.rate ?? null;
  const byTerm = figures.terms.map(({ termMonths }) => [termMonths, rateFor(termMonths)]);
  return { ...Object.fromEntries(byTerm), overall: rateFor() };
}

function toRow(listing: DisclosedProduct, demo: boolean): typeof products.$inferInsert {
  const { id, company, name, edition, joining, figures } = listing;
  const names = [company.name, findInstitution(company.id)?.nameEn ?? '', name];
  return {
    id,
    kind: figures.kind,
    demo,
    edition,
    institutionId: company.id,
    institutionKind: company.kind,
    searchText: names.map(searchKey).join(' '),
    minAge: joining.minAge,
    maxAge: joining.maxAge,
    lastDay: joining.lastDay,
    rates: ratesOf(listing),
    listing,
  };
}

const everyNewValue: Record<string, SQL> = Object.fromEntries(
  Object.keys(getTableColumns(products)).map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]),
);

/** The rows as one parameter, which loads several times faster than a parameter for each value. */
function asRecords(rows: (typeof products.$inferInsert)[]): SQL {
  const fields = Object.entries(getTableColumns(products)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
    as given(${sql.join(fields, sql`, `)})`;
}

/** Updates in place. Call it in a transaction, so that a long list goes in whole or not at all. */
export async function storeProducts(
  tx: Db,
  listings: DisclosedProduct[],
  demo: boolean,
): Promise<StoreCounts> {
  const counts = { added: 0, updated: 0, older: 0 };
  for (let start = 0; start < listings.length; start += BATCH_SIZE) {
    const rows = listings.slice(start, start + BATCH_SIZE).map((listing) => toRow(listing, demo));
    const ids = rows.map((row) => row.id);
    const known = await tx.$count(products, inArray(products.id, ids));
    const written = await tx
      .insert(products)
      .select(asRecords(rows))
      .onConflictDoUpdate({
        target: products.id,
        set: everyNewValue,
        setWhere: sql`excluded.edition collate "C" >= ${products.edition}`,
      })
      .returning({ id: products.id });
    const older = rows.length - written.length;
    counts.added += rows.length - known;
    counts.updated += known - older;
    counts.older += older;
  }
  return counts;
}

export async function removeDemoProducts(tx: Db, kind: ProductKind): Promise<void> {
  await tx.delete(products).where(and(eq(products.kind, kind), eq(products.demo, true)));
}

export async function stockedKinds(db: Db): Promise<ProductKind[]> {
  const rows = await db.selectDistinct({ kind: products.kind }).from(products);
  return rows.map((row) => row.kind);
}

export async function loadBankRates(db: Db): Promise<BankRates | null> {
  const rows = await db
    .select({ rates: products.rates, asOf: sql<string>`${products.listing} ->> 'asOf'` })
    .from(products)
    .where(
      and(
        eq(products.kind, 'loan'),
        eq(products.institutionKind, 'bank'),
        sql`${products.listing} -> 'figures' ->> 'loanKind' = 'credit'`,
      ),
    );
  const asOf = rows
    .map((row) => row.asOf)
    .sort()
    .at(-1);
  if (!asOf) return null;
  const byBand: BankRates['byBand'] = {};
  for (const band of SCORE_BANDS) {
    const disclosed = rows.flatMap(({ rates }) => rates[band] ?? []);
    if (disclosed.length > 0)
      byBand[band] = Math.round((total(disclosed) * 100) / disclosed.length) / 100;
  }
  return { byBand, asOf };
}
