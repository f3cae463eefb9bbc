import { coveredBy, freshnessOfMonth, isSpendKnown } from '@csf/contract/cards/known';
import type { MonthOfCards } from '@csf/contract/cards/schemas';
import type { ReactElement, ReactNode } from 'react';
import { EmptyMonth } from '@/components/accounts/EmptyMonth';
import { AsOf } from '@/components/base/AsOf';
import { Card } from '@/components/base/Card';
import { CardList } from './CardList';
import { MonthTotalCard } from './MonthTotalCard';

interface MonthOverviewProps {
  reply: MonthOfCards;
  isRefreshing: boolean;
  onRefresh: () => void;
  onChooseMonth: (month: string) => void;
  /** What heads the purchases, for a month of which any are known. */
  children: ReactNode;
}

export function MonthOverview(props: MonthOverviewProps): ReactElement {
  const { reply, isRefreshing, onRefresh, onChooseMonth, children } = props;
  const { items, month, coverage } = reply;
  const { freshness, isSettled } = freshnessOfMonth(reply);
  const asOf = (
    <AsOf
      freshness={freshness}
      daysCurrent={isSettled ? Infinity : undefined}
      isRefreshing={isRefreshing && !isSettled}
      renew={{ link: onRefresh }}
    />
  );
  if (coverage === 'partial' && !items.some((card) => isSpendKnown(card, month))) {
    return (
      <>
        <EmptyMonth month={month} covered={coveredBy(items)} onChange={onChooseMonth} />
        <Card>{asOf}</Card>
      </>
    );
  }
  return (
    <>
      <MonthTotalCard {...reply}>{asOf}</MonthTotalCard>
      <CardList cards={items} month={month} />
      {children}
    </>
  );
}
