import type { BankPage, BankPageRequest } from '@csf/contract/links/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import { AppError } from '../../../platform/errors';
import type { ReadCall } from '../../../platform/http/call';
import { identityOf } from '../../../platform/members/member';
import { findSignInPage } from '../../../providers/mydata/consent/authorize';
import { linkableOrgs } from '../../../providers/mydata/consent/consent-document';
import { refusalOf } from '../../../providers/mydata/refusals';
import { callbackOf, returnSlotFor } from './callback';
import { issueState } from './state';

const SIGN_IN_MS = 20 * MINUTE_MS;

export async function openBankPage(
  { context, member, signal }: ReadCall,
  request: BankPageRequest,
): Promise<BankPage> {
  const orgs = await linkableOrgs(context, request.institutionId);
  const org = request.industry
    ? orgs.find(({ industry }) => industry === request.industry)
    : orgs[0];
  if (!org?.hasSignInPage) throw new AppError('bank_page_unavailable');

  const { redirectUri } = request;
  const expiresAt = later(context.clock.now(), SIGN_IN_MS);
  const slot = returnSlotFor(context, redirectUri);
  const state = issueState(member, { orgCode: org.code, redirectUri }, slot, expiresAt);
  try {
    const page = await findSignInPage(
      context,
      org,
      { ci: identityOf(member).ci, redirectUri: callbackOf(context, state, redirectUri), state },
      signal,
    );
    return { ...page, state, expiresAt: expiresAt.toISOString() };
  } catch (error) {
    throw refusalOf(context, error);
  }
}
