import type { Reading } from './reading';
import { cleanText } from './text';

export function readPhone(text: string): Reading<string> {
  const digits = cleanText(text)
    .replace(/[ .()-]/g, '')
    .replace(/^(\+|00)?820?/, '0');
  if (digits === '') return { ok: false, problem: 'phone_empty' };
  if (/^010\d{8}$/.test(digits)) return { ok: true, value: digits };
  if (/^010\d*$/.test(digits)) return { ok: false, problem: 'phone_length' };
  if (/^01[16-9]\d+$/.test(digits)) return { ok: false, problem: 'phone_retired' };
  return { ok: false, problem: 'phone_not_mobile' };
}

export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{3})(\d{4})(\d{4})$/, '$1-$2-$3');
}
