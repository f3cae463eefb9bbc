import { selectIsOnline } from './device';
import type { AppThunk } from './store';

interface Timing {
  pauseMs: number;
  /** With this, each pause is twice the last, up to it. */
  longestPauseMs?: number;
  /** How long to go on for. It starts afresh when the app comes back into view. */
  patienceMs?: number;
}

/** Everything that the app waits for, and how eagerly. */
export const PACES = {
  raise: { pauseMs: 500 },
  raiseOnHome: { pauseMs: 1500 },
  approval: { pauseMs: 1000 },
  /** The server ends each piece of approved work sooner than this. */
  approvedWork: { pauseMs: 100, longestPauseMs: 500, patienceMs: 15_000 },
  sync: { pauseMs: 1000 },
  /** What is still syncing by then is old history, which its own screens follow. */
  everyLink: { pauseMs: 1000, longestPauseMs: 5000, patienceMs: 30_000 },
  history: { pauseMs: 2000 },
  bureau: { pauseMs: 2500 },
  person: { pauseMs: 10_000 },
  supportHours: { pauseMs: 60_000 },
} satisfies Record<string, Timing>;

export type Pace = keyof typeof PACES;

/**
 * Asks, a pause after each answer, and never while the app is hidden or offline. It gives true once
 * `hasEnded` does, and false when patience runs out, the member leaves or `signal` calls it off.
 */
export function poll(
  pace: Pace,
  hasEnded: () => Promise<boolean>,
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  const { pauseMs, longestPauseMs = pauseMs, patienceMs = Infinity }: Timing = PACES[pace];
  return async (_dispatch, getState) => {
    const memberId = getState().session.user?.id;
    let [seen, since] = [getState().api.config, Date.now()];
    for (let ms = pauseMs; ; ms = Math.min(2 * ms, longestPauseMs)) {
      // A phone stops timers in the background, so an absence may show only as a changed `config`.
      const { config } = getState().api;
      if (config !== seen || !config.focused) [seen, since] = [config, Date.now()];
      if (Date.now() + ms - since > patienceMs) return false;

      await new Promise((resume) => setTimeout(resume, ms));
      const state = getState();
      if (signal?.aborted || state.session.user?.id !== memberId) return false;
      if (state.api.config.focused && selectIsOnline(state) && (await hasEnded())) return true;
    }
  };
}
