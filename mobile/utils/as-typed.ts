import { formatNumber } from '@csf/contract/money/format';

/** An amount as a form's field holds it. Empty where there is none. */
export function asTyped(won: number | null | undefined): string {
  return typeof won === 'number' ? formatNumber(won) : '';
}
