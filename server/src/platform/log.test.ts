import { expect, test } from 'vitest';
import { z } from 'zod';
import { createLog } from './log';

test('an error is logged by its type, code and frames, never by what its message quotes', () => {
  const lines = [];
  const cause = Object.assign(new Error('Key (name)=(홍길동) exists'), {
    code: '23505',
    detail: '홍길동',
  });
  const error = new Error('Failed query\nparams: 01023456789\n    at 01023456789', { cause });
  createLog('info', { write: (line) => lines.push(line) }).error({ error }, 'request failed');

  expect(JSON.parse(lines[0]).error).toMatchObject({ type: 'Error', cause: { code: '23505' } });
  expect(lines[0]).toContain('log.test.ts');
  expect(lines[0]).not.toMatch(/홍길동|01023456789/);
});

test('a value that fails its schema is logged by its place alone', () => {
  const lines = [];
  const reply = z.object({ steps: z.array(z.object({ opens: z.enum(['loans']) })) });
  let error;
  try {
    reply.parse({ steps: [{ opens: '홍길동' }] });
  } catch (thrown) {
    error = thrown;
  }
  createLog('info', { write: (line) => lines.push(line) }).error({ error }, 'request failed');

  expect(JSON.parse(lines[0]).error.fields).toEqual(['steps.0.opens']);
  expect(lines[0]).not.toContain('홍길동');
});
