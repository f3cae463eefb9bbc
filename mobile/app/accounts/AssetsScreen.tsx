import type { Account } from '@csf/contract/accounts/schemas';
import type { Link } from '@csf/contract/links/schemas';
import type { ReactElement } from 'react';
import { InstitutionCard } from '@/components/links/InstitutionCard';
import { Totals } from '@/components/accounts/Totals';
import { totalsText } from '@/components/accounts/totals-words';
import { Button, IconButton } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState } from '@/components/base/States';
import { ImportButton } from '@/components/imports/ImportButton';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useSyncPolling } from '@/hooks/accounts/useSyncPolling';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { accountsApi, useHoldingsQuery } from '@/services/api/accounts';
import { defineText } from '@/utils/text';

const assetsText = defineText({
  ko: {
    title: '자산',
    refresh: '새로고침',
    add: '금융사 추가',
    empty: '흩어진 자산을 한곳에서 봐요',
    spending: '카드와 소비',
    loans: '대출 관리',
    import: '파일 가져오기',
  },
  en: {
    title: 'Assets',
    refresh: 'Refresh',
    add: 'Add an institution',
    empty: 'All your money in one place',
    spending: 'Spending',
    loans: 'Loan manager',
    import: 'Import files',
  },
});

/** What needs reconnecting comes first, and then wherever the most money is. */
function inOrderOfWeight(links: Link[], accounts: Account[]): Link[] {
  const isExpired = (link: Link): number => Number(link.status === 'expired');
  const held = (link: Link): number =>
    accounts.reduce(
      (sum, account) => sum + (account.linkId === link.id ? (account.balance ?? 0) : 0),
      0,
    );
  return [...links].sort(
    (one, other) => isExpired(other) - isExpired(one) || held(other) - held(one),
  );
}

export function AssetsScreen({ navigation }: ScreenProps<'Assets'>): ReactElement {
  const text = useText(assetsText);
  const totalsWords = useText(totalsText);
  const toastFailure = useFailureToast();
  const { canOpen } = useOffering();
  const known = accountsApi.endpoints.holdings.useQueryState().currentData;
  const query = useHoldingsQuery(undefined, useSyncPolling(known?.links.some((it) => it.syncing)));
  const { links = [], accounts = [], totals } = query.currentData ?? {};
  const { refresh, isRefreshing } = useLinkRefresh(totals);

  const refreshAll = (): Promise<unknown> => refresh().catch(toastFailure);
  const add = { needsNetwork: true, onPress: () => navigation.navigate('LinkInstitution') };
  const canLink = canOpen('LinkInstitution');
  const actions = totals && canLink && (
    <>
      <IconButton
        icon="refresh"
        label={text.refresh}
        needsNetwork
        loading={isRefreshing}
        onPress={refreshAll}
      />
      <IconButton icon="add" label={text.add} {...add} />
    </>
  );
  const shortcut = (name: 'Spending' | 'Loans' | 'Import', label: string): ReactElement => (
    <Stack style={{ flexGrow: 1 }}>
      <Button variant="secondary" compact label={label} onPress={() => navigation.navigate(name)} />
    </Stack>
  );

  return (
    <Page
      title={text.title}
      right={actions}
      query={query}
      onRefresh={totals ? refreshAll : undefined}
      list={{
        items: inOrderOfWeight(links, accounts),
        keyOf: (link) => link.id,
        renderItem: (link) => (
          <InstitutionCard link={link} accounts={accounts.filter((it) => it.linkId === link.id)} />
        ),
      }}
    >
      <QueryState query={query}>
        {() =>
          totals ? (
            <Card>
              <Totals totals={totals} isRefreshing={isRefreshing} />
              <Divider />
              <Inline wrap>
                {shortcut('Spending', text.spending)}
                {shortcut('Loans', text.loans)}
                {shortcut('Import', text.import)}
              </Inline>
            </Card>
          ) : (
            <EmptyState
              icon="wallet"
              title={text.empty}
              message={canLink ? totalsWords.linkHelp : totalsWords.importHelp}
            >
              {canLink && <Button label={totalsWords.link} {...add} />}
              <ImportButton />
            </EmptyState>
          )
        }
      </QueryState>
    </Page>
  );
}
