import { afterAll, expect, test } from 'vitest';
import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import { kakaobankWorkbook } from '../../../../testing/statements/kakaobank';
import { NOW, read } from '../../../../testing/statements/read';
import { readStatement } from '..';

let opened;
const context = {
  clock: { now: () => NOW },
  use: (resource) => (opened ??= { resource, pool: resource.open() }).pool,
};
const { signal } = new AbortController();
const readOffLoop = (bytes) =>
  readStatement(context, { memberId: 'a', fileName: 'a.xlsx', bytes }, signal);
afterAll(() => opened.resource.close(opened.pool));

test('a statement of several pages crosses between threads whole', async () => {
  const bytes = kakaobankWorkbook({ rows: 4001 });
  const statement = await readOffLoop(bytes);
  expect(statement).toMatchObject({ rows: 4001, findings: [] });
  expect(statement).toEqual(await read(bytes));
});

test('a file past the limit is refused unopened', async () => {
  await expect(readOffLoop(Buffer.alloc(STATEMENT_LIMITS.fileBytes + 1))).rejects.toMatchObject({
    code: 'file_too_large',
  });
});
