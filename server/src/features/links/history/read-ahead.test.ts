import { expect, it } from 'vitest';
import { readAhead } from './read-ahead';

async function* pages(events: string[], failAt?: number): AsyncGenerator<number> {
  try {
    for (const page of [1, 2, 3]) {
      events.push(`asked ${page}`);
      yield await (page === failAt ? Promise.reject(new Error('down')) : page);
    }
  } finally {
    events.push('closed');
  }
}

it('stays one page ahead, and ends the query when its reader stops', async () => {
  const events: string[] = [];
  for await (const page of readAhead(pages(events))) {
    events.push(`used ${page}`);
    break;
  }
  expect(events).toEqual(['asked 1', 'asked 2', 'used 1', 'closed']);
});

it('hands on the page before a failure, and then throws', async () => {
  const ahead = readAhead(pages([], 2));
  expect((await ahead.next()).value).toBe(1);
  await expect(ahead.next()).rejects.toThrow('down');
});
