import { expect, test, vi } from 'vitest';
import { openForStranger } from './queue';

const opening = vi.hoisted(() => []);
vi.mock('../../../platform/threads/pool', () => ({
  offLoop:
    () =>
    async (_context, { weigh, open }, { sender }) =>
      weigh ? weigh === 'costly' : new Promise((end) => opening.push({ open, sender, end })),
}));

const express = { taken: 0 };
const send = (upload) => openForStranger({ context: { use: () => express } }, upload);
const inExpress = () => opening.filter(({ sender }) => sender === 'express line');

test('costly files and a flood wait in the slow line, and the next comer does not', async () => {
  const sent = [...Array(60).fill('costly'), ...Array(60).fill('guess')].map(send);
  await expect.poll(() => opening.length).toBe(120);
  expect(inExpress().map(({ open }) => open)).toEqual(['guess', 'guess', 'guess']);

  inExpress()[0].end();
  await Promise.race(sent);
  void send('real');
  await expect.poll(() => inExpress().at(-1).open).toBe('real');
});
