import { useState, type ReactElement } from 'react';
import { AccountsInvitation } from '@/components/accounts/AccountsInvitation';
import { AddSheet } from '@/components/accounts/AddSheet';
import { assetsText } from '@/components/accounts/assets-words';
import { HolderCard } from '@/components/accounts/HolderCard';
import { holdersOf } from '@/components/accounts/holders';
import { NoAssets } from '@/components/accounts/NoAssets';
import { PairingCard } from '@/components/accounts/PairingCard';
import { Totals } from '@/components/accounts/Totals';
import { Beside } from '@/components/base/Beside';
import { Button, IconButton } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { InstitutionCard } from '@/components/links/InstitutionCard';
import { SearchButton } from '@/components/transactions/SearchButton';
import { TrendCards } from '@/components/transactions/TrendCards';
import { trendsText } from '@/components/transactions/words';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useOffering } from '@/hooks/useOffering';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useHoldingsQuery } from '@/services/api/accounts';

export function AssetsScreen({ navigation }: ScreenProps<'Assets'>): ReactElement {
  const text = useText(assetsText);
  const trends = useText(trendsText).title;
  const { has } = useOffering();
  const [isAdding, setAdding] = useState(false);
  const query = useHoldingsQuery();
  const holdings = query.currentData;
  const isSyncing = holdings?.links.some(({ syncing }) => syncing);
  usePolling(query, 'sync', isSyncing);
  const { run: refreshAll, isRunning: isRefreshing } = useLinkRefresh(holdings?.totals?.lastSyncAt);

  const canRefresh = has('mydata') && Boolean(holdings?.links.length);
  const actions = (
    <>
      {canRefresh && (
        <IconButton
          icon="refresh"
          label={text.refresh}
          needsNetwork
          loading={isRefreshing}
          onPress={refreshAll}
        />
      )}
      {Boolean(holdings?.totals) && <SearchButton />}
      <IconButton icon="add" label={text.add} needsNetwork onPress={() => setAdding(true)} />
    </>
  );
  const shortcut = (name: 'Spending' | 'Loans' | 'Trends', label: string): ReactElement => (
    <Stack style={{ flexGrow: 1 }}>
      <Button variant="secondary" compact label={label} onPress={() => navigation.navigate(name)} />
    </Stack>
  );

  return (
    <Beside idle={Boolean(holdings?.totals?.accountCount) && <TrendCards />}>
      <Page
        title={text.title}
        right={actions}
        query={query}
        onRefresh={canRefresh ? refreshAll : undefined}
        list={{
          items: holdings ? holdersOf(holdings) : [],
          firstCount: 4,
          keyOf: (holder) => holder.key,
          renderItem: (holder) =>
            holder.link ? (
              <InstitutionCard link={holder.link} accounts={holder.accounts} loans={holder.loans} />
            ) : (
              <HolderCard holder={holder} />
            ),
        }}
      >
        <QueryState query={query}>
          {({ totals, questions: [question] }) =>
            totals ? (
              <>
                <Card>
                  <Totals
                    totals={totals}
                    isRefreshing={isRefreshing}
                    renew={{ link: refreshAll, typed: null }}
                    brief="gaps"
                  />
                  {totals.accountCount === 0 && <AccountsInvitation />}
                  <Inline wrap>
                    {shortcut('Spending', text.spending)}
                    {shortcut('Loans', text.loans)}
                    {totals.accountCount > 0 && shortcut('Trends', trends)}
                  </Inline>
                </Card>
                {question && (
                  <PairingCard key={question.first.id + question.second.id} {...question} />
                )}
              </>
            ) : (
              <NoAssets />
            )
          }
        </QueryState>
        <AddSheet visible={isAdding} onClose={() => setAdding(false)} />
      </Page>
    </Beside>
  );
}
