import { parse } from 'csv-parse/sync';
import { rowCollector, type Sheet } from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const WORDS_ONLY = /^(?=.*\p{L})\D*$/u;
/** How a spreadsheet is told to keep a value as text. */
const KEPT_AS_TEXT = /^="(.*)"$/s;

/** By the line that splits into the most words. Counting would mistake the commas of amounts. */
function shapeOf(text: string): { separator: string; width: number } {
  const lines = text.slice(0, 20_000).split(/[\r\n]+/, 100);
  const splits = SEPARATORS.flatMap((separator) =>
    lines.map((line) => {
      const cells = line.split(separator);
      const words = cells.filter((cell) => WORDS_ONLY.test(cell)).length;
      return { separator, width: cells.length, words };
    }),
  );
  return splits.reduce((best, split) => (split.words > best.words ? split : best));
}

export function readCsv(text: string): Sheet {
  const sheet: Sheet = { name: '', rows: [], delimited: { endsInNewline: /[\r\n]$/.test(text) } };
  const collect = rowCollector();
  const { separator, width } = shapeOf(text);
  // The parser is six times slower on rows that are not as wide as the first, which may be a title.
  const rowZero = `${separator.repeat(width - 1)}\n`;
  let number = -1;
  parse(rowZero + text, {
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: 100_000,
    on_record(record: string[]) {
      number += 1;
      collect(sheet, { number, cells: record.map((cell) => cell.replace(KEPT_AS_TEXT, '$1')) });
      return null;
    },
  });
  return sheet;
}
