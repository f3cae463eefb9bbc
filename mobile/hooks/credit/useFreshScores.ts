import { isRecheckDue } from '@csf/contract/credit/recheck';
import type { BureauScore } from '@csf/contract/credit/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { QueryResult } from '@/components/base/States';
import { useOffering } from '@/hooks/useOffering';
import { useOnline } from '@/hooks/useOnline';
import { usePolling } from '@/hooks/usePolling';
import { useCheckScoreMutation } from '@/services/api/credit';
import { serverNow } from '@/services/clock';
import { SHARED_CHECK } from './useScoreCheck';

/** After a check that left a score old, the app waits this long before it tries by itself. */
const RETRY_AFTER_MS = 30 * MINUTE_MS;

/**
 * Checks again, unasked, a score that the server has just given as over a day old. While a bureau
 * is late, it reads the screen again, so that each score appears as it arrives.
 */
export function useFreshScores(query: QueryResult, bureaus: readonly BureauScore[] = []): void {
  const [check, { isLoading, startedTimeStamp = 0 }] = useCheckScoreMutation(SHARED_CHECK);
  const [isFocused, isOnline, { has }] = [useIsFocused(), useOnline(), useOffering()];
  const isSettled = isFocused && isOnline && has('bureau') && !query.isFetching && !query.error;

  const checkIfDue = useEffectEvent(() => {
    const isRested = Date.now() - startedTimeStamp > RETRY_AFTER_MS;
    if (isRested && isRecheckDue(bureaus, serverNow())) void check();
  });
  useEffect(() => {
    if (!isSettled) return undefined;
    // A cached reply is drawn before its refetch starts, which then calls this off.
    const timer = setTimeout(() => checkIfDue());
    return () => clearTimeout(timer);
  }, [isSettled, query.fulfilledTimeStamp]);

  const isLate = bureaus.some(({ delay }) => delay?.kind === 'fetching');
  usePolling(query, 'bureau', isLate || (isLoading && bureaus.length > 1));
}
