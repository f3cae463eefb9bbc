import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuCard } from '@/components/base/MenuCard';
import { PlanEntry } from '@/components/plan/PlanEntry';
import { useText } from '@/hooks/useText';
import { useRaiseOverviewQuery } from '@/services/api/raise';
import { LapseNote } from './LapseNote';
import { OutcomeCards } from './OutcomeCards';
import { RenewalCard } from './RenewalCard';
import { RequestRecord } from './RequestRecord';
import { rateCutText } from './result-words';
import { ResultCard } from './ResultCard';

export function RequestResult({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(rateCutText);
  const navigation = useNavigation();
  const cached = useRaiseOverviewQuery().currentData;
  // One from before the result would advise on a score that the member no longer has.
  const overview = cached?.bureaus.some(
    ({ bureau, openRequestId }) =>
      bureau === request.consent.bureau && openRequestId === request.id,
  )
    ? undefined
    : cached;
  return (
    <>
      <LapseNote request={request} />
      <ResultCard request={request} />
      <OutcomeCards progress={request.progress} />
      {overview && <RenewalCard overview={overview} />}
      {overview && <PlanEntry />}
      {overview?.hasLoan && overview.situation !== 'overdue' && request.status === 'applied' && (
        <MenuCard
          icon="trending-down"
          title={text.title}
          description={text.description}
          onPress={() => navigation.navigate('RateCut')}
        />
      )}
      <RequestRecord request={request} />
    </>
  );
}
