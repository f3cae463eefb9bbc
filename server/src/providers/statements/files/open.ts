import { fileTypeFromBuffer } from 'file-type';
import { AppError } from '../../../platform/errors';
import type { StatementFile } from '../types';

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

/** Whatever a library cannot make sense of, in a file of its own kind, is damage. */
async function orDamaged<Result>(read: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('file_cut_off');
  }
}

async function open(bytes: Buffer, names: string[], passwords: string[]): Promise<OpenedFile> {
  if (bytes.length === 0) throw new AppError('file_empty');
  const kind = (await orDamaged(() => fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES))))?.ext;

  if (kind === 'zip') {
    const entries = await orDamaged(() => listZip(bytes));
    if (isWorkbook(entries)) return { sheets: await orDamaged(() => readXlsx(entries)), names };
    if (names.length > 1) throw new AppError('statement_kind_unknown', { kind });
    const inner = await orDamaged(() => unpackOnlyFile(entries, passwords));
    return open(inner.bytes, [inner.name, ...names], passwords);
  }
  // The other readers load their libraries only when they are needed.
  if (kind === 'cfb') {
    const { decryptOffice } = await import('./office');
    const { workbook, isBinary } = await orDamaged(() => decryptOffice(bytes, passwords));
    if (!isBinary)
      return { sheets: await orDamaged(() => listZip(workbook).then(readXlsx)), names };
    const { readXls } = await import('./xls');
    return { sheets: await orDamaged(() => readXls(workbook)), names };
  }
  if (kind === 'pdf') throw new AppError('statement_is_pdf');
  // Text has no signature, and may start like another kind: UTF-16 passes for MPEG audio.
  const { readText } = await import('./text');
  const sheet = await orDamaged(() => readText(bytes));
  if (!sheet) throw new AppError('statement_kind_unknown', { kind: kind ?? 'binary' });
  return { sheets: [sheet], names };
}

/** The cells of a file, whatever its extension claims it to be. */
export function openFile(
  { bytes, fileName }: StatementFile,
  passwords: string[],
): Promise<OpenedFile> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return open(buffer, [fileName], passwords);
}
