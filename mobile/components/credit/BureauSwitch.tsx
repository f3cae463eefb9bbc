import type { BureauName, BureauScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { scoreText } from './score-words';
import { DelayNote } from './ScoreFacts';
import { creditText } from './words';

interface BureauSwitchProps {
  bureaus: BureauScore[];
  value: BureauName;
  onChange: (bureau: BureauName) => void;
}

export function BureauSwitch({ bureaus, value, onChange }: BureauSwitchProps): ReactElement {
  const text = useText(creditText);
  const { whyDiffer } = useText(scoreText);
  const options = bureaus.map(({ bureau, latest }) => ({
    value: bureau,
    label: latest ? `${bureau} ${text.points(latest.score)}` : bureau,
  }));
  return (
    <Card gap="sm">
      <SegmentedControl label={text.bureau} options={options} value={value} onChange={onChange} />
      {bureaus.map((standing) => (
        <DelayNote key={standing.bureau} standing={standing} />
      ))}
      <Text variant="caption" color="subtle">
        {whyDiffer}
      </Text>
    </Card>
  );
}
