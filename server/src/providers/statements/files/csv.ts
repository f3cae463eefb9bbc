import { parse } from 'csv-parse/sync';
import { rowCollector, type Sheet } from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const WORDS_ONLY = /^\D*\p{L}\D*$/u;
/** How a spreadsheet is told to keep a value as text. */
const KEPT_AS_TEXT = /^="(.*)"$/s;

/** The one that splits a line into the most words. Counting would mistake the commas of amounts. */
function separatorOf(text: string): string {
  const lines = text.slice(0, 20_000).split(/[\r\n]+/, 100);
  const words = SEPARATORS.map((separator) =>
    Math.max(
      ...lines.map((line) => line.split(separator).filter((cell) => WORDS_ONLY.test(cell)).length),
    ),
  );
  return SEPARATORS[words.indexOf(Math.max(...words))] ?? ',';
}

export function readCsv(text: string): Sheet {
  const sheet: Sheet = { name: '', rows: [], delimited: { endsInNewline: /[\r\n]$/.test(text) } };
  const collect = rowCollector();
  let number = 0;
  parse(text, {
    delimiter: separatorOf(text),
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
