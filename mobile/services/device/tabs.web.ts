const channel = new BroadcastChannel('member');

// Another tab signed in or out, so whatever this one shows belongs to someone who has left.
channel.addEventListener('message', () => location.reload());

export function announceMemberChange(): void {
  channel.postMessage('changed');
}
