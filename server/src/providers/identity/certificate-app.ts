import { hash, randomBytes } from 'node:crypto';
import { approvalStatus, type ApprovalStatus } from '@csf/contract/approvals/schemas';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { ProviderError } from '../../platform/provider-client';
import { askAuthority } from './authority-token';

/** A request that waits in a member's certificate app. */
export interface SignRequest {
  signTxId: string;
  certTxId: string;
  caCode: string;
  appUrl: string | null;
  consentCount: number;
}

export interface SignResult {
  status: ApprovalStatus;
  /** Once approved, one for each consent, in the order of asking. */
  signatures: string[];
}

const success = z.object({ rsp_code: z.literal('00000') });
const requestReply = success.extend({
  cert_tx_id: z.string().min(1).max(40),
  ca_code: z.string().max(10),
  sign_web_url: z.url({ protocol: /^https$/ }).optional(),
});
const resultReply = success.extend({
  status: approvalStatus,
  signed_consent_list: z
    .array(z.object({ tx_id: z.string(), signed_consent: z.string().min(1).max(20_000) }))
    .default([]),
});

/** The authority is sent each document's title and hash, never its text. */
export async function requestSignatures(
  context: Context,
  asked: { ci: string; title: string; consents: { title: string; document: string }[] },
  signal: AbortSignal,
): Promise<SignRequest> {
  const signTxId = randomBytes(16).toString('hex');
  const json = {
    sign_tx_id: signTxId,
    user_ci: asked.ci,
    request_title: asked.title,
    device_code: 'MO',
    device_browser: 'NA',
    consent_type: '1',
    consent_cnt: asked.consents.length,
    consent_list: asked.consents.map(({ title, document }, index) => {
      const consent = hash('sha256', document);
      return {
        tx_id: `${signTxId}_${index}`,
        consent_title: title,
        consent,
        consent_len: consent.length,
      };
    }),
  };
  const call = { path: '/v1/ca/sign_request', json, signal };
  const reply = await askAuthority(context, call, requestReply);
  return {
    signTxId,
    certTxId: reply.cert_tx_id,
    caCode: reply.ca_code,
    appUrl: reply.sign_web_url ?? null,
    consentCount: asked.consents.length,
  };
}

function idsOf(request: SignRequest): object {
  return { cert_tx_id: request.certTxId, sign_tx_id: request.signTxId };
}

export async function fetchSignatures(
  context: Context,
  request: SignRequest,
  signal: AbortSignal | undefined,
): Promise<SignResult> {
  const call = { path: '/v1/ca/sign_result', json: idsOf(request), signal };
  const { status, signed_consent_list: signed } = await askAuthority(context, call, resultReply);
  if (status !== 'approved') return { status, signatures: [] };
  const signatures = Array.from({ length: request.consentCount }, (_, index) => {
    const entry = signed.find((each) => each.tx_id === `${request.signTxId}_${index}`);
    if (!entry) throw new ProviderError('identity', 'malformed');
    return entry.signed_consent;
  });
  return { status, signatures };
}

export async function withdrawRequest(
  context: Context,
  request: SignRequest,
  signal: AbortSignal,
): Promise<void> {
  await askAuthority(
    context,
    { path: '/v1/ca/sign_cancel', json: idsOf(request), signal },
    success,
  );
}
