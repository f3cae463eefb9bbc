import { z } from 'zod';
import { account } from '../accounts/schemas';
import { institution } from '../institutions/schemas';
import { day, id, instant } from '../route';
import { institutionId } from './terms';

/** A bank's card business is a separate party under MyData, with its own consent and token. */
export const industry = z.enum(['bank', 'card', 'capital']);
export type Industry = z.output<typeof industry>;

export const linkStatus = z.enum(['active', 'expired', 'failed']);
export type LinkStatus = z.output<typeof linkStatus>;

/** Why the last sync failed. Each is retried without the member's help. */
const linkFailure = z.enum(['unavailable', 'maintenance', 'busy', 'bad_reply', 'operator_fault']);
export type LinkFailure = z.output<typeof linkFailure>;

/** The consent as the institution holds it. */
const linkConsent = z.object({
  endsOn: day,
  backgroundSync: z.boolean(),
  memos: z.boolean(),
  merchantNames: z.boolean(),
});
export type LinkConsent = z.output<typeof linkConsent>;

export const link = z.object({
  id,
  userId: id,
  institutionId: z.string(),
  institution,
  status: linkStatus,
  failure: linkFailure.nullable(),
  retryAt: instant.nullable(),
  /** True while a sync is queued or running. Poll until it is false. */
  syncing: z.boolean(),
  lastSyncAt: instant,
  consent: linkConsent,
  /** Businesses of this institution that still need a sign-in, such as the bank's cards. */
  pendingIndustries: z.array(industry),
  createdAt: instant,
});
export type Link = z.output<typeof link>;

const linkedCard = link.pick({ id: true, institutionId: true }).extend({
  linkId: id,
  ...account.pick({ name: true, maskedNumber: true, state: true, history: true }).shape,
  kind: z.enum(['credit', 'debit']),
});
export type LinkedCard = z.output<typeof linkedCard>;

export const linkDetail = link.extend({ accounts: z.array(account), cards: z.array(linkedCard) });
export type LinkDetail = z.output<typeof linkDetail>;

/** Where the bank sends the member back to. The bank accepts only registered addresses. */
const redirectUri = z.url().max(100);

export const bankPageRequest = z.object({
  institutionId,
  /** The institution's main business unless given. */
  industry: industry.optional(),
  redirectUri,
});
export type BankPageRequest = z.output<typeof bankPageRequest>;

export const bankPage = z.object({
  /** The bank's sign-in page, when it has one for browsers. */
  url: z.string().nullable(),
  /** The bank's own app, when it signs members in there instead. */
  app: z
    .object({
      ios: z.object({ openUrl: z.string(), installUrl: z.string() }),
      android: z.object({ openUrl: z.string(), installUrl: z.string() }),
    })
    .nullable(),
  state: z.string(),
  expiresAt: instant,
});
export type BankPage = z.output<typeof bankPage>;

/** `code` and `state` as the bank's redirect carried them. */
export const credentials = z.object({
  code: z.string().min(1).max(128),
  state: z.string().min(1).max(40),
  redirectUri,
});
export type Credentials = z.output<typeof credentials>;

export const newLink = z
  .object({ institutionId, approvalId: id.optional(), credentials: credentials.optional() })
  .refine((body) => (body.approvalId === undefined) !== (body.credentials === undefined), {
    message: 'link_proof_required',
  });
export type NewLink = z.output<typeof newLink>;
