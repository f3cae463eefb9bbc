import { afterAll, expect, test } from 'vitest';
import { offLoop } from './pool';

const SOURCE = new URL('../../../testing/trial.thread.ts', import.meta.url);
const run = offLoop(SOURCE, 100_000);

let opened;
const context = { use: (resource) => (opened ??= { resource, pool: resource.open() }).pool };
const as = (sender, signal = new AbortController().signal) => ({ sender, signal });
afterAll(() => opened.resource.close(opened.pool));

test('a refusal keeps its code and details, and a bug stays a bug', async () => {
  await expect(run(context, 'refuse', as('a'))).rejects.toMatchObject({
    code: 'statement_kind_unknown',
    details: { kind: 'png' },
  });
  await expect(run(context, 'crash', as('a'))).rejects.toThrow('a bug');
});

test("one member's files wait for each other, and hold up no one else", async () => {
  const gate = new Int32Array(new SharedArrayBuffer(4));
  const held = Array.from({ length: 8 }, () => run(context, gate, as('a')));
  expect(await run(context, 'done', as('b'))).toBe('done');
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
  expect(await Promise.all(held)).toHaveLength(8);
});

test('work past a limit of time or memory is stopped, and the next is served', async () => {
  const tooMuch = { code: 'file_too_demanding' };
  await expect(offLoop(SOURCE, 200)(context, 'spin', as('a'))).rejects.toMatchObject(tooMuch);
  await expect(run(context, 'hoard', as('a'))).rejects.toMatchObject(tooMuch);
  expect(await run(context, 'done', as('a'))).toBe('done');
});

test("a request that ends stops its work, with the request's own reason", async () => {
  const request = new AbortController();
  const spinning = run(context, 'spin', as('a', request.signal));
  await run(context, 'done', as('b'));
  request.abort(new Error('gone'));
  await expect(spinning).rejects.toThrow('gone');
  expect(await run(context, 'done', as('a'))).toBe('done');
});
