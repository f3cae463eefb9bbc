import type { Recommendation } from '@csf/contract/recommend/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/States';
import { NoCards } from '@/components/cards/NoCards';
import { ImportButton } from '@/components/imports/ImportButton';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { recommendText } from './words';

type Missing = Exclude<Recommendation['status'], 'ready'>;

interface NoRecommendationProps extends Pick<Recommendation, 'freshness'> {
  status: Missing;
}

export function NoRecommendation({ status, freshness }: NoRecommendationProps): ReactElement {
  const text = useText(recommendText);
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  switch (status) {
    case 'no_cards':
      return <NoCards message={text.noCardsHelp} />;
    case 'fetching':
      return <EmptyState icon="hourglass" title={text.fetching} message={text.fetchingHelp} />;
    case 'no_spending':
      return (
        <EmptyState icon="receipt" title={text.noSpending} message={text.noSpendingHelp}>
          <AsOf freshness={freshness} />
          {canOpen('LinkInstitution') && (
            <Button
              label={text.linkAnother}
              needsNetwork
              onPress={() => navigate('LinkInstitution')}
            />
          )}
          <ImportButton />
        </EmptyState>
      );
    case 'no_merchant_names':
      return (
        <EmptyState
          icon="eye-off"
          title={text.noNames}
          message={text.noNamesHelp}
          action={{ label: text.openAssets, onPress: () => navigate('Tabs', { screen: 'Assets' }) }}
        />
      );
  }
}
