import { findInstitution } from '@csf/contract/institutions/directory';
import type { SourceKind } from '@csf/contract/freshness/schemas';
import type { Language } from '@csf/contract/language';
import type { Page, PageQuery } from '@csf/contract/route';
import type { Table } from 'drizzle-orm';
import type { ReadCall } from './http/call';

export type Words = Record<Language, string>;
export type Cell = string | number | boolean | Words | null | undefined;

export interface Column<Row> extends Words {
  /** Any other string is text, which a spreadsheet must not read as a number, a date or a formula. */
  holds?: 'day' | 'time' | 'instant';
  cell(row: Row): Cell;
}

/** One kind of record in a member's export. It never holds a token, a hash or a key. */
export interface ExportPart<Row> {
  /** Its key in the JSON file, and its CSV file's name. */
  name: string;
  /** The tables that it accounts for. A test fails for a member's table that none does. */
  tables: Table[];
  /** All at once, or in batches where there can be many. */
  rows(call: ReadCall): Promise<Row[]> | AsyncIterable<Row[]>;
  /** Given for what a person would open in a spreadsheet. */
  columns?: Column<Row>[];
}

/** List it in its feature's `exports`. */
export function defineExport<Row>(part: ExportPart<Row>): ExportPart<Row> {
  return part;
}

export async function* everyPage<Row>(
  { context }: ReadCall,
  list: (query: PageQuery) => Promise<Page<Row>>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit: context.settings.PAGE_LIMIT });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** For a list whose items leave out what only the record's own route gives. */
export async function* inFull<Row>(
  pages: AsyncIterable<{ id: string }[]>,
  read: (id: string) => Promise<Row>,
): AsyncGenerator<Row[]> {
  for await (const page of pages) for (const { id } of page) yield [await read(id)];
}

export const SOURCE_WORDS: Record<SourceKind, Words> = {
  link: { ko: '금융사 연결', en: 'Link' },
  file: { ko: '금융사 파일', en: 'Statement file' },
  app: { ko: '다른 앱의 파일', en: "Another app's file" },
  typed: { ko: '직접 입력', en: 'Typed' },
  bureau: { ko: '신용평가사', en: 'Bureau' },
};

export function institutionWords(id: string | null): Words | undefined {
  const institution = id === null ? undefined : findInstitution(id);
  return institution && { ko: institution.name, en: institution.nameEn ?? institution.name };
}
