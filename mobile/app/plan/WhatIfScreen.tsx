import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { whatIfText } from '@/components/plan/what-if-words';
import { WhatIfPage } from '@/components/plan/WhatIfPage';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useCreditQuery } from '@/services/api/credit';

export function WhatIfScreen({ route }: ScreenProps<'WhatIf'>): ReactElement {
  const text = useText(whatIfText);
  const query = useCreditQuery();
  const credit = query.currentData;
  if (!credit) {
    return (
      <Page title={text.title} query={query}>
        <QueryState query={query}>{() => null}</QueryState>
      </Page>
    );
  }
  const loans = credit.loans.filter(({ outstanding, dispute }) => outstanding > 0 && !dispute);
  return (
    <WhatIfPage
      loans={loans}
      score={credit.latest?.score ?? null}
      cardUse={route.params?.cardUse}
    />
  );
}
