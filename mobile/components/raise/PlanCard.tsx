import { wordPlanStep } from '@csf/contract/raise/plan-words';
import type { PlanStep } from '@csf/contract/raise/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { useOffering } from '@/hooks/useOffering';
import { useLanguage, useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { planText } from './result-words';

const LOOKS: Record<PlanStep['kind'], { icon: IconName; tone: Tone }> = {
  clear_arrears: { icon: 'alert-circle', tone: 'danger' },
  lower_card_use: { icon: 'card', tone: 'warning' },
  repay_high_cost: { icon: 'cash', tone: 'warning' },
  send_items: { icon: 'paper-plane', tone: 'primary' },
  next_grade: { icon: 'flag', tone: 'secondary' },
  keep_going: { icon: 'checkmark-circle', tone: 'success' },
};

export function PlanCard({ plan }: { plan: PlanStep[] }): ReactElement | null {
  const text = useText(planText);
  const language = useLanguage();
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  if (plan.length === 0) return null;

  function actionOf(step: PlanStep): (() => void) | undefined {
    if (step.kind === 'clear_arrears') return () => navigation.navigate('Loans');
    if (step.kind === 'repay_high_cost')
      return () => navigation.navigate(canOpen('Compare') ? 'Compare' : 'Loans');
    if (step.kind === 'send_items')
      return () => navigation.navigate('Raise', { items: step.items.join(',') });
    return undefined;
  }

  return (
    <Card title={text.title}>
      {plan.map((step) => {
        const words = wordPlanStep(step, language);
        return (
          <Row
            key={step.kind}
            {...LOOKS[step.kind]}
            title={words.title}
            subtitle={words.text}
            onPress={actionOf(step)}
          />
        );
      })}
    </Card>
  );
}
