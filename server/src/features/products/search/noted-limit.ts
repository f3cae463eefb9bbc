import { readAmount } from '@csf/contract/input/read-amount';
import type { SavingFigures } from '../../../providers/finlife/disclosure';

const AT_MOST = String.raw`(\d[\d,십백천만억 ]*원)\s*(?:이내|이하|까지)`;

/** A savings plan's limit counts only when it is a month's, and not a day's or a quarter's. */
const LIMITS = {
  savings: new RegExp(String.raw`(?<!개)월\s*(?:최대\s*)?(?:\S+원\s*이상,?\s*)?${AT_MOST}`),
  deposit: new RegExp(String.raw`가입\s*(?:금액|한도)\s*:?\s*(?:\S+원\s*이상,?\s*)?${AT_MOST}`),
};

/** Some banks leave the limit's field empty, and state it in their notes. */
export function notedLimit({ kind, notes }: Pick<SavingFigures, 'kind' | 'notes'>): number | null {
  const reading = readAmount(LIMITS[kind].exec(notes)?.[1] ?? '');
  return reading.ok && reading.value > 0 ? reading.value : null;
}
