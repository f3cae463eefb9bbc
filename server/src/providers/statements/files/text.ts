import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { AppError } from '../../../platform/errors';
import { readCsv } from './csv';
import { readHtml } from './html';
import type { Sheet } from './sheet';

const SAMPLE_BYTES = 64 * 1024;
const UNICODE = /^UTF-(8|16)/;
const MARKUP = /^\s*<[!?a-z]/i;

function decode(bytes: Buffer): string {
  const guesses = analyse(bytes.subarray(0, SAMPLE_BYTES)).map(({ name }) => name);
  // Korean text is in Unicode or in CP949, which the detector knows only as its subset, EUC-KR.
  return iconv.decode(bytes, guesses.find((name) => UNICODE.test(name)) ?? 'cp949');
}

/** A CSV, or the HTML that some institutions name `.xls`. Null for a file that is no text. */
export function readText(bytes: Buffer): Sheet | null {
  const text = decode(bytes);
  if (text.includes('\0')) return null;
  if (text.endsWith('\uFFFD')) throw new AppError('file_cut_off');
  return MARKUP.test(text) ? readHtml(text) : readCsv(text);
}
