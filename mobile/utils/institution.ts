import type { Institution } from '@csf/contract/institutions/schemas';
import type { Language } from '@csf/contract/language';

export function institutionNameIn(language: Language, { name, nameEn }: Institution): string {
  return language === 'en' ? (nameEn ?? name) : name;
}

/** For a picker, in the language's own order. */
export function institutionOptions(
  language: Language,
  institutions: readonly Institution[],
): { value: string; label: string }[] {
  return institutions
    .map((each) => ({ value: each.id, label: institutionNameIn(language, each) }))
    .sort((first, second) => first.label.localeCompare(second.label, language));
}

/** The letters that open a name, as in KB국민은행 and iM뱅크, or else its first character. */
export function monogramOf(name: string): string {
  return /^[A-Za-z]?[A-Z]{1,2}(?![a-z])/.exec(name)?.[0] ?? name.charAt(0);
}
