import { REFRESH_INTERVAL_MS } from '@csf/contract/credit/grade';
import type { CheckOutcome, CreditStanding } from '@csf/contract/credit/schemas';
import { useNavigation } from '@react-navigation/native';
import { useOffering } from '@/hooks/useOffering';
import { useCheckScoreMutation } from '@/services/api/credit';
import { useCountdown } from '@/hooks/useCountdown';
import { useFailureToast } from '@/hooks/useFailureToast';

export interface ScoreCheck {
  /** Asks the bureau or, with none, opens the guide to getting the score free. */
  run: () => void;
  isRunning: boolean;
  /** Until the next check is allowed. */
  secondsLeft: number;
}

/** Every screen sees the one check that is running. */
export const SHARED_CHECK = { fixedCacheKey: 'score-check' };

function lastCheckTime(
  standing: CreditStanding | undefined,
  outcome: CheckOutcome | undefined,
): number {
  const times = [
    standing?.latest?.cause === 'check' ? standing.latest.fetchedAt : undefined,
    standing?.unscored?.checkedAt,
    outcome?.status === 'scored' ? outcome.fetchedAt : outcome?.checkedAt,
  ];
  return Math.max(...times.map((time) => (time ? Date.parse(time) : 0)));
}

/** One check in 10 seconds, across Home, Credit detail and a restart. A failed one can be retried at once. */
export function useScoreCheck(standing: CreditStanding | undefined): ScoreCheck {
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const { has } = useOffering();
  const [checkScore, { data, isLoading }] = useCheckScoreMutation(SHARED_CHECK);
  const lastTime = lastCheckTime(standing, data);
  const seconds = useCountdown(lastTime && lastTime + REFRESH_INTERVAL_MS);
  if (!has('bureau'))
    return { run: () => navigation.navigate('FreeScore'), isRunning: false, secondsLeft: 0 };
  return {
    run: () => void checkScore().unwrap().catch(toastFailure),
    isRunning: isLoading,
    secondsLeft: Math.min(seconds, REFRESH_INTERVAL_MS / 1000),
  };
}
