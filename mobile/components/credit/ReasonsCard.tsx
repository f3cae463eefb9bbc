import type { ScoreReason } from '@csf/contract/credit/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { baseText } from '@/components/base/words';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';
import { creditText } from './words';

const SHOWN_AT_FIRST = 4;

export function ReasonsCard({ reasons }: { reasons: ScoreReason[] }): ReactElement {
  const text = useText(creditText);
  const format = useFormat();
  const { showMore } = useText(baseText);
  const [isExpanded, setExpanded] = useState(false);
  const shown = isExpanded ? reasons : reasons.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={text.reasons} gap="sm">
      {reasons.length === 0 && <Text color="muted">{text.noReasons}</Text>}
      {shown.map(({ code, month, points }, index) => {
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
      {shown.length < reasons.length && (
        <Button variant="text" compact label={showMore} onPress={() => setExpanded(true)} />
      )}
    </Card>
  );
}
