import type { FileFigures, ImportRecord } from '@csf/contract/imports/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { imports } from './tables';

export async function insertImport(
  tx: Db,
  member: Account,
  id: string,
  figures: FileFigures,
  createdAt: Date,
): Promise<void> {
  const sealed = member.vault.seal(figures, imports, id);
  await tx.insert(imports).values({ id, memberId: member.id, sealed, createdAt });
}

export function countImports(db: Db, member: Account): Promise<number> {
  return db.$count(imports, eq(imports.memberId, member.id));
}

export async function listImports(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<ImportRecord>> {
  const page = paging(context, query, { time: imports.createdAt, id: imports.id });
  const rows = await page.rowsOf(
    context.db.select().from(imports),
    eq(imports.memberId, member.id),
  );
  return page.toPage(
    rows,
    (row) => row.createdAt,
    ({ id, sealed, createdAt }) => {
      const figures = member.vault.openIfIntact(sealed, imports, id);
      return figures && { ...figures, id, createdAt: createdAt.toISOString() };
    },
  );
}

export async function removeImport(
  tx: Db,
  member: Account,
  id: string,
): Promise<{ id: string } | undefined> {
  const [row] = await tx
    .delete(imports)
    .where(and(eq(imports.memberId, member.id), eq(imports.id, id)))
    .returning({ id: imports.id });
  return row;
}

export async function hasImports(db: Db, member: Account): Promise<boolean> {
  return (await db.$count(imports, eq(imports.memberId, member.id))) > 0;
}
