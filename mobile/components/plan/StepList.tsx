import type { Plan } from '@csf/contract/plan/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { baseText } from '@/components/base/words';
import { useText } from '@/hooks/useText';
import { StepCard } from './StepCard';
import { planText } from './words';
import { Worth } from './Worth';

export function StepList({ plan, onRetry }: { plan: Plan; onRetry: () => void }): ReactElement {
  const text = useText(planText);
  const base = useText(baseText);
  const { navigate } = useNavigation();
  const { steps, score, together, estimates } = plan;
  // Credit lists both the score and the debts, and either may be the old part.
  const openCredit = (): void => navigate('Tabs', { screen: 'Credit' });
  // No bureau estimates the removal of a fraud, so a total would leave out the weightiest step.
  const isWhole = steps.every(({ opens }) => opens !== 'not_me');
  const hasTotal = isWhole && steps.length > 1 && (together.points ?? together.wonPerYear) !== null;

  if (steps.length === 0 && !score) {
    const action = { label: text.startAction, onPress: openCredit };
    return (
      <EmptyState icon="speedometer" title={text.startTitle} message={text.start} action={action} />
    );
  }
  if (steps.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={text.clearTitle}
        message={text.clear}
      >
        <AsOf freshness={plan.freshness} renew={{ typed: openCredit }} centred />
      </EmptyState>
    );
  }
  return (
    <>
      <Card title={hasTotal ? text.together(steps.length) : text.steps} gap="sm">
        {hasTotal && <Worth {...together} />}
        <Text variant="caption" color="muted">
          {score && steps.some(({ points }) => points)
            ? text.pointsNote(score.bureau)
            : text.noPointsNote}
        </Text>
        <AsOf freshness={plan.freshness} renew={{ typed: openCredit }} />
      </Card>
      {estimates === 'failed' && (
        <Banner
          tone="warning"
          message={text.failed}
          action={{ label: base.retry, needsNetwork: true, onPress: onRetry }}
        />
      )}
      {steps.map((step, index) => (
        <StepCard key={step.id} step={step} number={index + 1} />
      ))}
      {plan.isHeldByArrears && <Banner message={text.heldByArrears} />}
    </>
  );
}
