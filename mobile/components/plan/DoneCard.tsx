import { formatWonRoughly } from '@csf/contract/money/format';
import type { DoneStep } from '@csf/contract/plan/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';
import { stepText } from './step-words';
import { planText } from './words';
import { rangeOf } from './Worth';

function DoneRow({ step }: { step: DoneStep }): ReactElement {
  const text = useText(planText);
  const { to } = useText(stepText);
  const language = useLanguage();
  const format = useFormat();
  const { estimate, pointsGained, wonPerYear } = step;
  const won = (amount: number | null): string | null =>
    amount === null ? null : formatWonRoughly(amount, language);
  const lines = [
    {
      label: text.score,
      estimated: estimate.points && text.pointCount(rangeOf(estimate.points, to)),
      actual: pointsGained === null ? null : text.pointCount(signed(pointsGained)),
    },
    {
      label: text.saved,
      estimated: wonPerYear === null ? null : won(estimate.wonPerYear),
      actual: won(wonPerYear),
    },
  ];

  return (
    <Row
      icon="checkmark"
      tone="success"
      title={step.title[language]}
      subtitle={step.outcome[language]}
    >
      {lines.map(({ label, estimated, actual }) => {
        const value = estimated ? text.versus(estimated, actual) : actual;
        return value !== null && <Fact key={label} label={label} value={value} />;
      })}
      <Text variant="caption" color="subtle">
        {text.doneOn(format.day(step.doneOn))}
      </Text>
    </Row>
  );
}

export function DoneCard({ done }: { done: DoneStep[] }): ReactElement {
  const text = useText(planText);
  return (
    <Card title={text.done} gap="sm">
      {done.map((step, index) => (
        <DoneRow key={index} step={step} />
      ))}
      <Text variant="caption" color="muted">
        {text.doneNote}
      </Text>
    </Card>
  );
}
