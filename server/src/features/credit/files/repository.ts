import type { BureauName } from '@csf/contract/credit/schemas';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { creditFiles } from '../tables';
import { type BureauFile, emptyFile } from './file';

export async function loadFiles(db: Db, member: Account): Promise<BureauFile[]> {
  const rows = await db.select().from(creditFiles).where(eq(creditFiles.memberId, member.id));
  return rows.flatMap(
    ({ sealed, bureau }) => member.vault.openIfIntact(sealed, creditFiles, bureau) ?? [],
  );
}

export async function loadFile(db: Db, member: Account, bureau: BureauName): Promise<BureauFile> {
  const [row] = await db
    .select()
    .from(creditFiles)
    .where(and(eq(creditFiles.memberId, member.id), eq(creditFiles.bureau, bureau)));
  return (row && member.vault.openIfIntact(row.sealed, creditFiles, bureau)) ?? emptyFile(bureau);
}

export async function saveFile(tx: Db, member: Account, file: BureauFile): Promise<void> {
  const { bureau } = file;
  const sealed = member.vault.seal(file, creditFiles, bureau);
  await tx
    .insert(creditFiles)
    .values({ memberId: member.id, bureau, sealed })
    .onConflictDoUpdate({ target: [creditFiles.memberId, creditFiles.bureau], set: { sealed } });
}

export async function deleteFile(tx: Db, member: Account, bureau: BureauName): Promise<void> {
  await tx
    .delete(creditFiles)
    .where(and(eq(creditFiles.memberId, member.id), eq(creditFiles.bureau, bureau)));
}
