import type { Step } from '@csf/contract/plan/schemas';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Sheet } from '@/components/base/Sheet';
import { Heading, Text } from '@/components/base/Text';
import { Working } from '@/components/compare/Working';
import { useStartStep } from '@/hooks/plan/useStartStep';
import { useLanguage, useText } from '@/hooks/useText';
import { planText } from './words';
import { Worth } from './Worth';

export function StepCard({ step, number }: { step: Step; number: number }): ReactElement {
  const text = useText(planText);
  const language = useLanguage();
  const start = useStartStep();
  const [isExplaining, setExplaining] = useState(false);
  const words = step.words[language];
  const working = step.working[language];

  return (
    <Card gap="sm">
      <Stack gap="none">
        <Text variant="caption" weight="700" color="primary">
          {text.step(number)}
        </Text>
        <Heading>{words.title}</Heading>
      </Stack>
      <Worth {...step} />
      <Text variant="small">{words.text}</Text>
      <Text variant="caption" color="muted">
        {words.why}
      </Text>
      <Inline wrap>
        <Stack style={{ flexGrow: 1, maxWidth: '100%' }}>
          <Button
            variant={number === 1 ? 'primary' : 'secondary'}
            compact
            label={words.button}
            aria-label={`${words.button}, ${words.title}`}
            onPress={() => start(step)}
          />
        </Stack>
        {working.length > 0 && (
          <Button
            variant="text"
            compact
            label={text.working}
            aria-label={`${text.working}, ${words.title}`}
            onPress={() => setExplaining(true)}
          />
        )}
      </Inline>
      <Sheet visible={isExplaining} title={words.title} onClose={() => setExplaining(false)}>
        <Working lines={working} />
        {step.rateBasis && (
          <Text variant="caption" color="muted">
            {text.bases[step.rateBasis]}
          </Text>
        )}
      </Sheet>
    </Card>
  );
}
