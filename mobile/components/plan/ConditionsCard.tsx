import type { Condition } from '@csf/contract/plan/schemas';
import { Fragment, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { WithAside } from '@/components/base/WithAside';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { goalText } from './goal-words';

const LOOKS = {
  met: { tone: 'success', icon: 'checkmark' },
  missed: { tone: 'danger', icon: 'close' },
  unknown: { tone: 'warning', icon: 'help' },
  reference: { tone: 'neutral' },
} as const;

export function ConditionsCard({ conditions }: { conditions: Condition[] }): ReactElement {
  const text = useText(goalText);
  const language = useLanguage();
  const format = useFormat();
  return (
    <Card title={text.conditions} gap="sm">
      {conditions.map(({ name, status, rule, yours, asOf }) => (
        <Fragment key={name}>
          <WithAside
            align="flex-start"
            aside={<Badge {...LOOKS[status]} label={text.statuses[status]} />}
          >
            <Text variant="small" weight="600">
              {rule[language]}
            </Text>
            <Text variant="small" color="muted">
              {yours[language]}
            </Text>
            <Text variant="caption" color="subtle">
              {text.asOf(asOf.includes('-') ? format.month(asOf) : text.year(asOf))}
            </Text>
          </WithAside>
          <Divider />
        </Fragment>
      ))}
      <Text variant="caption" color="muted">
        {text.noPromise}
      </Text>
    </Card>
  );
}
