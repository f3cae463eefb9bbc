import type { Asset } from '../assets/repository';
import type { StoredLink } from '../repository';

export interface ToldAsset extends Asset {
  needsSignIn: boolean;
}

/** What a reconnect left out is still held, and keeps its last figures until the member signs in. */
export function asTold({ pendingIndustries }: StoredLink, asset: Asset): ToldAsset {
  const { state, industry, listing, syncedAt } = asset;
  const wasShared = state === 'not_consented' && listing.consented && syncedAt !== null;
  const needsSignIn = wasShared && pendingIndustries.includes(industry);
  return { ...asset, state: needsSignIn ? 'active' : state, needsSignIn };
}
