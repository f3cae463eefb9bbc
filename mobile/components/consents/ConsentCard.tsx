import { REQUIRED_CONSENTS } from '@csf/contract/consents/rules';
import type { ConsentType } from '@csf/contract/consents/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Divider, Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/form/Toggle';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useText } from '@/hooks/useText';
import { DocumentLink } from './DocumentLink';
import { consentsText } from './words';

const DISCLOSURES = ['purpose', 'items', 'retention', 'refusal'] as const;

interface ConsentCardProps {
  type: ConsentType;
  isGranted: boolean;
  onChange: (isGranted: boolean) => void;
}

export function ConsentCard({ type, isGranted, onChange }: ConsentCardProps): ReactElement {
  const text = useText(consentsText);
  const consent = text.consents[type];
  const isRequired = REQUIRED_CONSENTS.includes(type);
  const isCramped = useIsCramped();
  return (
    <Card gap="sm">
      <Badge
        label={isRequired ? text.required : text.optional}
        tone={isRequired ? 'primary' : 'neutral'}
      />
      <Toggle label={consent.name} value={isGranted} onChange={onChange} />
      <Divider />
      {DISCLOSURES.map((part) => (
        <Inline key={part} wrap={isCramped} align="flex-start" style={{ rowGap: 0 }}>
          <Text variant="small" color="subtle" style={{ width: isCramped ? '100%' : '28%' }}>
            {text[part]}
          </Text>
          {/* The law asks that the retention period stand out. */}
          <Text variant="small" weight={part === 'retention' ? '700' : '400'} style={{ flex: 1 }}>
            {consent[part]}
          </Text>
        </Inline>
      ))}
      {type === 'required_terms' && (
        <Inline wrap gap="lg">
          <DocumentLink name="terms" />
          <DocumentLink name="privacy" />
        </Inline>
      )}
    </Card>
  );
}
