import { withGaps } from '@csf/contract/freshness/combine';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Beside } from '@/components/base/Beside';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState } from '@/components/base/States';
import { ImportButton } from '@/components/imports/ImportButton';
import { FoundDay } from '@/components/transactions/FoundDay';
import { SearchCard } from '@/components/transactions/SearchCard';
import { searchText } from '@/components/transactions/words';
import { useSearch } from '@/hooks/transactions/useSearch';
import { useText } from '@/hooks/useText';
import { useMonthFlowsQuery } from '@/services/api/transactions';

export function SearchScreen(): ReactElement {
  const text = useText(searchText);
  const { query, days, isNarrowed, gaps, ...inputs } = useSearch();
  // A month's sums rest on the histories that are searched.
  const freshness = useMonthFlowsQuery({ query: {} }).data?.freshness;
  const nothing = isNarrowed ? (
    <EmptyState icon="search" title={text.noMatch} message={text.noMatchNote} />
  ) : (
    <EmptyState icon="receipt" title={text.noRows} message={text.noRowsNote}>
      <ImportButton />
    </EmptyState>
  );
  return (
    <Beside
      idle={
        (isNarrowed || days.length > 0 || query.isFetching) && (
          <EmptyState icon="receipt" title={text.choose} message={text.chooseNote} />
        )
      }
    >
      <Page
        title={text.title}
        query={query}
        list={{
          items: days,
          keyOf: ({ day }) => day,
          renderItem: (day) => <FoundDay {...day} />,
          paging: query,
        }}
      >
        <SearchCard {...inputs}>
          {freshness?.asOf && <AsOf freshness={withGaps(freshness, gaps)} />}
        </SearchCard>
        <QueryState query={query}>{() => days.length === 0 && nothing}</QueryState>
      </Page>
    </Beside>
  );
}
