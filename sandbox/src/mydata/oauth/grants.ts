import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@csf/contract/time/seoul';
import type { Network } from '../network';
import type { Organisation } from '../organisations';
import { grants, type Grant } from '../tables';
import type { Fields } from '../wire/scalars';
import { scopesFor, type Terms } from './terms';

const ACCESS_LIFE_MS = 90 * DAY_MS;
const REFRESH_LIFE_MS = 365 * DAY_MS;

export function newToken(): string {
  return randomBytes(24).toString('hex');
}

export function dropGrant(network: Network, grant: Grant): void {
  grants(network.world).delete(grant.accessToken);
}

export function findGrant(network: Network, accessToken: string): Grant | undefined {
  return grants(network.world).get(accessToken);
}

/** A member has one pair of tokens at a provider, so a new consent ends the one before. */
export function openGrant(
  network: Network,
  organisation: Organisation,
  ci: string,
  terms: Terms,
): Grant {
  const now = network.now();
  const earlier = [...grants(network.world).values()].find(
    (grant) => grant.ci === ci && grant.orgCode === organisation.code,
  );
  if (earlier) dropGrant(network, earlier);
  const grant: Grant = {
    ci,
    orgCode: organisation.code,
    terms,
    scopes: scopesFor(terms, organisation, network.assetsAt(ci, organisation)),
    accessToken: newToken(),
    accessExpiresAt: now + ACCESS_LIFE_MS,
    refreshToken: newToken(),
    refreshExpiresAt: now + REFRESH_LIFE_MS,
    scheduledCalls: {},
  };
  grants(network.world).set(grant.accessToken, grant);
  return grant;
}

/** The old access token stops working at once, and so does the refresh token if it is rotated. */
export function renewGrant(network: Network, grant: Grant, rotate: boolean): void {
  const now = network.now();
  dropGrant(network, grant);
  grant.accessToken = newToken();
  grant.accessExpiresAt = now + ACCESS_LIFE_MS;
  if (rotate) {
    grant.refreshToken = newToken();
    grant.refreshExpiresAt = now + REFRESH_LIFE_MS;
  }
  grants(network.world).set(grant.accessToken, grant);
}

export function accessFields(grant: Grant, now: number): Fields {
  return {
    token_type: 'Bearer',
    access_token: grant.accessToken,
    expires_in: Math.round((grant.accessExpiresAt - now) / 1000),
  };
}

export function refreshFields(grant: Grant, now: number): Fields {
  return {
    refresh_token: grant.refreshToken,
    refresh_token_expires_in: Math.round((grant.refreshExpiresAt - now) / 1000),
  };
}
