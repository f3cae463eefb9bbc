import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { MenuCard } from '@/components/base/MenuCard';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { BenefitsCard } from '@/components/credit/BenefitsCard';
import { HistoryCard } from '@/components/credit/HistoryCard';
import { HeldCardsCard, HeldLoansCard } from '@/components/credit/HoldingsCards';
import { NoScoreCard } from '@/components/credit/NoScoreCard';
import { ReasonsCard } from '@/components/credit/ReasonsCard';
import { StandingCard } from '@/components/credit/StandingCard';
import { creditText } from '@/components/credit/words';
import { RaiseEntryCard } from '@/components/raise/RaiseEntryCard';
import { useOffering } from '@/hooks/useOffering';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useCreditQuery } from '@/services/api/credit';

export function CreditScreen({ navigation }: ScreenProps<'Credit'>): ReactElement {
  const text = useText(creditText);
  const { canOpen } = useOffering();
  const query = useCreditQuery();
  const check = useScoreCheck(query.currentData);
  useRefetchOnReturn(query.refetch);
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>
        {({ latest, unscored, history, reasons, loans, cards }) => (
          <>
            {latest ? (
              <StandingCard latest={latest} check={check} />
            ) : (
              <NoScoreCard unscored={unscored} check={check} />
            )}
            {(latest ?? unscored) && (
              <Banner tone="success" icon="shield-checkmark" message={text.noImpact} />
            )}
            <RaiseEntryCard />
            {latest && <HistoryCard history={history} />}
            {latest && <ReasonsCard reasons={reasons} />}
            {/* Before a check, an empty list would claim what nobody has asked the bureau. */}
            {(latest !== null || loans.length > 0) && <HeldLoansCard loans={loans} />}
            {(latest !== null || cards.length > 0) && <HeldCardsCard cards={cards} />}
            {canOpen('Reports') && (
              <MenuCard
                icon="document-text"
                title={text.report}
                description={text.reportNote}
                onPress={() => navigation.navigate('Reports')}
              />
            )}
            <BenefitsCard />
          </>
        )}
      </QueryState>
    </Page>
  );
}
