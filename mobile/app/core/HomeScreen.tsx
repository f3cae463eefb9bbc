import type { ReactElement } from 'react';
import { AssetTotalsCard } from '@/components/accounts/AssetTotalsCard';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { useHomeQuery } from '@/services/api/home';

export function HomeScreen(): ReactElement {
  const query = useHomeQuery();
  return (
    <Page title="Home" query={query}>
      <QueryState query={query}>{(home) => <AssetTotalsCard assets={home.assets} />}</QueryState>
    </Page>
  );
}
