import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import { withGaps } from '@csf/contract/freshness/combine';
import { seoulDay } from '@csf/contract/time/seoul';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccountSummary } from '@/components/accounts/AccountSummary';
import { EmptyMonth } from '@/components/accounts/EmptyMonth';
import { isFetchingHistory, isTyped, lastMonthOf } from '@/components/accounts/history';
import { TransactionRow } from '@/components/accounts/TransactionRow';
import { accountText } from '@/components/accounts/words';
import { IconButton } from '@/components/base/Button';
import { MonthStepper } from '@/components/base/MonthStepper';
import { Page } from '@/components/base/Page';
import { QueryState, shownData } from '@/components/base/States';
import { useFailureToast } from '@/hooks/useFailureToast';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useAccountHistoryInfiniteQuery, useAccountQuery } from '@/services/api/accounts';
import { gapsOf, itemsOf } from '@/services/api/endpoints';
import { useSyncLinkMutation } from '@/services/api/links';

function dayOf(transaction: AccountTransaction | undefined): string | undefined {
  return transaction && seoulDay(transaction.postedAt);
}

/** Reads the history again whenever a sync has stored more of it. */
function useFollowCount(count: number | undefined, refetch: () => unknown): void {
  const seen = useRef(count);
  useEffect(() => {
    if (seen.current !== undefined && count !== undefined && count !== seen.current) refetch();
    seen.current = count;
  }, [count, refetch]);
}

export function AccountScreen({ navigation, route }: ScreenProps<'Account'>): ReactElement {
  const text = useText(accountText);
  const toastFailure = useFailureToast();
  const params = { id: route.params.id };
  const [chosenMonth, setMonth] = useState<string>();
  const [sync] = useSyncLinkMutation();

  const query = useAccountQuery({ params });
  const account = shownData(query);
  usePolling(query, 'sync', account && isFetchingHistory(account));
  const lastMonth = account && lastMonthOf(account);
  const month = lastMonth && (chosenMonth ?? lastMonth);
  const history = useAccountHistoryInfiniteQuery({ params, query: { month } }, { skip: !month });
  useFollowCount(month ? account?.history.transactionCount : undefined, history.refetch);

  const rows = month ? itemsOf(history.currentData) : [];
  const gaps = gapsOf(history.currentData);
  const linkId = account?.linkId;
  const firstMonth = account?.openedOn?.slice(0, 7);
  const refresh = linkId
    ? () =>
        sync({ params: { id: linkId } })
          .unwrap()
          .catch(toastFailure)
    : undefined;
  const edit = (): void => navigation.navigate('AccountForm', params);

  return (
    <Page
      title={account?.name ?? text.title}
      right={
        account && isTyped(account) && <IconButton icon="create" label={text.edit} onPress={edit} />
      }
      below={
        month && <MonthStepper month={month} min={firstMonth} max={lastMonth} onChange={setMonth} />
      }
      query={query}
      onRefresh={refresh}
      scrollKey={month}
      list={{
        items: rows,
        joined: true,
        paging: history,
        keyOf: (row) => row.id,
        renderItem: (row, index) => (
          <TransactionRow
            transaction={row}
            opensDay={dayOf(row) !== dayOf(rows[index - 1])}
            closesDay={dayOf(row) !== dayOf(rows[index + 1])}
          />
        ),
      }}
    >
      <QueryState query={query}>
        {(shown) => (
          <>
            <AccountSummary
              account={{
                ...shown,
                freshness: withGaps(shown.freshness, gaps),
              }}
              renew={{ link: refresh, typed: edit }}
            />
            {month && (
              <QueryState query={history}>
                {() =>
                  rows.length === 0 &&
                  gaps.length === 0 &&
                  !isFetchingHistory(shown) && (
                    <EmptyMonth
                      month={month}
                      covered={shown.covered}
                      min={firstMonth}
                      onChange={setMonth}
                    />
                  )
                }
              </QueryState>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
