import type { Institution } from '@csf/contract/institutions/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Icon, type IconName } from '@/components/base/Icon';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Heading, Text } from '@/components/base/Text';
import { useLanguage, useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { institutionNameIn } from '@/utils/institution';
import { consentText } from './consent-words';
import { Monogram } from '@/components/base/Monogram';

function Point({
  icon,
  tone,
  label,
}: {
  icon: IconName;
  tone?: Tone;
  label: string;
}): ReactElement {
  return (
    <Inline>
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="small">{label}</Text>
    </Inline>
  );
}

/** Who will be asked, for what, and why. */
export function ConsentSummary({ institutions }: { institutions: Institution[] }): ReactElement {
  const text = useText(consentText);
  const language = useLanguage();
  const names = institutions.map((institution) => institutionNameIn(language, institution));
  return (
    <Card>
      <Inline wrap gap="xs">
        {institutions.map((institution) => (
          <Monogram key={institution.id} institution={institution} size={40} />
        ))}
      </Inline>
      <Stack gap="xs">
        <Heading>{text.heading(names[0] ?? '', names.length - 1)}</Heading>
        {names.length > 1 && (
          <Text variant="small" weight="600" color="muted">
            {names.join(', ')}
          </Text>
        )}
        <Text variant="small" color="muted">
          {text.purpose}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Point icon="wallet" label={text.collected.accounts} />
        <Point icon="calendar" label={text.collected.loans} />
        <Point icon="receipt" label={text.collected.history} />
      </Stack>
      <Divider />
      <Point icon="shield-checkmark" tone="success" label={text.readOnly} />
    </Card>
  );
}
