import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { CurrentLoanCard } from '@/components/compare/CurrentLoanCard';
import { refinanceText } from '@/components/compare/refinance-words';
import { RefinanceCalculator } from '@/components/compare/RefinanceCalculator';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useRefinancingQuery } from '@/services/api/compare';

export function RefinanceScreen({ route }: ScreenProps<'Refinance'>): ReactElement {
  const text = useText(refinanceText);
  const query = useRefinancingQuery({ params: { id: route.params.loanId } });
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>
        {(refinancing) => (
          <>
            <CurrentLoanCard refinancing={refinancing} />
            {refinancing.position && (
              <RefinanceCalculator refinancing={refinancing} position={refinancing.position} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
