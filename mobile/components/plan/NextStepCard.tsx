import type { NextStep } from '@csf/contract/plan/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useStartStep } from '@/hooks/plan/useStartStep';
import { useLanguage, useText } from '@/hooks/useText';
import { stepText } from './step-words';
import { Worth } from './Worth';

/** A tap on the step starts it. */
export function NextStepCard({ step }: { step: NextStep }): ReactElement {
  const text = useText(stepText);
  const { navigate } = useNavigation();
  const start = useStartStep();
  const { title } = step.words[useLanguage()];
  const action = { label: text.seePlan(step.stepCount), onPress: () => navigate('Plan') };
  return (
    <Card title={text.next} action={action} gap="sm">
      <Touchable onPress={() => start(step)}>
        <Inline gap="xs">
          <Stack gap="xs" grow>
            <Text variant="label">{title}</Text>
            <Worth {...step} />
          </Stack>
          <Icon name="chevron-forward" size={18} tone="neutral" />
        </Inline>
      </Touchable>
    </Card>
  );
}
