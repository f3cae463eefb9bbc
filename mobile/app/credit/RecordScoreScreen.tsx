import type { ReactElement } from 'react';
import { ownScoreText } from '@/components/credit/own-score-words';
import { ScoreForm } from '@/components/credit/ScoreForm';
import { StoredEntry } from '@/components/form/StoredEntry';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useCreditQuery } from '@/services/api/credit';

export function RecordScoreScreen({ route }: ScreenProps<'RecordScore'>): ReactElement {
  const text = useText(ownScoreText);
  const id = route.params?.id;
  const query = useCreditQuery(undefined, { skip: !id });
  if (!id) return <ScoreForm recorded={undefined} />;
  const found = query.currentData?.ownScores.find((score) => score.id === id);
  return (
    <StoredEntry key={id} title={text.edit} query={query} found={found}>
      {(recorded) => <ScoreForm recorded={recorded} />}
    </StoredEntry>
  );
}
