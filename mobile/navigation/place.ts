import type { Need } from '@csf/contract/config/offering';

/**
 * Who has a screen: `guest` before sign-in, `account` anyone signed in, `member` once verified
 * and consenting. The others belong to the steps between.
 */
export type Audience = 'anyone' | 'guest' | 'account' | 'unverified' | 'verified' | 'member';

export type PlaceNeed = Need | 'products';

export interface Place {
  /** The URL, without its leading slash. */
  path: string;
  /** `member` unless it says otherwise. */
  audience?: Audience;
  /** What the server must have. A screen that only shows a stored record needs nothing. */
  needs?: readonly PlaceNeed[];
}

export type Places<FeatureParams> = Record<keyof FeatureParams, Place>;
