import { megabytes, STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import { sumOf } from '@csf/contract/sums';
import { configure, type FileEntry, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { AppError } from '../../../platform/errors';
import { unlock } from './passwords';

configure({ useWebWorkers: false });

const MAX_ENTRIES = 10_000;
const MAC_LITTER = /(^|\/)(__MACOSX\/|\.)/;
const STATEMENT_NAME = /\.(xlsx|xls|csv|tsv)$/i;

export async function listZip(bytes: Uint8Array): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for await (const entry of new ZipReader(new Uint8ArrayReader(bytes)).getEntriesGenerator()) {
    if (!entry.directory) entries.push(entry);
    if (entries.length > MAX_ENTRIES) throw new AppError('file_too_demanding');
  }
  return entries;
}

/** Trusts the stated sizes, since zip.js refuses an entry that unpacks to more than its own. */
export function checkUnpackedSize(entries: FileEntry[], limit: number): void {
  const size = sumOf(entries, (entry) => entry.uncompressedSize);
  if (size > limit) throw new AppError('file_unpacks_too_large', { limit: megabytes(limit) });
}

export async function unpack(
  entry: FileEntry,
  write: (chunk: Uint8Array) => void,
  password?: string,
): Promise<void> {
  await entry.getData(new WritableStream({ write }), { password, checkSignature: true });
}

async function bytesOf(entry: FileEntry, password?: string): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await unpack(entry, (chunk) => chunks.push(chunk), password);
  return Buffer.concat(chunks);
}

/** The one statement that a zip was made to carry. */
export async function unpackOnlyFile(
  entries: FileEntry[],
  passwords: string[],
): Promise<{ name: string; bytes: Buffer }> {
  const files = entries.filter(({ filename }) => !MAC_LITTER.test(filename));
  const wanted =
    files.length === 1 ? files : files.filter(({ filename }) => STATEMENT_NAME.test(filename));
  const [entry] = wanted;
  if (!entry || wanted.length > 1)
    throw new AppError('statement_zip_unclear', { count: wanted.length });
  checkUnpackedSize([entry], STATEMENT_LIMITS.fileBytes);
  // One wrong password in 256 passes ZipCrypto's own check, and then fails as damaged data would.
  const bytes = entry.encrypted
    ? await unlock(passwords, (password) => bytesOf(entry, password).catch(() => null))
    : await bytesOf(entry);
  return { name: entry.filename, bytes };
}
