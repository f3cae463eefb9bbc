import type { ScoreReason } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';
import { creditText } from './words';

export function ReasonsCard({ reasons }: { reasons: ScoreReason[] }): ReactElement {
  const text = useText(creditText);
  const format = useFormat();
  return (
    <Card title={text.reasons} gap="sm">
      {reasons.length === 0 && <Text color="muted">{text.noReasons}</Text>}
      {reasons.map(({ code, month, points }, index) => {
        const tone = points < 0 ? 'danger' : 'success';
        return (
          <Row
            key={index}
            icon={points < 0 ? 'arrow-down' : 'arrow-up'}
            tone={tone}
            title={text.reason[code]}
            subtitle={format.month(month)}
            value={text.points(signed(points))}
            valueColor={tone}
          />
        );
      })}
    </Card>
  );
}
