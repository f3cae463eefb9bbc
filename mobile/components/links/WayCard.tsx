import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { consentText } from './consent-words';

const WAYS = ['certificate', 'bankPage'] as const;
export type Way = (typeof WAYS)[number];

interface WayCardProps {
  way: Way;
  institutionCount: number;
  onChange: (way: Way) => void;
}

/** Asked before the terms, because an institution's own page takes none from us and asks itself. */
export function WayCard({ way, institutionCount, onChange }: WayCardProps): ReactElement {
  const text = useText(consentText);
  return (
    <Card title={text.way}>
      <SegmentedControl
        label={text.way}
        options={WAYS.map((value) => ({ value, label: text.wayNames[value] }))}
        value={way}
        onChange={onChange}
      />
      <Text variant="small" color="muted">
        {way === 'certificate' ? text.ways(institutionCount) : text.bankPageHelp}
      </Text>
    </Card>
  );
}
