import type { ReportContent, ReportFactor } from '@csf/contract/reports/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { reportText } from './words';

function Factor({ factor }: { factor: ReportFactor }): ReactElement {
  const text = useText(reportText);
  const helps = factor.effect === '+';
  return (
    <Stack gap="xs">
      <Inline wrap justify="space-between">
        <Text variant="label" selectable>
          {factor.name}
        </Text>
        <Badge
          label={text.effects[factor.effect]}
          tone={helps ? 'success' : 'danger'}
          icon={helps ? 'arrow-up' : 'arrow-down'}
        />
      </Inline>
      <Text color="muted" selectable>
        {factor.text}
      </Text>
    </Stack>
  );
}

export function ReportBody({ content }: { content: ReportContent }): ReactElement {
  const text = useText(reportText);
  return (
    <>
      <Card title={text.factors} gap="lg">
        {content.factors.map((factor, index) => (
          <Factor key={index} factor={factor} />
        ))}
      </Card>
      <Card title={text.tips}>
        {content.tips.map((tip, index) => (
          <Inline key={index} gap="md" align="flex-start">
            <Badge label={String(index + 1)} tone="primary" />
            <Stack grow>
              <Text selectable>{tip}</Text>
            </Stack>
          </Inline>
        ))}
      </Card>
      {Boolean(content.agentNote) && (
        <Card title={text.agentNote}>
          <Text selectable>{content.agentNote}</Text>
        </Card>
      )}
    </>
  );
}
