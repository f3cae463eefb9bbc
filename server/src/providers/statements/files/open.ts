import { fileTypeFromBuffer } from 'file-type';
import { AppError } from '../../../platform/errors';
import type { StatementFile } from '../types';
import { orDamaged } from './damage';
import type { Sheet } from './sheet';
import { isWorkbook, readXlsx } from './xlsx';
import { listZip, unpackOnlyFile } from './zip';

/** Enough for `file-type`, and too little to make it unpack anything large. */
const SIGNATURE_BYTES = 64;

export interface OpenedFile {
  sheets: Sheet[];
  /** The innermost first. */
  names: string[];
}

async function open(bytes: Buffer, names: string[], passwords: string[]): Promise<OpenedFile> {
  if (bytes.length === 0) throw new AppError('file_empty');
  const kind = (await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES)))?.ext;

  if (kind === 'zip') {
    const entries = await listZip(bytes);
    if (isWorkbook(entries)) return { sheets: await readXlsx(entries), names };
    if (names.length > 1) throw new AppError('statement_kind_unknown', { kind });
    const inner = await unpackOnlyFile(entries, passwords);
    return open(inner.bytes, [inner.name, ...names], passwords);
  }
  // The other readers load their libraries only when they are needed.
  if (kind === 'cfb') {
    const { decryptOffice } = await import('./office');
    const { workbook, isBinary } = await decryptOffice(bytes, passwords);
    if (!isBinary) return { sheets: await readXlsx(await listZip(workbook)), names };
    const { readXls } = await import('./xls');
    return { sheets: readXls(workbook), names };
  }
  if (kind === undefined || kind === 'xml') {
    const { readText } = await import('./text');
    return { sheets: [readText(bytes)], names };
  }
  throw kind === 'pdf'
    ? new AppError('statement_is_pdf')
    : new AppError('statement_kind_unknown', { kind });
}

/** The cells of a file, whatever its extension claims it to be. */
export function openFile(
  { bytes, fileName }: StatementFile,
  passwords: string[],
): Promise<OpenedFile> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return orDamaged(() => open(buffer, [fileName], passwords));
}
