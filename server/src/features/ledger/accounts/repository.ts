import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { AccountRow } from '../sources/repository';
import {
  cardTargets,
  ledgerAccounts,
  ledgerHoldings,
  ledgerPairings,
  type PairingRecord,
} from '../tables';

export async function saveAccounts(tx: Db, member: Account, rows: AccountRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .insert(ledgerAccounts)
    .values(
      rows.map(({ lateRefunds, ...row }) => ({
        ...row,
        memberId: member.id,
        sealed:
          lateRefunds.length > 0 ? member.vault.seal(lateRefunds, ledgerAccounts, row.id) : null,
      })),
    )
    .onConflictDoUpdate({
      target: ledgerAccounts.id,
      set: {
        excluded: sql`excluded.excluded`,
        repeatedRows: sql`excluded.repeated_rows`,
        sealed: sql`excluded.sealed`,
      },
    });
}

export async function placeHoldings(
  tx: Db,
  places: { holdingId: string; accountId: string }[],
): Promise<void> {
  if (places.length === 0) return;
  const pairs = places.map((place) => sql`(${place.holdingId}::uuid, ${place.accountId}::uuid)`);
  await tx.execute(sql`
    update ${ledgerHoldings} set account_id = place.account_id
    from (values ${sql.join(pairs, sql`, `)}) as place (holding_id, account_id)
    where ${ledgerHoldings.id} = place.holding_id`);
}

/** The member's edits go with an account that no source tells of any more. */
export async function deleteOtherAccounts(
  tx: Db,
  member: Account,
  keptIds: string[],
): Promise<string[]> {
  const gone = await tx
    .delete(ledgerAccounts)
    .where(and(eq(ledgerAccounts.memberId, member.id), notInArray(ledgerAccounts.id, keptIds)))
    .returning({ id: ledgerAccounts.id });
  const goneIds = gone.map(({ id }) => id);
  if (gone.length > 0) await tx.delete(cardTargets).where(inArray(cardTargets.cardId, goneIds));
  return goneIds;
}

export async function saveExcluded(tx: Db, ids: string[], excluded: boolean): Promise<void> {
  await tx.update(ledgerAccounts).set({ excluded }).where(inArray(ledgerAccounts.id, ids));
}

export async function loadPairings(db: Db, member: Account): Promise<PairingRecord> {
  const [row] = await db
    .select()
    .from(ledgerPairings)
    .where(eq(ledgerPairings.memberId, member.id));
  return (
    (row && member.vault.openIfIntact(row.sealed, ledgerPairings, member.id)) ?? {
      answers: [],
      questions: [],
    }
  );
}

export async function savePairings(tx: Db, member: Account, record: PairingRecord): Promise<void> {
  const sealed = member.vault.seal(record, ledgerPairings, member.id);
  await tx
    .insert(ledgerPairings)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: ledgerPairings.memberId, set: { sealed } });
}
