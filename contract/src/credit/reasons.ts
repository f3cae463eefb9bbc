import type { MonthlyScore, ScoreReason } from './schemas';

const RECENT_MONTHS = 3;

/** The reasons for the last three months of a history. */
export function recentReasons(file: {
  history: readonly MonthlyScore[];
  reasons: readonly ScoreReason[];
}): ScoreReason[] {
  const since = file.history.at(-RECENT_MONTHS)?.month ?? '';
  return file.reasons.filter(({ month }) => month >= since);
}
