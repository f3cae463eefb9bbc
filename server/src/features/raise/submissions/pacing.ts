/** While a decision is fresh, or someone is watching, the bureau is asked this often. */
export const EAGER_SECONDS = 0.5;
const EAGER_FOR_SECONDS = 60;
const LONGEST_REST_SECONDS = 15 * 60;
const LONGEST_RETRY_SECONDS = 5 * 60;

export function secondsSince(instant: string, now: Date): number {
  return (now.getTime() - Date.parse(instant)) / 1000;
}

/** The wait before asking again about a decision that has been awaited for this long. */
export function reviewDelay(waitedSeconds: number): number {
  if (waitedSeconds < EAGER_FOR_SECONDS) return EAGER_SECONDS;
  return Math.min(LONGEST_REST_SECONDS, waitedSeconds / 4);
}

/** Each wait is half of the outage so far, so the waits grow by half each time. */
export function outageDelay(failingSeconds: number): number {
  return Math.min(LONGEST_RETRY_SECONDS, Math.max(1, failingSeconds / 2));
}
