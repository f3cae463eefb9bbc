import { z } from 'zod';
import type { Reading } from './reading';
import { cleanText } from './text';

const MAX_EMAIL_LENGTH = 254;
export const PASSWORD_LENGTH = { min: 8, max: 128 };

export function readEmail(text: string): Reading<string> {
  const email = cleanText(text).toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email)
    ? { ok: true, value: email }
    : { ok: false, problem: 'email_invalid' };
}

/** Composed and decomposed Hangul look alike but would hash differently. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function readNewPassword(text: string): Reading<string> {
  const password = normalizePassword(text);
  const { length } = [...password];
  return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max
    ? { ok: true, value: password }
    : { ok: false, problem: 'password_length' };
}

export function readCode(text: string): Reading<string> {
  // Text messages put the code in brackets, which get pasted with it.
  const code = cleanText(text).replace(/[ [\]-]/g, '');
  return /^\d{6}$/.test(code) ? { ok: true, value: code } : { ok: false, problem: 'code_invalid' };
}
