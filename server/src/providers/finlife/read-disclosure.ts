import { isDeepStrictEqual } from 'node:util';
import type { ProductKind } from '@csf/contract/products/schemas';
import type { z } from 'zod';
import { DisclosureError, type DisclosedProduct, type Disclosure } from './disclosure';
import { check, readEnvelope } from './envelope';
import { toLoanProduct, toSavingProduct } from './products';
import { loanOption, loanRow, savingOption, savingRow, type Envelope } from './rows';

const KINDS = new Map<string, ProductKind>([
  ['D', 'deposit'],
  ['S', 'savings'],
  ['C', 'loan'],
]);

interface Keyed {
  fin_co_no: string;
  fin_prdt_cd: string;
  crdt_prdt_type?: string;
  dcls_month: string | null;
}

/** A product code repeats across companies, and within one across its kinds of loan. */
function keyOf(row: Keyed): string {
  return [row.fin_co_no, row.fin_prdt_cd, row.crdt_prdt_type ?? ''].join(' ').trim();
}

function readList<Row>(
  result: Envelope,
  list: 'baseList' | 'optionList',
  row: z.ZodType<Row>,
): Row[] {
  const rows = result[list];
  if (!rows) throw new DisclosureError(`result.${list} is missing`);
  return rows.map((entry, index) => check(row, entry, `${list}[${index}]`));
}

function join<Row extends Keyed, Option extends Keyed>(
  rows: Row[],
  options: Option[],
  toProduct: (row: Row, options: Option[]) => DisclosedProduct,
): DisclosedProduct[] {
  const joined = new Map<string, { row: Row; options: Option[] }>();
  for (const [index, row] of rows.entries()) {
    const twin = joined.get(keyOf(row));
    if (twin && !isDeepStrictEqual(twin.row, row)) {
      throw new DisclosureError(`baseList[${index}] repeats ${keyOf(row)} with other contents`);
    }
    joined.set(keyOf(row), { row, options: [] });
  }
  for (const [index, option] of options.entries()) {
    const product = joined.get(keyOf(option));
    if (!product || (option.dcls_month ?? product.row.dcls_month) !== product.row.dcls_month) {
      throw new DisclosureError(
        `optionList[${index}] is for ${keyOf(option)}, which baseList lacks for that month`,
      );
    }
    product.options.push(option);
  }
  return [...joined.values()].map((product) => toProduct(product.row, product.options));
}

function readProducts(result: Envelope, kind: ProductKind): DisclosedProduct[] {
  if (kind === 'loan') {
    const rows = readList(result, 'baseList', loanRow);
    return join(rows, readList(result, 'optionList', loanOption), toLoanProduct);
  }
  const rows = readList(result, 'baseList', savingRow);
  return join(rows, readList(result, 'optionList', savingOption), (row, options) =>
    toSavingProduct(kind, row, options),
  );
}

function hasRate({ figures }: DisclosedProduct): boolean {
  if (figures.kind === 'loan') return Object.keys(figures.rates).length > 0;
  return figures.terms.some((term) => term.rate !== null);
}

function remarksOn(result: Envelope, products: DisclosedProduct[]): string[] {
  const remarks: string[] = [];
  const unrated = products.filter((product) => !hasRate(product)).length;
  if (unrated > 0) remarks.push(`${unrated} without a rate`);
  if ((result.max_page_no ?? 1) > 1) {
    remarks.push(`page ${result.now_page_no ?? '?'} of ${result.max_page_no}`);
  } else if (result.total_count !== null && result.total_count !== products.length) {
    remarks.push(`its total_count says ${result.total_count}`);
  }
  return remarks;
}

/** Reads one saved reply of the FSS's product disclosure API (금융상품한눈에), whole or not at all. */
export function readDisclosure(bytes: Uint8Array): Disclosure {
  const result = readEnvelope(bytes);
  const kind = KINDS.get(result.prdt_div?.toUpperCase() ?? '');
  if (!kind) {
    throw new DisclosureError(
      `result.prdt_div is ${result.prdt_div ?? 'missing'}. Only deposits (D), savings (S) and credit loans (C) are read`,
    );
  }
  const products = readProducts(result, kind);
  return { kind, products, remarks: remarksOn(result, products) };
}
