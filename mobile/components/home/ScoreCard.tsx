import type { Home } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { NoScoreCard } from '@/components/credit/NoScoreCard';
import { scoreText } from '@/components/credit/score-words';
import { ScoreChart } from '@/components/credit/ScoreChart';
import { ScoreDial } from '@/components/credit/ScoreDial';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { homeText } from './words';

const TREND_MONTHS = 6;

export function ScoreCard({ home, check }: { home: Home; check: ScoreCheck }): ReactElement {
  const text = useText(homeText);
  const { title } = useText(scoreText);
  const navigation = useNavigation();
  const { latest, unscored, history } = home.credit;
  const raise = !home.openRaise && (
    <Button
      icon="trending-up"
      label={latest ? text.raise : text.firstScore}
      onPress={() => navigation.navigate('Raise')}
    />
  );

  if (!latest) return <NoScoreCard unscored={unscored} check={check} remedy={raise} />;
  const details = {
    label: text.details,
    onPress: () => navigation.navigate('Tabs', { screen: 'Credit' }),
  };
  return (
    <Card title={title} action={details}>
      <ScoreDial latest={latest} />
      <ScoreChart history={history.slice(-TREND_MONTHS)} height={116} />
      {raise}
    </Card>
  );
}
