import { isOwnScore } from '@csf/contract/credit/own-score';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/base/Button';
import { MenuCard } from '@/components/base/MenuCard';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { BenefitsCard } from '@/components/credit/BenefitsCard';
import { BureauCards } from '@/components/credit/BureauCards';
import { HeldCardsCard, HeldLoansCard } from '@/components/credit/HoldingsCards';
import { ownScoreText } from '@/components/credit/own-score-words';
import { OwnScoresCard } from '@/components/credit/OwnScoresCard';
import { notMeText } from '@/components/credit/watch-words';
import { WatchCard } from '@/components/credit/WatchCard';
import { creditText } from '@/components/credit/words';
import { planText } from '@/components/plan/words';
import { RaiseEntryCard } from '@/components/raise/RaiseEntryCard';
import { useOffering } from '@/hooks/useOffering';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useFreshScores } from '@/hooks/credit/useFreshScores';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useCreditQuery } from '@/services/api/credit';

export function CreditScreen({ navigation }: ScreenProps<'Credit'>): ReactElement {
  const text = useText(creditText);
  const { canOpen, has } = useOffering();
  const query = useCreditQuery();
  const check = useScoreCheck(query.currentData);
  useRefetchOnReturn(query.refetch);
  const plan = useText(planText);
  const notMe = useText(notMeText);
  const { record } = useText(ownScoreText);
  const bureaus = query.currentData?.bureaus ?? [];
  useFreshScores(query, bureaus);
  const isChecked = bureaus.some(
    ({ latest, unscored }) => unscored ?? (latest && !isOwnScore(latest)),
  );
  const add = (
    <IconButton icon="add" label={record} onPress={() => navigation.navigate('RecordScore')} />
  );
  return (
    <Page title={text.title} query={query} right={add}>
      <QueryState query={query}>
        {(detail) => (
          <>
            <BureauCards detail={detail} check={check}>
              <RaiseEntryCard />
              <MenuCard
                icon="flag"
                tone="success"
                title={plan.title}
                description={plan.entry}
                onPress={() => navigation.navigate('Plan')}
              />
              {has('bureau') && <WatchCard watch={detail.watch} />}
            </BureauCards>
            {detail.ownScores.length > 0 && <OwnScoresCard scores={detail.ownScores} />}
            <HeldLoansCard loans={detail.loans} isChecked={isChecked} />
            <HeldCardsCard cards={detail.cards} isChecked={isChecked} />
            <MenuCard
              icon="shield"
              tone="warning"
              title={notMe.entry}
              description={notMe.entryNote}
              onPress={() => navigation.navigate('NotMe')}
            />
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
