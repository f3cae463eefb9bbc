/** Runs `work` in one tab at a time. Only a secure context has locks, or a session to share. */
export async function withTabLock<Result>(work: () => Promise<Result>): Promise<Result> {
  return isSecureContext ? navigator.locks.request('token-refresh', work) : work();
}
