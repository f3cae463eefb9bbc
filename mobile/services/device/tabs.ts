/** A phone runs one copy of the app, so there is nobody to wait for or to tell. */
export function withTabLock<Result>(work: () => Promise<Result>): Promise<Result> {
  return work();
}

export function announceMemberChange(): void {}
