import type { Language } from '@csf/contract/language';

export function readDeviceLanguage(): Language {
  return navigator.language.startsWith('ko') ? 'ko' : 'en';
}

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
