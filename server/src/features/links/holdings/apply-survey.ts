import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type Holding, loadHoldings, saveHoldings } from './repository';
import type { Survey } from './survey';

/** Stores a survey. What the institution no longer lists is closed, and keeps its history. */
export async function applySurvey(
  tx: Db,
  member: Account,
  linkId: string,
  { org, readings }: Survey,
  now: Date,
): Promise<void> {
  const stored = await loadHoldings(tx, member, { linkId });
  const known = new Map(
    stored.filter(({ industry }) => industry === org.industry).map((each) => [each.id, each]),
  );

  const listed = readings.map(({ listing, state, figures }, position): Holding => {
    const id = member.vault.stableId('holding', `${linkId}:${org.industry}:${listing.key}`);
    const before = known.get(id);
    known.delete(id);
    return {
      id,
      linkId,
      state,
      position,
      excluded: false,
      syncedAt: figures ? now : (before?.syncedAt ?? null),
      institutionId: org.institutionId,
      industry: org.industry,
      listing,
      figures: figures ?? before?.figures ?? {},
    };
  });
  const gone = [...known.values()]
    .filter(({ state }) => state !== 'closed')
    .map((holding): Holding => ({ ...holding, state: 'closed' }));
  await saveHoldings(tx, member, [...listed, ...gone]);
}
