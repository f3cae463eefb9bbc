/** A phone runs one copy of the app, so there is nobody to wait for. */
export function withTabLock<Result>(work: () => Promise<Result>): Promise<Result> {
  return work();
}
