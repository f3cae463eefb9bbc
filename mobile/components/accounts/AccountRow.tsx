import type { Account, AccountProduct } from '@csf/contract/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { AccountMarks } from './AccountMarks';
import { balanceLines, hasBalance } from './amounts';
import { KIND_TONES } from './Totals';
import { accountText } from './words';

export const PRODUCT_ICONS: Record<AccountProduct, IconName> = {
  checking: 'wallet',
  parking: 'cube',
  coin_box: 'sparkles',
  group: 'people',
  foreign_currency: 'globe',
  overdraft: 'flash',
  time_deposit: 'lock-closed',
  instalment_savings: 'trending-up',
  weekly_savings: 'calendar',
  housing_subscription: 'home',
  loan: 'cash',
  other: 'folder',
};

/** The one thing beside the balance that a holder of this product looks for. */
function useNote(account: Account): string | undefined {
  const text = useText(accountText);
  const format = useFormat();
  const { product, instalments, debt, rate } = account;
  if (instalments) {
    return text.paidOf(instalments.paid, instalments.total, product === 'weekly_savings');
  }
  if (product === 'overdraft' && debt) return `${text.limit} ${format.wonSummary(debt.principal)}`;
  return rate && product !== 'checking' && product !== 'group' ? format.rate(rate) : undefined;
}

export function AccountRow({ account }: { account: Account }): ReactElement {
  const navigation = useNavigation();
  const [balance, ...otherCurrencies] = balanceLines(account, useLanguage());
  const note = useNote(account);
  const isKnown = hasBalance(account);
  const isCounted = isKnown && !account.excluded;
  return (
    <Row
      icon={PRODUCT_ICONS[account.product]}
      tone={isCounted ? KIND_TONES[account.kind] : 'neutral'}
      title={account.name}
      subtitle={account.maskedNumber}
      value={isKnown ? balance : undefined}
      valueColor={isCounted ? 'text' : 'subtle'}
      valueNote={otherCurrencies.join(' · ') || note}
      trailing={false}
      onPress={() => navigation.navigate('Account', { id: account.id })}
    >
      <AccountMarks item={account} />
    </Row>
  );
}
