import { readBirthDate } from '@csf/contract/input/birth-date';
import { cleanText } from '@csf/contract/input/text';
import { AppError } from '../../../platform/errors';

/** What was typed, and what it may have meant: 1987-11-23 opens a file locked with 871123. */
export function passwordsFrom(typed: string | undefined, today: string): string[] {
  if (!typed?.trim()) return [];
  const clean = cleanText(typed);
  const birthDate = readBirthDate(typed, today);
  const digits = birthDate.ok ? birthDate.value.replaceAll('-', '') : '';
  const spellings = [digits.slice(2), typed, clean, clean.replace(/[ -]/g, ''), digits];
  return [...new Set(spellings)].filter(Boolean);
}

/** `open` gives null for a password that is wrong. */
export async function unlock(
  passwords: string[],
  open: (password: string) => Promise<Buffer | null> | Buffer | null,
): Promise<Buffer> {
  if (passwords.length === 0) throw new AppError('file_password_needed', { field: 'password' });
  for (const password of passwords) {
    const opened = await open(password);
    if (opened) return opened;
  }
  throw new AppError('file_password_wrong', { field: 'password' });
}
