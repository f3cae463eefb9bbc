import type { Diagnosis } from '@csf/contract/rate-cut/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { paging } from '../../platform/db/paging';
import type { Member } from '../../platform/members/member';
import { diagnoses } from './tables';

export async function insertDiagnosis(
  tx: Db,
  member: Member,
  { id, userId, createdAt, ...contents }: Diagnosis,
): Promise<void> {
  await tx.insert(diagnoses).values({
    id,
    memberId: userId,
    sealed: member.vault.seal(contents, diagnoses, id),
    createdAt: new Date(createdAt),
  });
}

export async function listDiagnoses(
  context: Context,
  member: Member,
  query: PageQuery,
): Promise<Page<Diagnosis>> {
  const page = paging(context, query, { time: diagnoses.createdAt, id: diagnoses.id });
  const rows = await page.rowsOf(
    context.db.select().from(diagnoses),
    eq(diagnoses.memberId, member.id),
  );
  return page.toPage(
    rows,
    (row) => row.createdAt,
    ({ id, sealed, createdAt }) => {
      const contents = member.vault.openIfIntact(sealed, diagnoses, id);
      return contents && { id, userId: member.id, ...contents, createdAt: createdAt.toISOString() };
    },
  );
}
