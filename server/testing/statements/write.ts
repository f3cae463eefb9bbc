import { type BookType, utils, write } from '@e965/xlsx';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import office from 'officecrypto-tool';

export type Cells = (string | number | null)[][];

/** Rows written as `a|b|#12`, where `#` marks a number. */
export function cellsOf(...lines: string[]): Cells {
  return lines.map((line) =>
    line.split('|').map((cell) => (cell.startsWith('#') ? Number(cell.slice(1)) : cell || null)),
  );
}

/** With shared strings, as Excel saves one. */
export function workbookOf(sheets: Record<string, Cells>, bookType: BookType = 'xlsx'): Buffer {
  const workbook = utils.book_new();
  for (const [name, cells] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(cells, { dense: true }), name);
  }
  return write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true });
}

export function encrypted(workbook: Buffer, password: string, scheme = 'agile'): Buffer {
  return office.encrypt(workbook, { password, ...(scheme === 'standard' && { type: scheme }) });
}

export function csvOf(cells: Cells, separator = ','): string {
  const quote = (text: string): string =>
    text.includes(separator) || /["\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  const lines = cells.map((row) => Array.from(row, (cell) => quote(String(cell ?? ''))));
  return lines.map((line) => `${line.join(separator)}\r\n`).join('');
}

export function htmlOf(...tables: Cells[]): Buffer {
  const rowOf = (row: Cells[number]): string =>
    row.map((cell) => `<td>${cell ?? '&nbsp;'}</td>`).join('');
  const html = tables.map((rows) => `<table><tr>${rows.map(rowOf).join('</tr><tr>')}</tr></table>`);
  return Buffer.from(`\r\n\r\n<html><body>${html.join('')}</body></html>`);
}

export async function zipOf(
  files: Record<string, Uint8Array>,
  options: { password?: string; zipCrypto?: boolean } = {},
): Promise<Buffer> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [name, bytes] of Object.entries(files)) {
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(bytes)));
  }
  return Buffer.from(await zip.close());
}
