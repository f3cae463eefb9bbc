import type { ReactElement } from 'react';
import { MonthStepper } from '@/components/base/MonthStepper';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { CardList } from '@/components/cards/CardList';
import { CoverageNotice } from '@/components/cards/CoverageNotice';
import { DayCard } from '@/components/cards/DayCard';
import { MonthTotalCard } from '@/components/cards/MonthTotalCard';
import { NoCards } from '@/components/cards/NoCards';
import { TransactionsHeader } from '@/components/cards/TransactionsHeader';
import { cardsText } from '@/components/cards/words';
import { useSpending } from '@/hooks/cards/useSpending';
import { useText } from '@/hooks/useText';

export function SpendingScreen(): ReactElement {
  const text = useText(cardsText);
  const { cards, transactions, days, stepper, cardId, chooseCard, refresh } = useSpending();
  return (
    <Page
      title={text.title}
      below={stepper && <MonthStepper {...stepper} />}
      query={cards}
      onRefresh={refresh}
      list={{
        items: days,
        keyOf: ({ day }) => day,
        renderItem: (day) => <DayCard {...day} />,
        paging: transactions,
      }}
    >
      <QueryState query={cards}>
        {(month) =>
          month.items.length === 0 ? (
            <NoCards />
          ) : (
            <>
              <CoverageNotice coverage={month.coverage} />
              <MonthTotalCard {...month} />
              <CardList cards={month.items} />
              <TransactionsHeader
                cards={month.items}
                cardId={cardId}
                onChoose={chooseCard}
                isEmpty={transactions.currentData !== undefined && days.length === 0}
              />
              {/* The rows themselves are the page's list. */}
              <QueryState query={transactions}>{() => null}</QueryState>
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
