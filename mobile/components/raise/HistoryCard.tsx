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
import { useVerdict } from './verdict';
import { raiseText } from './words';

export function HistoryCard({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  const navigation = useNavigation();
  const { headline, icon, tone } = useVerdict(request);
  const day = format.day(request.createdAt);
  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={headline}
        subtitle={nameItems(request.items, language)}
        onPress={() => navigation.navigate('RaiseRequest', { id: request.id })}
      >
        <Text variant="caption" color="subtle">
          {request.automatic ? `${day} · ${text.automatic}` : day}
        </Text>
      </Row>
      <LapseNote request={request} />
    </Card>
  );
}
