import { isNegotiable } from '@csf/contract/loans/negotiable';
import type { Diagnosis } from '@csf/contract/rate-cut/schemas';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState } from '@/components/base/States';
import { NoLoans, UncheckedLoansNotice } from '@/components/loans/NoLoans';
import { DiagnosisForm } from '@/components/rate-cut/DiagnosisForm';
import { DiagnosisResult } from '@/components/rate-cut/DiagnosisResult';
import { PastDiagnoses } from '@/components/rate-cut/PastDiagnoses';
import { RightCard } from '@/components/rate-cut/RightCard';
import { rateCutText } from '@/components/rate-cut/words';
import { useRateCutForm } from '@/hooks/rate-cut/useRateCutForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useLoansQuery } from '@/services/api/loans';

export function RateCutScreen({ route, navigation }: ScreenProps<'RateCut'>): ReactElement {
  const text = useText(rateCutText);
  const query = useLoansQuery();
  const [shown, show] = useState<Diagnosis>();
  const loans = query.currentData?.items.filter(isNegotiable) ?? [];
  const form = useRateCutForm(loans, route.params?.loanId, show);
  const { loan } = form;
  // Back from a result returns to the form. A screen further on may still close this one.
  usePreventRemove(shown !== undefined, ({ data }) =>
    navigation.isFocused() ? show(undefined) : navigation.dispatch(data.action),
  );

  if (shown) {
    const again = <Button variant="secondary" label={text.again} onPress={() => show(undefined)} />;
    return (
      // A key of its own starts the result at the top, wherever the form was scrolled to.
      <Page key="result" title={text.title} footer={again}>
        <DiagnosisResult diagnosis={shown} />
        <RightCard />
      </Page>
    );
  }

  const run = loan && (
    <Button label={text.run} needsNetwork loading={form.isSubmitting} onPress={form.submit} />
  );
  return (
    <Page title={text.title} query={query} footer={run}>
      <QueryState query={query}>
        {({ items, bureauChecked }) =>
          loan ? (
            <>
              {!bureauChecked && <UncheckedLoansNotice />}
              <DiagnosisForm form={form} loans={loans} loan={loan} />
            </>
          ) : items.length > 0 ? (
            <EmptyState
              icon="cash"
              title={text.noneToAsk}
              message={text.noneToAskHelp}
              action={{
                label: text.seeLoans,
                variant: 'secondary',
                onPress: () => navigation.navigate('Loans'),
              }}
            />
          ) : (
            <NoLoans bureauChecked={bureauChecked} />
          )
        }
      </QueryState>
      <RightCard />
      <PastDiagnoses onOpen={show} />
    </Page>
  );
}
