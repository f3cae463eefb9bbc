import type { Home } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { ScoreArc } from '@/components/base/ScoreArc';
import { Text } from '@/components/base/Text';
import { NoScoreCard } from '@/components/credit/NoScoreCard';
import { scoreText } from '@/components/credit/score-words';
import { DelayNote, GradeAndChange, ScoreDate } from '@/components/credit/ScoreFacts';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { OtherScore } from './OtherScore';
import { homeText } from './words';

export function ScoreCard({ home, check }: { home: Home; check: ScoreCheck }): ReactElement {
  const text = useText(homeText);
  const { title, whyDiffer } = useText(scoreText);
  const navigation = useNavigation();
  const { bureaus, unscored } = home.credit;
  const latest = home.credit.latest ?? bureaus.find((each) => each.latest)?.latest;
  // In arrears no record can help, and the alert above says what can.
  const raise = !home.openRaise && home.overdueLoans.length === 0 && (
    <Button
      icon="trending-up"
      variant={latest ? 'secondary' : 'primary'}
      compact={Boolean(latest)}
      label={latest ? text.raise : text.firstScore}
      onPress={() => navigation.navigate('Raise')}
    />
  );

  if (!latest) return <NoScoreCard unscored={unscored} check={check} remedy={raise} />;
  const other = bureaus.find(({ bureau }) => bureau !== latest.bureau);
  const details = {
    label: text.details,
    onPress: () => navigation.navigate('Tabs', { screen: 'Credit' }),
  };
  return (
    <Card title={title} action={details} gap="sm">
      <Inline wrap gap="lg" justify="center">
        <ScoreArc score={latest.score} small={latest.bureau} />
        <Stack gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 170 }}>
          <GradeAndChange latest={latest} />
          <ScoreDate latest={latest} />
          <DelayNote standing={bureaus.find(({ bureau }) => bureau === latest.bureau)} />
        </Stack>
      </Inline>
      {other && (
        <>
          <Divider />
          <OtherScore standing={other} />
        </>
      )}
      {other?.latest && (
        <Text variant="caption" color="muted">
          {whyDiffer}
        </Text>
      )}
      {raise}
    </Card>
  );
}
