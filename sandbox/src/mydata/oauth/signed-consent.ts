import { z } from 'zod';
import { CA_CODE } from '../../approvals/authority';
import { findRequest } from '../../approvals/requests';
import { isFromFirstRelease, ucpidNonceOf, verifySignedConsent } from '../../approvals/verify';
import type { World } from '../../core/world';
import { OPERATOR } from '../operator';
import { RELAY_ORG_CODE, type Organisation } from '../organisations';
import { OAuthRefusal } from '../wire/refusal';
import { readOAuth } from './client';
import { parseJson } from './terms';

const NO_RELAY = '0000000000';

const nonce = z.string().min(1).max(30);
const byJointCertificate = z.object({
  auth_type: z.literal('0'),
  consent_type: z.literal('0'),
  signed_person_info_req: z.string().min(1).max(10_000),
  signed_person_info_req_len: z.string(),
  consent_nonce: nonce,
  ucpid_nonce: nonce,
});
const byCertificateApp = z.object({
  auth_type: z.literal('1'),
  consent_type: z.literal('1'),
  consent: z.string().min(1),
  consent_len: z.string().regex(/^\d+$/),
  cert_tx_id: z.string().min(1),
});
const common = z.object({
  tx_id: z.string().regex(/^MD(_[A-Z0-9]{10}){4}_\d{14}_\d{12}$/),
  ca_code: z.literal(CA_CODE),
  username: z.string().max(100),
  password: z.string().min(1).max(10_000),
  password_len: z.string(),
  request_type: z.literal('1'),
});
const bySignature = common.and(
  z.discriminatedUnion('auth_type', [byJointCertificate, byCertificateApp]),
);
type Form<Way extends z.ZodType> = z.output<typeof common> & z.output<Way>;

const consentInfo = z.object({ consent: z.looseObject({}), consentNonce: z.string() });

function requireThat(holds: boolean | undefined, field: string): void {
  if (!holds) throw new OAuthRefusal('invalid_request', field);
}

/** A joint certificate signs the consent with one nonce, and a UCPID request with another. */
function unwrapJoint(form: Form<typeof byJointCertificate>, signed: string): string {
  // A consent signed before banks insisted on this layout is still good.
  if (!signed.startsWith('{"consent"') && isFromFirstRelease(form.password)) return signed;
  const { signed_person_info_req: request } = form;
  const { consent, consentNonce } = readOAuth(consentInfo, parseJson(signed));
  requireThat(consentNonce === form.consent_nonce, 'consent_nonce');
  requireThat(
    form.signed_person_info_req_len === String(request.length),
    'signed_person_info_req_len',
  );
  const given = Buffer.from(form.ucpid_nonce, 'base64url');
  requireThat(ucpidNonceOf(request, form.password)?.equals(given), 'ucpid_nonce');
  return JSON.stringify(consent);
}

/** As `sign_verification` does: the authority must know this signature by this `tx_id`. */
function askAuthority(world: World, form: Form<typeof byCertificateApp>): void {
  const known = findRequest(world, form.cert_tx_id)?.consents.find(
    ({ signature }) => signature === form.password,
  );
  // A folder may still hold requests from before the authority insisted on the standard's ids.
  requireThat(known && (known.txId === form.tx_id || !known.txId.startsWith('MD_')), 'tx_id');
}

/** Checks a token request of integrated authentication, and gives who agreed to what. */
export function readSignedRequest(
  world: World,
  organisation: Organisation,
  body: unknown,
): { txId: string; ci: string; document: string } {
  const form = readOAuth(bySignature, body);
  const relay = organisation.viaRelay ? RELAY_ORG_CODE : NO_RELAY;
  const parties = ['MD', OPERATOR.orgCode, organisation.code, relay, CA_CODE];
  requireThat(form.tx_id.startsWith(parties.join('_')), 'tx_id');
  requireThat(form.password_len === String(form.password.length), 'password_len');

  const beside = form.auth_type === '1' ? form.consent : undefined;
  const signed = verifySignedConsent(world, form.password, beside);
  if (!signed) throw new OAuthRefusal('invalid_grant', 'the signature does not verify');
  if (signed.person.ci !== form.username) {
    throw new OAuthRefusal('unauthorized_user', 'the consent was signed by someone else');
  }
  if (form.auth_type === '1') askAuthority(world, form);
  const document = form.auth_type === '0' ? unwrapJoint(form, signed.document) : signed.document;
  return { txId: form.tx_id, ci: form.username, document };
}
