import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { defineTable } from './store';

const notes = defineTable('notes');
let dataDir;
const reopen = () => notes({ dataDir });
const lineCount = () => readFileSync(join(dataDir, 'notes.jsonl'), 'utf8').split('\n').length - 1;

beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'csf-store-'));
});
afterEach(() => rmSync(dataDir, { recursive: true }));

test('changes are there after reopening without a close', () => {
  const table = reopen();
  table.set('a', { text: '줄\n바꿈' });
  table.set('b', null);
  table.set('c', 3);
  table.delete('c');
  expect([...reopen().values()]).toEqual([{ text: '줄\n바꿈' }, null]);
});

test('a line cut short by a kill is dropped, and later changes survive', () => {
  reopen().set('a', 1);
  appendFileSync(join(dataDir, 'notes.jsonl'), '["b",{"te');
  reopen().set('c', 3);
  expect([...reopen().values()]).toEqual([1, 3]);
});

test('a change appends one line, and stale lines are cleared in time', () => {
  const table = reopen();
  table.set('a', 0);
  table.set('a', 1);
  expect(lineCount()).toBe(2);
  for (let value = 2; value < 1010; value += 1) table.set('a', value);
  expect(lineCount()).toBe(8);
  expect(reopen().get('a')).toBe(1009);
});
