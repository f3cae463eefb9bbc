import { readWon } from '../cells/amounts';
import { dateStyleOf } from '../cells/date-order';
import { isDate, readMoment } from '../cells/dates';
import { textOf, wordOf } from '../cells/text';
import { checkShape } from '../files/shape';
import { type Cell, isBlank, type Row, type Sheet } from '../files/sheet';
import { AMOUNT_FIELDS } from './columns';
import { type Header, isHeading, readHeader } from './header';
import { HEADLESS } from './layouts';
import { isLabelled, readRemarks } from './remarks';
import { isFigure, looksLikeTransaction, refuseStrays, unknownLayout } from './strays';
import { cellOf, type Table } from './table';

const TOTAL = /합계|소계|총계|^총?[\d,]+건|^(SUB|GRAND)?TOTAL$/;
const DATED_TOTAL = /^(총? ?합|[소총일월]) ?계$/;
const MOST_REMARKS = 60;

/** The rows from one heading to the next. */
interface Section {
  header: Header | null;
  rows: Row[];
}

function headlessHeader(first: Row | undefined): Header | null {
  const start = first?.cells.slice(0, 2).findIndex((cell) => readMoment(cell)?.time) ?? -1;
  const amounts = [1, 2, 3].map((offset) => readWon(first?.cells[start + offset]));
  if (start < 0 || amounts.some(Number.isNaN) || amounts.at(-1) === undefined) return null;
  const headings = HEADLESS.headers.flatMap((header) => header.split('|'));
  const header = readHeader([...Array<Cell>(start).fill(''), ...headings]);
  return header && { ...header, layout: HEADLESS };
}

function sectionsOf({ rows }: Sheet): Section[] {
  let section: Section = { header: headlessHeader(rows[0]), rows: [] };
  const sections = [section];
  for (const row of rows) {
    if (isHeading(row.cells)) {
      const header = readHeader(row.cells);
      section = { header, rows: header ? [] : [row] };
      sections.push(section);
    } else section.rows.push(row);
  }
  return sections;
}

/** Whatever might be a transaction is called one, so that it is read or else refuses the file. */
function kindOfRow(header: Header, row: Row): 'transaction' | 'total' | 'remark' {
  const date = textOf(cellOf(header, row, 'date'));
  const memo = textOf(cellOf(header, row, 'memo'));
  const balance = cellOf(header, row, 'balance');
  const amounts = AMOUNT_FIELDS.map((field) => cellOf(header, row, field));
  const hasAmount = amounts.some(isFigure);
  const startsAsDate = date !== undefined && /^\d/.test(date);
  if (memo && DATED_TOTAL.test(memo) && isBlank(balance)) return 'total';
  if (startsAsDate && hasAmount && memo) return 'transaction';

  if (isLabelled(row)) return 'remark';
  if (!isDate(date) && row.cells.some((cell) => TOTAL.test(wordOf(cell)))) return 'total';
  if (hasAmount) return date || memo || textOf(balance) ? 'transaction' : 'total';
  if (startsAsDate && (memo || textOf(balance))) return 'transaction';
  if ((isDate(date) && amounts.some(textOf)) || (memo && isFigure(balance))) return 'transaction';
  return looksLikeTransaction(row) ? 'transaction' : 'remark';
}

function tableOf(sheet: Sheet, header: Header, rows: Row[], around: Row[], today: string): Table {
  const remarks = readRemarks(around, { countsFrom1904: sheet.countsFrom1904 });
  const within = remarks.period ?? { from: '', to: today };
  const dateStyle = dateStyleOf(sheet, rows, [header.columns.date ?? 0], within);
  return { sheetName: sheet.name, header, remarks, dateStyle, transactions: rows, totals: [] };
}

/** Every table of every sheet. Remarks belong to the table after them, or to their sheet's last. */
export function findTables(sheets: Sheet[], today: string): Table[] {
  const tables: Table[] = [];
  let above: Row[] = [];
  for (const sheet of sheets) {
    sectionsOf(sheet).forEach(({ header, rows }, at, sections) => {
      if (!header) {
        refuseStrays(rows);
        above = [...above, ...rows].slice(-MOST_REMARKS);
        return;
      }
      const sorted: Record<ReturnType<typeof kindOfRow>, Row[]> = {
        transaction: [],
        total: [],
        remark: [],
      };
      for (const row of rows) sorted[kindOfRow(header, row)].push(row);
      checkShape(sheet, header.cells, sorted.transaction);
      const below = sorted.remark.slice(-MOST_REMARKS);
      const isLast = at === sections.length - 1;
      const around = isLast ? [...below.filter(isLabelled), ...above] : above;
      const table = tableOf(sheet, header, sorted.transaction, around, today);
      tables.push({ ...table, totals: sorted.total });
      above = isLast ? [] : below;
    });
  }
  if (tables.length === 0)
    throw unknownLayout(sheets.flatMap(({ rows }) => rows.slice(0, MOST_REMARKS)));
  return tables;
}
