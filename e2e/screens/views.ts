import type { Language } from '@csf/contract/language';
import type { BrowserContextOptions } from '@playwright/test';
import { DESK, PHONE } from '../support/phone';

const SIZES = {
  phone: PHONE,
  small: { ...PHONE, viewport: { width: 320, height: 640 } },
  desk: DESK,
};

export interface View {
  name: string;
  isPersonal: boolean;
  /** The browser's own font size, which is 16 unless a person changes it. */
  fontSize: number;
  options: BrowserContextOptions & { language: Language };
}

function viewOf(name: string): View {
  const match = /^(ko|en)-(light|dark)-(phone|small|desk)(-personal)?$/.exec(name);
  if (!match)
    throw new Error(`VIEWS: "${name}" is not ko|en-light|dark-phone|small|desk[-personal].`);
  const [, language, colorScheme, size, personal] = match;
  return {
    name,
    isPersonal: Boolean(personal),
    fontSize: size === 'small' ? 32 : 16,
    options: { ...SIZES[size], language, colorScheme },
  };
}

export const VIEWS = (process.env.VIEWS ?? 'ko-light-desk,en-dark-small').split(',').map(viewOf);
