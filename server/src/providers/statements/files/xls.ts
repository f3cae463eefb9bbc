import { type CellObject, read, set_cptable } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import { type Cell, rowCollector, type Sheet } from './sheet';

// Excel 95 workbooks hold their text in CP949.
set_cptable(codePages);

function toCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') return '#ERROR';
  return typeof cell?.v === 'number' ? cell.v : cell?.v?.toString();
}

export function readXls(bytes: Buffer): Sheet[] {
  const workbook = read(bytes, { dense: true, cellText: false, cellFormula: false });
  const collect = rowCollector();
  return workbook.SheetNames.map((name) => {
    const sheet: Sheet = { name, rows: [], countsFrom1904: workbook.Workbook?.WBProps?.date1904 };
    const rows: CellObject[][] = workbook.Sheets[name]?.['!data'] ?? [];
    rows.forEach((cells, at) => collect(sheet, { number: at + 1, cells: cells.map(toCell) }));
    return sheet;
  });
}
