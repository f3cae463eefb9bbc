import { z } from 'zod';
import { deviceToken, session } from '../auth/schemas';
import { institutionId, linkTerms } from '../links/terms';
import { raiseItems } from '../raise/schemas';
import { id, instant } from '../route';
import {
  APPROVAL_METHODS,
  MAX_APPROVED_INSTITUTIONS,
  MAX_CERTIFICATE_BYTES,
  MAX_KEY_FILE_BYTES,
} from './limits';

/** True has the server spend the approval once it is given, and report a failure by a notice. */
const proceed = z.boolean().optional();

const raiseRequest = z.object({ purpose: z.literal('raise'), items: raiseItems, proceed });
/** The standing approval on which automatic renewal rests, for a year at most. */
const renewalRequest = z.object({ purpose: z.literal('renewal'), items: raiseItems, proceed });
const linkRequest = z.object({
  purpose: z.literal('link'),
  institutionIds: z.array(institutionId).min(1).max(MAX_APPROVED_INSTITUTIONS),
  consent: linkTerms.optional(),
  proceed,
});

export const approvalRequest = z.discriminatedUnion('purpose', [
  raiseRequest,
  renewalRequest,
  linkRequest,
]);
export type ApprovalRequest = z.output<typeof approvalRequest>;
export type ApprovalRequestInput = z.input<typeof approvalRequest>;
export type ApprovalPurpose = ApprovalRequest['purpose'];

export const approvalStatus = z.enum(['pending', 'approved', 'declined', 'expired']);
export type ApprovalStatus = z.output<typeof approvalStatus>;

const approvalMethod = z.enum(APPROVAL_METHODS);
export type ApprovalMethod = z.output<typeof approvalMethod>;

/** What became of one thing that the server was asked to go ahead with. */
const approvalOutcome = z.object({
  /** An institution's id, or `records` for a raise or a renewal. */
  target: z.string(),
  status: z.enum(['working', 'done', 'failed']),
  /** The link or the raise request that the server made. */
  id: id.nullable(),
  /** The refusal that the spending route would have given. */
  error: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type ApprovalOutcome = z.output<typeof approvalOutcome>;

/** Each opens the certificate app on that kind of phone. */
export const appLinks = z.object({ ios: z.string().nullable(), android: z.string().nullable() });
export type AppLinks = z.output<typeof appLinks>;

export const approval = z.object({
  id,
  status: approvalStatus,
  purpose: z.enum(['raise', 'renewal', 'link']),
  method: approvalMethod,
  /** While pending, the end of the wait for an answer. Once approved, the last moment to use it. */
  expiresAt: instant,
  /** Until `expiresAt`, so that a countdown need not trust the phone's clock. */
  secondsLeft: z.int(),
  /** While pending, the authority's web page for this request, where it gives one. */
  appUrl: z.string().nullable(),
  appLinks: appLinks.nullable().default(null),
  /** Empty without `proceed`, and until the member approves. */
  outcomes: z.array(approvalOutcome).default([]),
});
export type Approval = z.output<typeof approval>;

export const certificateUpload = z.object({
  /** The `.pfx`, the `.p12` or `signCert.der`, in base64. */
  file: z
    .string()
    .min(1, 'certificate_missing')
    .max(Math.ceil(MAX_CERTIFICATE_BYTES / 3) * 4, 'certificate_too_large'),
  /** `signPri.key` in base64, when `file` is `signCert.der`. */
  keyFile: z
    .string()
    .max(Math.ceil(MAX_KEY_FILE_BYTES / 3) * 4, 'certificate_too_large')
    .optional(),
  password: z.string().min(1, 'certificate_password_empty').max(256),
});
export type CertificateUpload = z.output<typeof certificateUpload>;

export const certificateInput = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('sign_in'), deviceToken, ...certificateUpload.shape }),
  raiseRequest.extend(certificateUpload.shape),
  renewalRequest.extend(certificateUpload.shape),
  linkRequest.extend(certificateUpload.shape),
]);
export type CertificateInput = z.output<typeof certificateInput>;

/** A session for `sign_in`, and an approval for any other purpose. */
export const certificateOutcome = z.union([approval, session]);

export const certificateSignIn = z.object({ enabled: z.boolean() });
export type CertificateSignIn = z.output<typeof certificateSignIn>;
