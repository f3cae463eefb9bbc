import { z } from 'zod';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { ProviderReply } from '../../../platform/provider-client';
import { faultOfResponseCode, MyDataError } from '../faults';
import { readOAuthReply } from './oauth-reply';
import { count, optional, responseCode } from '../wire/scalars';
import { mydataSettings } from '../settings';
import { newConsentId } from '../wire/transaction-ids';
import { send } from '../wire/transport';
import type { Org, Tokens } from '../types';

const TOKEN_PATH = '/v2/oauth/2.0/token';
const REVOKE_PATH = '/v2/oauth/2.0/revoke';
const REVOKED_OR_ALREADY_DEAD = ['00000', '99999'];
const REVOKE_TYPES = { withdrawn: '01', away: '02' } as const;

export type RevocationCause = keyof typeof REVOKE_TYPES;

export interface SignedConsent {
  document: string;
  signature: string;
  method: 'app' | 'file';
  caCode: string;
  /** A certificate app's. */
  certTxId: string | null;
  /** What the certificate app's authority knows this consent by. */
  txId: string | null;
  /** A joint certificate's: the signed request to identify its holder, and the two nonces. */
  signedPersonInfo: string | null;
  ucpidNonce: string | null;
  consentNonce: string | null;
}

/** How the member proved to one provider that they consent. */
export type Proof =
  | { kind: 'code'; code: string; redirectUri: string }
  | { kind: 'signature'; ci: string; consent: SignedConsent };

const token = z.string().regex(/^[\x21-\x7E]{1,1500}$/);
const refreshed = z.object({
  access_token: token,
  expires_in: count,
  refresh_token: optional(token),
  refresh_token_expires_in: optional(count),
});
const issued = refreshed.extend({ refresh_token: token, refresh_token_expires_in: count });

function post(
  context: Context,
  org: Org,
  path: string,
  fields: Record<string, string>,
  signal?: AbortSignal,
): Promise<ProviderReply> {
  const { MYDATA_CLIENT_ID, MYDATA_CLIENT_SECRET } = context.read(mydataSettings);
  const form = {
    org_code: org.code,
    client_id: MYDATA_CLIENT_ID,
    client_secret: MYDATA_CLIENT_SECRET,
    ...fields,
  };
  return send(context, {
    path: org.baseUrl + path,
    party: `mydata:${org.institutionId}`,
    form,
    signal,
  });
}

function inSeconds(context: Context, seconds: number): string {
  return later(context.clock.now(), seconds * 1000).toISOString();
}

function signatureFields(
  context: Context,
  org: Org,
  ci: string,
  consent: SignedConsent,
): Record<string, string> {
  const settings = context.read(mydataSettings);
  const signing = {
    ourCode: settings.MYDATA_ORG_CODE,
    caCode: consent.caCode,
    at: context.clock.now(),
  };
  const common = {
    grant_type: 'password',
    tx_id: consent.txId ?? newConsentId(signing, org),
    ca_code: consent.caCode,
    username: ci,
    password: consent.signature,
    password_len: String(consent.signature.length),
    request_type: '1',
  };
  if (consent.method === 'app') {
    return {
      ...common,
      auth_type: '1',
      consent_type: '1',
      consent: consent.document,
      consent_len: String(Buffer.byteLength(consent.document)),
      cert_tx_id: consent.certTxId ?? '',
    };
  }
  // A joint certificate's signature has the consent inside it.
  const personInfo = consent.signedPersonInfo ?? '';
  return {
    ...common,
    auth_type: '0',
    consent_type: '0',
    signed_person_info_req: personInfo,
    signed_person_info_req_len: String(personInfo.length),
    consent_nonce: consent.consentNonce ?? '',
    ...(settings.MYDATA_SEND_UCPID_NONCE && { ucpid_nonce: consent.ucpidNonce ?? '' }),
  };
}

/** The first tokens of a consent. The provider drops any older pair by itself. */
export async function issueTokens(
  context: Context,
  org: Org,
  proof: Proof,
  signal: AbortSignal,
): Promise<Tokens> {
  const fields =
    proof.kind === 'code'
      ? { grant_type: 'authorization_code', code: proof.code, redirect_uri: proof.redirectUri }
      : signatureFields(context, org, proof.ci, proof.consent);
  const path =
    proof.kind === 'code' ? TOKEN_PATH : context.read(mydataSettings).MYDATA_SIGNED_TOKEN_PATH;
  const reply = readOAuthReply(await post(context, org, path, fields, signal), issued);
  return {
    accessToken: reply.access_token,
    accessExpiresAt: inSeconds(context, reply.expires_in),
    refreshToken: reply.refresh_token,
    refreshExpiresAt: inSeconds(context, reply.refresh_token_expires_in),
  };
}

/** Takes no signal: giving up on a rotation midway would lose the only tokens that work. */
export async function refreshTokens(
  context: Context,
  org: Org,
  held: Tokens,
  rotate: boolean,
): Promise<Tokens> {
  const fields = {
    grant_type: 'refresh_token',
    refresh_token: held.refreshToken,
    is_refresh_token_reissue: String(rotate),
  };
  const reply = readOAuthReply(await post(context, org, TOKEN_PATH, fields), refreshed);
  const refreshLife = reply.refresh_token_expires_in;
  return {
    accessToken: reply.access_token,
    accessExpiresAt: inSeconds(context, reply.expires_in),
    refreshToken: reply.refresh_token ?? held.refreshToken,
    refreshExpiresAt:
      refreshLife === undefined ? held.refreshExpiresAt : inSeconds(context, refreshLife),
  };
}

/** Ends both tokens, provided that the access token is still valid. */
export async function revokeTokens(
  context: Context,
  org: Org,
  held: Tokens,
  cause: RevocationCause,
): Promise<void> {
  const fields = { token: held.accessToken, revoke_type: REVOKE_TYPES[cause] };
  const reply = await post(context, org, REVOKE_PATH, fields);
  const { rsp_code: code } = readOAuthReply(reply, z.object({ rsp_code: responseCode }));
  if (!REVOKED_OR_ALREADY_DEAD.includes(code))
    throw new MyDataError(faultOfResponseCode(code), code);
}
