import type { Page, PageQuery } from '@csf/contract/route';
import type { Appraisal, Valuation } from '@csf/contract/valuations/schemas';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { valuations } from './tables';

function toValuation(
  member: Account,
  { id, sealed, createdAt }: typeof valuations.$inferSelect,
): Valuation | undefined {
  const appraisal = member.vault.openIfIntact(sealed, valuations, id);
  return appraisal && { id, userId: member.id, ...appraisal, createdAt: createdAt.toISOString() };
}

export async function insertValuation(
  tx: Db,
  member: Account,
  appraisal: Appraisal,
  createdAt: Date,
): Promise<Valuation> {
  const id = newId();
  const sealed = member.vault.seal(appraisal, valuations, id);
  await tx.insert(valuations).values({ id, memberId: member.id, sealed, createdAt });
  return { id, userId: member.id, ...appraisal, createdAt: createdAt.toISOString() };
}

export function countValuations(db: Db, member: Account): Promise<number> {
  return db.$count(valuations, eq(valuations.memberId, member.id));
}

export async function listValuations(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<Valuation>> {
  const page = paging(context, query, { time: valuations.createdAt, id: valuations.id });
  const rows = await page.rowsOf(
    context.db.select().from(valuations),
    eq(valuations.memberId, member.id),
  );
  return page.toPage(
    rows,
    (row) => row.createdAt,
    (row) => toValuation(member, row),
  );
}

export async function removeValuation(
  tx: Db,
  member: Account,
  id: string,
): Promise<{ id: string } | undefined> {
  const [row] = await tx
    .delete(valuations)
    .where(and(eq(valuations.memberId, member.id), eq(valuations.id, id)))
    .returning({ id: valuations.id });
  return row;
}
