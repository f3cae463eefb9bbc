import type { Industry, LinkConsent } from '@csf/contract/links/schemas';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { loadAssets } from '../assets/repository';
import { rewindCursors } from '../history/repository';
import type { Grant, StoredLink } from '../repository';
import { consentEnd } from '../sync/run';
import { type LinkRecord, links } from '../tables';
import { nextNoticeAt } from './expiry';

function combineConsents(grants: Grant[]): LinkConsent {
  const consents = grants.map((grant) => grant.consent);
  const consentAt = (industry: Industry): LinkConsent | undefined =>
    grants.find(({ org }) => org.industry === industry)?.consent;
  return {
    endsOn: consents
      .map(({ endsOn }) => endsOn)
      .reduce((first, second) => (first < second ? first : second)),
    backgroundSync: consents.every(({ backgroundSync }) => backgroundSync),
    memos: consentAt('bank')?.memos ?? false,
    merchantNames: consentAt('card')?.merchantNames ?? false,
  };
}

/** The columns of a link that follow from its grants' consents. */
export function termsOf(
  member: Account,
  { id, institutionId, pendingIndustries }: Omit<LinkRecord, 'consent'> & { id: string },
  grants: Grant[],
  now: Date,
): Pick<StoredLink, 'sealed' | 'expiresAt' | 'nextNoticeAt'> {
  const consent = combineConsents(grants);
  return {
    sealed: member.vault.seal({ institutionId, consent, pendingIndustries }, links, id),
    expiresAt: consentEnd(consent),
    nextNoticeAt: nextNoticeAt(consent, now),
  };
}

/** A renewed consent may add memos or names, so its year is read again. */
export async function readAgain(
  tx: Db,
  member: Account,
  linkId: string,
  renewed: Industry[],
): Promise<void> {
  const held = await loadAssets(tx, member, { linkId });
  const rewound = held.filter(({ industry }) => renewed.includes(industry));
  await rewindCursors(
    tx,
    rewound.map(({ id }) => id),
  );
}
