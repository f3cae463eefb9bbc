import type { Account, AccountKind, AccountProduct } from '@csf/contract/accounts/schemas';
import { memo, type ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { useDetail } from '@/navigation/useDetail';
import type { Tone } from '@/theme';
import { AccountMarks } from './AccountMarks';
import { balanceLines, debtWithTerms, hasBalance } from './amounts';
import { accountText } from './words';

const KIND_LOOKS: Record<AccountKind, { icon: IconName; tone: Tone }> = {
  deposit: { icon: 'wallet', tone: 'primary' },
  savings: { icon: 'trending-up', tone: 'success' },
  investment: { icon: 'stats-chart', tone: 'secondary' },
  property: { icon: 'home', tone: 'secondary' },
  other: { icon: 'folder', tone: 'secondary' },
  loan: { icon: 'cash', tone: 'warning' },
};

const PRODUCT_ICONS: Partial<Record<AccountProduct, IconName>> = {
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
};

/** The one thing beside the balance that a holder of this product looks for. */
function useNote(account: Account): string | undefined {
  const text = useText(accountText);
  const format = useFormat();
  const { product, instalments, rate } = account;
  const debt = debtWithTerms(account);
  if (instalments) {
    return text.paidOf(instalments.paid, instalments.total, product === 'weekly_savings');
  }
  if (product === 'overdraft' && debt) return `${text.limit} ${format.wonSummary(debt.principal)}`;
  return rate && product !== 'checking' && product !== 'group' ? format.rate(rate) : undefined;
}

export const AccountRow = memo(function AccountRow({
  account,
}: {
  account: Account;
}): ReactElement {
  const text = useText(accountText);
  const detail = useDetail('Account', { id: account.id });
  const [balance, ...otherCurrencies] = balanceLines(account, useLanguage());
  const note = useNote(account);
  const isKnown = hasBalance(account);
  const isCounted = isKnown && !account.excluded;
  const details = [account.maskedNumber, account.balance === null && text.noBalance];
  // A link's own date heads its card.
  const isDatedAbove = account.freshness.sources.every((source) => source === 'link');
  return (
    <Row
      icon={PRODUCT_ICONS[account.product] ?? KIND_LOOKS[account.kind].icon}
      tone={isCounted ? KIND_LOOKS[account.kind].tone : 'neutral'}
      title={account.name}
      subtitle={details.filter(Boolean).join(' · ') || undefined}
      value={isKnown ? balance : undefined}
      valueColor={isCounted ? 'text' : 'subtle'}
      valueNote={otherCurrencies.join(' · ') || note}
      footnote={!isDatedAbove && <AsOf freshness={account.freshness} brief="all" />}
      trailing={false}
      {...detail}
    >
      <AccountMarks item={account} />
    </Row>
  );
});
