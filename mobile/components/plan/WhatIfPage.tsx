import { MAX_SCORE } from '@csf/contract/credit/grade';
import type { Loan } from '@csf/contract/loans/schemas';
import type { WhatIfResult } from '@csf/contract/plan/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Stack } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { ScoreArc } from '@/components/base/ScoreArc';
import { Text } from '@/components/base/Text';
import { Working } from '@/components/compare/Working';
import { SubmitOnEnter } from '@/components/form/SubmitOnEnter';
import { useWhatIfForm } from '@/hooks/plan/useWhatIfForm';
import { useLanguage, useText } from '@/hooks/useText';
import { whatIfText } from './what-if-words';
import { WhatIfFields } from './WhatIfFields';
import { Worth } from './Worth';

function ResultCard({
  score,
  result,
}: {
  score: number | null;
  result?: WhatIfResult;
}): ReactElement {
  const text = useText(whatIfText);
  const language = useLanguage();
  const from = result?.score?.score ?? score;
  const reach = (points: number): number => Math.min(MAX_SCORE, Math.max(1, (from ?? 0) + points));
  const range = result?.points
    ? { low: reach(result.points.low), high: reach(result.points.high) }
    : undefined;
  const lacking = result?.estimates === 'failed' ? text.failed : text.none;

  return (
    <Card gap="sm">
      <ScoreArc score={from} range={range} />
      <Stack gap="sm" align="center" aria-live="polite">
        {range && <Text variant="title">{text.becomes(range.low, range.high)}</Text>}
        {result && <Worth {...result} />}
        <Text variant="small" color={result ? 'text' : 'muted'} align="center">
          {result ? result.why[language] : text.intro}
        </Text>
        {result && (
          <Text variant="caption" color="muted" align="center">
            {range && result.score ? text.estimateOf(result.score.bureau) : lacking}
          </Text>
        )}
      </Stack>
      {result && result.working[language].length > 0 && (
        <>
          <Divider />
          <Working lines={result.working[language]} />
        </>
      )}
    </Card>
  );
}

export function WhatIfPage({
  loans,
  score,
  cardUse,
}: {
  loans: Loan[];
  score: number | null;
  cardUse?: string;
}): ReactElement {
  const text = useText(whatIfText);
  const { form, choose, run, result, runCount } = useWhatIfForm(loans, cardUse);
  const footer = <Button label={text.run} needsNetwork loading={form.isSubmitting} onPress={run} />;
  return (
    <Page title={text.title} footer={footer} scrollKey={String(runCount)}>
      <ResultCard score={score} result={result} />
      <SubmitOnEnter value={run}>
        <WhatIfFields form={form} choose={choose} loans={loans} />
      </SubmitOnEnter>
    </Page>
  );
}
