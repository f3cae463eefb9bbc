import type { OpenRaise } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Row } from '@/components/base/Row';
import { useText } from '@/hooks/useText';
import { progressText } from './home-words';

export function RaiseProgressCard({ openRaise }: { openRaise: OpenRaise }): ReactElement {
  const text = useText(progressText);
  const navigation = useNavigation();
  const { id, finishedCount, itemCount } = openRaise;
  const count = text.count(finishedCount, itemCount);
  return (
    <Card>
      <Row
        icon="trending-up"
        title={text.title}
        subtitle={count}
        onPress={() => navigation.navigate('RaiseRequest', { id })}
      />
      {/* Having been accepted is the first step, so the bar is never empty. */}
      <ProgressBar value={(finishedCount + 1) / (itemCount + 2)} label={count} />
    </Card>
  );
}
