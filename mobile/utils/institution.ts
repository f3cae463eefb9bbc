import type { Institution } from '@csf/contract/institutions/schemas';
import type { Language } from '@csf/contract/language';

export function institutionNameIn(language: Language, { name, nameEn }: Institution): string {
  return language === 'en' ? (nameEn ?? name) : name;
}

/** The letters that open a name, as in KB국민은행 and iM뱅크, or else its first character. */
export function monogramOf(name: string): string {
  return /^[A-Za-z]?[A-Z]{1,2}(?![a-z])/.exec(name)?.[0] ?? name.charAt(0);
}
