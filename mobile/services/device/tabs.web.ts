const channel = new BroadcastChannel('member');

// Another tab signed in or out, so whatever this one shows belongs to someone who has left.
channel.addEventListener('message', () => location.reload());

/** Runs `work` in one tab at a time. Only a secure context has locks, or a session to share. */
export async function withTabLock<Result>(work: () => Promise<Result>): Promise<Result> {
  return isSecureContext ? navigator.locks.request('token-refresh', work) : work();
}

export function announceMemberChange(): void {
  channel.postMessage('changed');
}
