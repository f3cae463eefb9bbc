import { nameItems } from '@csf/contract/raise/items';
import type { RecordedRaise } from '@csf/contract/raise/recorded-schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { directText, recordedText } from './direct-words';
import { raiseText } from './words';

function LapseWarning({ raise }: { raise: RecordedRaise }): ReactElement | null {
  const text = useText(directText);
  const language = useLanguage();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, bureau, state, bonus } = raise;
  if (!bonus || state === 'counted') return null;
  const words = state === 'lapsed' ? 'lapsed' : 'lapsing';
  return (
    <Banner
      tone="warning"
      icon="hourglass"
      title={text[`${words}Title`](bureau)}
      message={text[words](nameItems(bonus.items, language), format.day(bonus.countedUntil))}
      action={{
        label: text.renewed,
        onPress: () => navigation.navigate('RecordRaise', { renew: id }),
      }}
    />
  );
}

function StateBadge({ raise: { state, bonus } }: { raise: RecordedRaise }): ReactElement | null {
  const text = useText(recordedText);
  const format = useFormat();
  if (!bonus) return state === 'replaced' ? <Badge label={text.replaced} /> : null;
  const day = format.day(bonus.countedUntil);
  if (state === 'lapsed') return <Badge label={text.lapsed(day)} />;
  return <Badge tone={state === 'counted' ? 'success' : 'warning'} label={text.until(day)} />;
}

function RecordedRow({ raise }: { raise: RecordedRaise }): ReactElement {
  const text = useText(recordedText);
  const { plus } = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, bureau, items, date, points, score } = raise;
  const result = [
    ...(points === null ? [] : [points > 0 ? plus(points) : text.unchanged]),
    ...(score === null ? [] : [text.score(score)]),
  ];
  return (
    <Row
      title={`${bureau} · ${result.join(' · ') || text.noResult}`}
      subtitle={`${format.day(date)} · ${nameItems(items, language)}`}
      onPress={() => navigation.navigate('RecordRaise', { id })}
    >
      <StateBadge raise={raise} />
    </Row>
  );
}

/** What the member has written down, below a warning for each bonus that needs them. */
export function RecordedRaises({ raises }: { raises: RecordedRaise[] }): ReactElement | null {
  const text = useText(recordedText);
  if (raises.length === 0) return null;
  return (
    <>
      {raises.map((raise) => (
        <LapseWarning key={raise.id} raise={raise} />
      ))}
      <Card title={text.title} gap="sm">
        {raises.map((raise) => (
          <RecordedRow key={raise.id} raise={raise} />
        ))}
        <Text variant="caption" color="subtle">
          {text.ownWord}
        </Text>
      </Card>
    </>
  );
}
