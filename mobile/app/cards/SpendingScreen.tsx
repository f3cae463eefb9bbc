import type { ReactElement } from 'react';
import { MonthStepper } from '@/components/base/MonthStepper';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { DayCard } from '@/components/cards/DayCard';
import { MonthOverview } from '@/components/cards/MonthOverview';
import { NoCards } from '@/components/cards/NoCards';
import { TargetSheet } from '@/components/cards/TargetSheet';
import { TransactionsHeader } from '@/components/cards/TransactionsHeader';
import { cardsText } from '@/components/cards/words';
import { SearchButton } from '@/components/transactions/SearchButton';
import { useSpending } from '@/hooks/cards/useSpending';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';

export function SpendingScreen({ route, navigation }: ScreenProps<'Spending'>): ReactElement {
  const text = useText(cardsText);
  const spending = useSpending();
  const { cards, transactions, days, stepper, cardId, chooseCard, chooseMonth, refresh } = spending;
  const suggestedFor = cards.currentData?.items.find(({ id }) => id === route.params?.card);
  return (
    <Page
      title={text.title}
      right={<SearchButton />}
      below={stepper && <MonthStepper {...stepper} onChange={chooseMonth} />}
      query={cards}
      onRefresh={refresh}
      scrollKey={stepper?.month}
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
            <MonthOverview
              reply={month}
              isRefreshing={spending.isRefreshing}
              onRefresh={refresh}
              onChooseMonth={chooseMonth}
            >
              <TransactionsHeader
                cards={month.items}
                month={month.month}
                cardId={cardId}
                onChoose={chooseCard}
                isEmpty={transactions.currentData !== undefined && days.length === 0}
              />
              {/* The rows themselves are the page's list. */}
              <QueryState query={transactions}>{() => null}</QueryState>
            </MonthOverview>
          )
        }
      </QueryState>
      {suggestedFor && (
        <TargetSheet
          card={suggestedFor}
          suggested={Number(route.params?.target) || undefined}
          onClose={() => navigation.setParams({ card: undefined, target: undefined })}
        />
      )}
    </Page>
  );
}
