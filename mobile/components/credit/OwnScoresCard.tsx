import type { OwnScore } from '@csf/contract/credit/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { ownScoreText } from './own-score-words';
import { creditText } from './words';

const FIRST_ROWS = 3;

export function OwnScoreRow({
  score: { score, bureau, date, source },
  onPress,
}: {
  score: OwnScore;
  onPress?: () => void;
}): ReactElement {
  const text = useText(ownScoreText);
  const { points } = useText(creditText);
  const format = useFormat();
  const isTyped = source === 'typed';
  return (
    <Row
      icon={isTyped ? 'create' : 'document-text'}
      title={format.day(date)}
      subtitle={isTyped ? text.typed : text.imported}
      value={points(score)}
      valueNote={bureau}
      onPress={onPress}
    />
  );
}

export function OwnScoresCard({ scores }: { scores: OwnScore[] }): ReactElement {
  const text = useText(ownScoreText);
  const { navigate } = useNavigation();
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole ? scores : scores.slice(0, FIRST_ROWS);
  return (
    <Card title={text.list} gap="sm">
      {shown.map((score) => (
        <OwnScoreRow
          key={score.id}
          score={score}
          onPress={() => navigate('RecordScore', { id: score.id })}
        />
      ))}
      {shown.length < scores.length && (
        <Button variant="text" label={text.showAll(scores.length)} onPress={() => setWhole(true)} />
      )}
    </Card>
  );
}
