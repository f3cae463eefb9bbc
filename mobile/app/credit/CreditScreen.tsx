import { isOwnScore } from '@csf/contract/credit/own-score';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { IconButton } from '@/components/base/Button';
import { MenuCard } from '@/components/base/MenuCard';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { BenefitsCard } from '@/components/credit/BenefitsCard';
import { HistoryCard, OwnHistoryCard } from '@/components/credit/HistoryCard';
import { HeldCardsCard, HeldLoansCard } from '@/components/credit/HoldingsCards';
import { NoScoreCard } from '@/components/credit/NoScoreCard';
import { ownScoreText } from '@/components/credit/own-score-words';
import { OwnScoresCard } from '@/components/credit/OwnScoresCard';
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
  const { record } = useText(ownScoreText);
  const shown = query.currentData?.latest;
  const isChecked = Boolean(shown && !isOwnScore(shown));
  const add = (
    <IconButton icon="add" label={record} onPress={() => navigation.navigate('RecordScore')} />
  );
  return (
    <Page title={text.title} query={query} right={add}>
      <QueryState query={query}>
        {({ latest, unscored, history, reasons, ownScores, loans, cards }) => (
          <>
            {latest ? (
              <StandingCard latest={latest} check={check} />
            ) : (
              <NoScoreCard unscored={unscored} check={check} />
            )}
            {(latest ? isChecked : unscored) && (
              <Banner tone="success" icon="shield-checkmark" message={text.noImpact} />
            )}
            <RaiseEntryCard />
            {latest &&
              (isChecked ? (
                <HistoryCard history={history} />
              ) : (
                <OwnHistoryCard history={history} />
              ))}
            {ownScores.length > 0 && <OwnScoresCard scores={ownScores} />}
            {isChecked && <ReasonsCard reasons={reasons} />}
            <HeldLoansCard loans={loans} isChecked={isChecked || unscored !== null} />
            {/* Before a check, an empty list would claim what nobody has asked the bureau. */}
            {(isChecked || cards.length > 0) && <HeldCardsCard cards={cards} />}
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
