import { hash } from 'node:crypto';
import {
  type AppLinks,
  approvalStatus,
  type ApprovalStatus,
} from '@csf/contract/approvals/schemas';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { ProviderError, type ProviderRequest, readReply } from '../../platform/provider-client';
import { appAddress, optional, responseCode, webAddress } from '../mydata/wire/scalars';
import { newSignRequestId, type Signing } from '../mydata/wire/transaction-ids';
import { authoritySettings, sendToAuthority } from './authority-token';

/** A request that waits in a member's certificate app. */
export interface SignRequest {
  signTxId: string;
  certTxId: string;
  caCode: string;
  appUrl: string | null;
  appLinks: AppLinks;
  /** One for each consent, in the order of asking. */
  txIds: string[];
}

export interface SignResult {
  status: ApprovalStatus;
  /** Once approved, one for each consent, in the order of asking. */
  signatures: string[];
}

const SUCCESS = '00000';
/** Statuses that tell of our credentials or the authority's state, and nothing of the member. */
const isFault = (status: number): boolean => status === 401 || status === 429 || status >= 500;

const success = z.object({ rsp_code: responseCode.pipe(z.literal(SUCCESS)) });
// The certificate app also notifies the member itself, so a link that we may not open is dropped.
const requestReply = success.extend({
  cert_tx_id: z.string().min(1).max(40),
  sign_ios_app_scheme_url: appAddress.nullable().catch(null),
  sign_aos_app_scheme_url: appAddress.nullable().catch(null),
  sign_web_url: webAddress.nullable().catch(null),
});
const resultReply = z.object({
  rsp_code: responseCode,
  /** Not in the standard. A gateway that knows how the request stands may say so. */
  status: approvalStatus.optional().catch(undefined),
  signed_consent_list: optional(
    z.array(z.object({ tx_id: z.string(), signed_consent: z.string().min(1).max(20_000) })),
  ),
});

async function ask<Value>(
  context: Context,
  call: ProviderRequest,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const reply = await sendToAuthority(context, call);
  if (reply.status >= 300) throw new ProviderError('identity', 'refused', reply.status);
  return readReply('identity', reply, schema);
}

/** The authority is sent each document's title and hash, never its text. */
export async function requestSignatures(
  context: Context,
  asked: {
    ci: string;
    title: string;
    signing: Signing;
    consents: { txId: string; title: string; document: string }[];
  },
  signal: AbortSignal,
): Promise<SignRequest> {
  const signTxId = newSignRequestId(asked.signing);
  const json = {
    sign_tx_id: signTxId,
    user_ci: asked.ci,
    request_title: asked.title,
    device_code: 'MO',
    device_browser: 'NA',
    return_app_scheme_url: context.read(authoritySettings).IDENTITY_RETURN_URL,
    consent_type: '1',
    consent_cnt: String(asked.consents.length),
    consent_list: asked.consents.map(({ txId, title, document }) => {
      const consent = hash('sha256', document);
      return { tx_id: txId, consent_title: title, consent, consent_len: String(consent.length) };
    }),
  };
  const reply = await ask(context, { path: '/v1/ca/sign_request', json, signal }, requestReply);
  return {
    signTxId,
    certTxId: reply.cert_tx_id,
    caCode: asked.signing.caCode,
    appUrl: reply.sign_web_url,
    appLinks: { ios: reply.sign_ios_app_scheme_url, android: reply.sign_aos_app_scheme_url },
    txIds: asked.consents.map(({ txId }) => txId),
  };
}

function idsOf(request: SignRequest): object {
  return { cert_tx_id: request.certTxId, sign_tx_id: request.signTxId };
}

/** The standard has a reply for signatures alone, so any other answer means "not yet". */
export async function fetchSignatures(
  context: Context,
  request: SignRequest,
  signal: AbortSignal | undefined,
): Promise<SignResult> {
  const call = { path: '/v1/ca/sign_result', json: idsOf(request), signal };
  const reply = await sendToAuthority(context, call);
  if (isFault(reply.status)) throw new ProviderError('identity', 'refused', reply.status);
  const result = readReply('identity', reply, resultReply);
  const signed = result.signed_consent_list ?? [];
  if (result.rsp_code === SUCCESS && signed.length > 0) {
    const signatures = request.txIds.map((txId) => {
      const entry = signed.find((each) => each.tx_id === txId);
      if (!entry) throw new ProviderError('identity', 'malformed');
      return entry.signed_consent;
    });
    return { status: 'approved', signatures };
  }
  if (result.status === 'approved') throw new ProviderError('identity', 'malformed');
  const isDeclined = context
    .read(authoritySettings)
    .IDENTITY_DECLINED_CODES.includes(result.rsp_code);
  return { status: isDeclined ? 'declined' : (result.status ?? 'pending'), signatures: [] };
}

export async function withdrawRequest(
  context: Context,
  request: SignRequest,
  signal: AbortSignal,
): Promise<void> {
  await ask(context, { path: '/v1/ca/sign_cancel', json: idsOf(request), signal }, success);
}
