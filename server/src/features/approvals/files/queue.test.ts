import { beforeEach, expect, test, vi } from 'vitest';
import { openForStranger } from './queue';

const opening = vi.hoisted(() => []);
vi.mock('../../../platform/threads/pool', () => ({
  offLoop:
    () =>
    async (_context, { weigh, open }, { sender }) =>
      weigh
        ? weigh.file.startsWith('costly')
        : new Promise((end) => opening.push({ file: open.file, sender, end })),
}));

const resources = new Map();
const use = (resource) =>
  resources.get(resource) ?? resources.set(resource, resource.open()).get(resource);
const send = (file) => openForStranger({ context: { use } }, { file });
const sixty = (name) => Array.from({ length: 60 }, (_, index) => `${name} ${index}`);
const inExpress = () => opening.filter(({ sender }) => sender === 'express line');
const filesInExpress = () => inExpress().map(({ file }) => file);

beforeEach(() => {
  opening.length = 0;
  resources.clear();
});

test('costly files and a flood wait in the slow line, and the next comer does not', async () => {
  const sent = [...sixty('costly'), ...sixty('other')].map(send);
  await expect.poll(() => opening.length).toBe(120);
  expect(filesInExpress()).toEqual(['other 0', 'other 1', 'other 2']);

  inExpress()[0].end();
  await Promise.race(sent);
  void send('real');
  await expect.poll(() => filesInExpress().at(-1)).toBe('real');
});

test('sixty guesses at one file hold one place', async () => {
  [...Array(60).fill('guessed'), 'real'].forEach(send);
  await expect.poll(filesInExpress).toEqual(['guessed', 'real']);
  expect(opening).toHaveLength(2);
});
