import type { RaiseOverview } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Heading, Text } from '@/components/base/Text';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useLanguage, useText } from '@/hooks/useText';
import { introText } from './choose-words';
import { nameBureaus, onceOrEach, raiseText } from './words';

export function RaiseIntro({ overview }: { overview: RaiseOverview }): ReactElement {
  const text = useText(introText);
  const raise = useText(raiseText);
  const check = useScoreCheck(undefined);
  const { situation, bureaus } = overview;
  const language = useLanguage();
  const names = bureaus.map(({ bureau }) => bureau);
  const inForce = onceOrEach(
    bureaus.map(({ bureau, pointsInForce }) => [
      bureau,
      pointsInForce > 0 ? raise.inForce(pointsInForce) : null,
    ]),
  );
  return (
    <>
      {situation === 'overdue' && (
        <Banner tone="warning" title={text.overdueTitle} message={text.overdue} />
      )}
      {situation === 'unscored' && (
        <Banner icon="sparkles" title={text.unscoredTitle} message={text.unscored} />
      )}
      {situation === 'unchecked' && (
        <Banner
          message={text.unchecked}
          action={{
            label: text.check,
            needsNetwork: true,
            loading: check.isRunning,
            onPress: check.run,
          }}
        />
      )}
      <Card gap="xs">
        <Heading>{inForce.join('\n') || text.heading}</Heading>
        <Text variant="small" color="muted">
          {text.terms(nameBureaus(names, language))}
        </Text>
      </Card>
    </>
  );
}
