import type { Language } from '@csf/contract/language';
import { getLocales } from 'expo-localization';

export function readDeviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en';
}

/** A phone's screen reader tells the language from the text. */
export function declareLanguage(_language: Language): void {}
