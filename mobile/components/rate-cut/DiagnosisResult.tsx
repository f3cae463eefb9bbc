import type { Diagnosis } from '@csf/contract/rate-cut/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { RoundIcon, type IconName } from '@/components/base/Icon';
import { Fact } from '@/components/base/Row';
import { Steps } from '@/components/base/Steps';
import { Heading, Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { Points } from './Points';
import { resultText } from './result-words';

export const RESULT_LOOKS: Record<Diagnosis['result'], { icon: IconName; tone: Tone }> = {
  likely: { icon: 'trending-down', tone: 'success' },
  possible: { icon: 'help', tone: 'primary' },
  unlikely: { icon: 'remove', tone: 'neutral' },
};

function Guidance(diagnosis: Diagnosis): ReactElement {
  const nameOf = useInstitutionName();
  const text = useText(resultText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const { result, cautions, institutionName, createdAt, answerBy } = diagnosis;
  // With an excluded loan the result stands, but neither asking nor a higher score leads anywhere.
  const isExcluded = cautions.includes('excluded_loan');
  if (isExcluded || result === 'unlikely') {
    return (
      <Card title={text.next}>
        <Text variant="small">{isExcluded ? text.whenExcluded : text.howToImprove}</Text>
        {!isExcluded && !cautions.includes('overdue') && (
          <Button variant="secondary" label={text.raise} onPress={() => navigate('Raise')} />
        )}
        {canOpen('Compare') && (
          <Button variant="text" label={text.compare} onPress={() => navigate('Compare')} />
        )}
      </Card>
    );
  }
  const steps = text.howToAsk(
    nameOf(institutionName) || text.yourLender,
    format.shortDay(createdAt),
    format.shortDay(answerBy),
  );
  return (
    <Card title={text.next}>
      <Steps steps={steps} />
    </Card>
  );
}

export function DiagnosisResult({ diagnosis }: { diagnosis: Diagnosis }): ReactElement {
  const nameOf = useInstitutionName();
  const text = useText(resultText);
  const { result, reasons, cautions, startScore, currentScore, incomeRisePercent } = diagnosis;
  const { icon, tone } = RESULT_LOOKS[result];
  return (
    <>
      <Card align="center" gap="sm" role="status">
        <RoundIcon name={icon} tone={tone} size={64} />
        <Text variant="small" color="muted" align="center">
          {[nameOf(diagnosis.institutionName), diagnosis.loanName].filter(Boolean).join(' · ')}
        </Text>
        <Heading variant="figure" color={tone} align="center">
          {text.results[result]}
        </Heading>
        {cautions.length === 0 && <Text align="center">{text.summaries[result]}</Text>}
        <Text variant="caption" color="subtle" align="center">
          {text.disclaimer}
        </Text>
      </Card>
      {cautions.map((caution) => (
        <Banner key={caution} tone="warning" message={text.cautions[caution]} />
      ))}
      <Card title={text.why}>
        <Points lines={reasons.map((reason) => text.reasons[reason])} />
        {startScore !== null && currentScore !== null && (
          <Fact label={text.scores} value={`${startScore} → ${currentScore}`} />
        )}
        {incomeRisePercent !== null && (
          <Fact label={text.incomeRise} value={`${incomeRisePercent}%`} />
        )}
      </Card>
      <Guidance {...diagnosis} />
    </>
  );
}
