import { atEachBureau, mostTelling } from '@csf/contract/raise/by-bureau';
import { nameItems } from '@csf/contract/raise/items';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { LapseNote } from './LapseNote';
import { useVerdicts } from './verdict';
import { nameBureaus, onceOrEach, raiseText } from './words';

export function HistoryCard({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  const navigation = useNavigation();
  const verdictOf = useVerdicts();
  const { icon, tone } = verdictOf(mostTelling(request));
  const headlines = onceOrEach(
    atEachBureau(request).map((each) => [each.consent.bureau, verdictOf(each).headline]),
  );
  const bureaus = request.bureaus.map(({ bureau }) => bureau);
  const facts = [
    format.day(request.createdAt),
    nameBureaus(bureaus, language),
    request.automatic && text.automatic,
  ];
  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={headlines.join('\n')}
        subtitle={nameItems(request.items, language)}
        onPress={() => navigation.navigate('RaiseRequest', { id: request.id })}
      >
        <Text variant="caption" color="subtle">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <LapseNote request={request} />
    </Card>
  );
}
