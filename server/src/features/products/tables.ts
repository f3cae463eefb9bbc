import type { InstitutionKind } from '@csf/contract/institutions/schemas';
import type { ProductKind } from '@csf/contract/products/schemas';
import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { DisclosedProduct } from '../../providers/finlife/disclosure';

/** Public figures, so nothing is sealed. The other columns are drawn from `listing`, to search by. */
export const products = pgTable(
  'products',
  {
    id: text().primaryKey(),
    kind: text().$type<ProductKind>().notNull(),
    demo: boolean().notNull(),
    edition: text().notNull(),
    institutionId: text().notNull(),
    institutionKind: text().$type<InstitutionKind>().notNull(),
    searchText: text().notNull(),
    minAge: integer(),
    maxAge: integer(),
    lastDay: date(),
    /** The rate to rank by: for each term in months or each score band, and `overall`. */
    rates: jsonb().$type<Record<string, number | null>>().notNull(),
    listing: jsonb().$type<DisclosedProduct>().notNull(),
  },
  (table) => [index('products_kind').on(table.kind)],
);
