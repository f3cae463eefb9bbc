import type { Reading } from './reading';
import { cleanText } from './text';

/** Hangul names lose their spaces. Latin ones keep them, in capitals, as on a residence card. */
export function readName(text: string): Reading<string> {
  // Phones curl the apostrophe as it is typed.
  const name = cleanText(text).replace(/[‘’]/g, "'");
  if (name === '') return { ok: false, problem: 'name_empty' };
  const joined = name.replaceAll(' ', '');
  if (/^[가-힣]{2,30}$/.test(joined)) return { ok: true, value: joined };
  if (/^[a-z][a-z '.-]{0,78}[a-z.]$/i.test(name)) return { ok: true, value: name.toUpperCase() };
  return { ok: false, problem: /^[가-힣a-z]$/i.test(joined) ? 'name_short' : 'name_invalid' };
}
