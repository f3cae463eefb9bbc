import { TERM_YEARS } from '@csf/contract/links/present-terms';
import type { LinkTerms } from '@csf/contract/links/terms';
import { addMonths } from '@csf/contract/time/seoul';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/form/Toggle';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { serverToday } from '@/services/clock';
import { consentText } from './consent-words';

export const TERM_SWITCHES = ['backgroundSync', 'memos', 'merchantNames'] as const;

interface TermsCardProps {
  terms: LinkTerms;
  onChange: (change: Partial<LinkTerms>) => void;
}

export function TermsCard({ terms, onChange }: TermsCardProps): ReactElement {
  const text = useText(consentText);
  const endsOn = addMonths(serverToday(), 12 * terms.years);
  return (
    <Card title={text.period}>
      <SegmentedControl
        label={text.period}
        options={TERM_YEARS.map((value) => ({ value, label: text.years(value) }))}
        value={terms.years}
        onChange={(years) => onChange({ years })}
      />
      <Text variant="small" color="muted">
        {text.until(useFormat().day(endsOn))}
      </Text>
      <Divider />
      {TERM_SWITCHES.map((name) => (
        <Toggle
          key={name}
          label={text[name]}
          description={text[`${name}Help`]}
          value={terms[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </Card>
  );
}
