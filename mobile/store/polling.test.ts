import { api } from '@/services/api/api';
import { FakeClient } from '@/testing/fake-client';
import { signedIn } from '@/testing/store';
import { connectionChanged } from './device';
import { poll, type Pace } from './polling';
import { endSession } from './session-thunks';

const { onFocus, onFocusLost } = api.internalActions;

async function polling(pace: Pace, signal?: AbortSignal) {
  const { store } = await signedIn(new FakeClient());
  const hasEnded = jest.fn(async () => false);
  const outcome = store.dispatch(poll(pace, hasEnded, signal));
  async function asksIn(seconds: number) {
    hasEnded.mockClear();
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return hasEnded.mock.calls.length;
  }
  return { store, hasEnded, outcome, asksIn };
}

test('it asks at its pace until the work ends', async () => {
  const { hasEnded, outcome, asksIn } = await polling('sync');
  expect(await asksIn(3)).toBe(3);
  hasEnded.mockResolvedValue(true);
  expect([await asksIn(10), await outcome]).toEqual([1, true]);
});

test('a slow answer is not asked over', async () => {
  const { hasEnded, asksIn } = await polling('sync');
  hasEnded.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 4000, false)));
  expect(await asksIn(10)).toBe(2);
});

test.each([
  ['hidden', onFocusLost(), onFocus()],
  ['offline', connectionChanged(false), connectionChanged(true)],
])('it rests while the app is %s, and then goes on', async (_state, away, back) => {
  const { store, asksIn } = await polling('sync');
  store.dispatch(away);
  expect(await asksIn(60)).toBe(0);
  store.dispatch(back);
  expect(await asksIn(2)).toBe(2);
});

test('it slows down and gives up, but time out of view does not count', async () => {
  const { store, outcome, asksIn } = await polling('everyLink');
  expect(await asksIn(12)).toBe(4);
  store.dispatch(onFocusLost());
  await asksIn(600);
  store.dispatch(onFocus());
  expect([await asksIn(600), await outcome]).toEqual([7, false]);
});

test('time in the background does not count on a phone, whose timers stand still there', async () => {
  const { store, asksIn } = await polling('everyLink');
  store.dispatch(onFocusLost());
  jest.setSystemTime(Date.now() + 600_000);
  store.dispatch(onFocus());
  expect(await asksIn(12)).toBe(4);
});

test('it stops when it is called off, and when the member leaves', async () => {
  const control = new AbortController();
  const [calledOff, left] = [await polling('sync', control.signal), await polling('sync')];
  control.abort();
  await left.store.dispatch(endSession());
  await jest.advanceTimersByTimeAsync(5000);
  expect([await calledOff.outcome, await left.outcome]).toEqual([false, false]);
  expect([calledOff.hasEnded.mock.calls, left.hasEnded.mock.calls]).toEqual([[], []]);
});
