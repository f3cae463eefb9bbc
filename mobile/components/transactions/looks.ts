import type { Language } from '@csf/contract/language';
import { formatMoney } from '@csf/contract/money/format';
import type { Transaction } from '@csf/contract/transactions/schemas';
import type { IconName } from '@/components/base/Icon';
import { CATEGORY_LOOKS } from '@/components/cards/categories';
import type { Tone } from '@/theme';

export function looksOf({ category, role, amount }: Transaction): { icon: IconName; tone: Tone } {
  if (category) return CATEGORY_LOOKS[category];
  if (role === 'own_transfer') return { icon: 'swap-horizontal', tone: 'neutral' };
  if (role === 'card_bill') return { icon: 'card', tone: 'neutral' };
  return amount > 0
    ? { icon: 'arrow-down', tone: 'primary' }
    : { icon: 'arrow-up', tone: 'neutral' };
}

/** A loan's own rows are told by what they did to it. */
export function kindOf({
  type,
  role,
}: Transaction): Transaction['role'] | 'drawdown' | 'repayment' {
  return type === 'drawdown' || type === 'repayment' ? type : role;
}

export function amountWords({ amount, currency }: Transaction, language: Language): string {
  return (amount > 0 ? '+' : '') + formatMoney(amount, currency, language);
}

export function heldWords({ name, maskedNumber }: Transaction['account']): string {
  const digits = /\d{3,4}$/.exec(maskedNumber)?.[0];
  return digits && !name.includes(digits) ? `${name} (${digits})` : name;
}
