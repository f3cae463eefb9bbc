import type { Language } from '@csf/contract/language';

export type Dictionary<Words> = Record<Language, Words>;

/** Korean sets the shape, so a missing or misspelt English entry fails the type check. */
export function defineText<Words>(text: { ko: Words; en: NoInfer<Words> }): Dictionary<Words> {
  return text;
}
