/** A sign-in whose page may still be open, although the member has come back to the app. */
export interface UnfinishedSignIn {
  institutionId: string;
  redirectUri: string;
}

const byState = new Map<string, UnfinishedSignIn>();

/** Android reports any return to the app as a dismissal, so the bank's code may yet arrive. */
export function leaveUnfinished(state: string, signIn: UnfinishedSignIn): void {
  byState.set(state, signIn);
}

export function findUnfinished(state: string): UnfinishedSignIn | undefined {
  return byState.get(state);
}

export function forgetUnfinished(state: string): void {
  byState.delete(state);
}
