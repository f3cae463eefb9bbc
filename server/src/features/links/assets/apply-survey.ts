import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type Asset, isLive, loadAssets, saveAssets } from './repository';
import type { Reading, Survey } from './survey';

function isCurrent({ listing, figures }: Reading, { lists }: Survey): boolean {
  if (!figures) return false;
  if (listing.type === 'card_loan') {
    const { cardLoans, dues } = lists;
    const list = [cardLoans, dues?.revolving, dues?.cashAdvances].find((each) =>
      each?.value.includes(listing),
    );
    return !list?.isWithheld && (list === cardLoans || !dues?.isBehind);
  }
  return ![figures.depositBalance, figures.loanBalance, figures.cardTerms].some(
    (part) => part?.isWithheld,
  );
}

/** Stores a survey. What the institution no longer lists is closed as of now, and keeps its history. */
export async function applySurvey(
  tx: Db,
  member: Account,
  linkId: string,
  survey: Survey,
  now: Date,
): Promise<void> {
  const { org, readings } = survey;
  const stored = await loadAssets(tx, member, { linkId });
  const known = new Map(
    stored.filter(({ industry }) => industry === org.industry).map((each) => [each.id, each]),
  );

  const listed = readings.map((reading, position): Asset => {
    const { listing, state, figures } = reading;
    const id = member.vault.stableId('holding', `${linkId}:${org.industry}:${listing.key}`);
    const before = known.get(id);
    known.delete(id);
    const hasJustClosed = state === 'closed' && before !== undefined && isLive(before);
    return {
      id,
      linkId,
      state,
      position,
      excluded: false,
      syncedAt: isCurrent(reading, survey) || hasJustClosed ? now : (before?.syncedAt ?? null),
      institutionId: org.institutionId,
      industry: org.industry,
      listing,
      figures: figures ?? before?.figures ?? {},
    };
  });
  const gone = [...known.values()]
    .filter(({ state }) => state !== 'closed')
    .map((asset): Asset => ({ ...asset, state: 'closed', syncedAt: asset.syncedAt && now }));
  await saveAssets(tx, member, [...listed, ...gone]);
}
