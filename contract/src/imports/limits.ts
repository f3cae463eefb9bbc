const MEGABYTE = 1024 * 1024;

export const STATEMENT_LIMITS = {
  fileBytes: 20 * MEGABYTE,
  /** A workbook of 100,000 rows unpacks to about 60 MB. */
  unpackedBytes: 200 * MEGABYTE,
  rows: 100_000,
  /** Accounts, cards and loans in one file. */
  holdings: 300,
};

/** They may be as large together as one file alone. */
export const FILES_AT_ONCE = 20;

export function megabytes(bytes: number): number {
  return Math.round(bytes / MEGABYTE);
}
