import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { RouteSpec } from '@csf/contract/route';
import { AppError } from '../errors';
import { type Account, isVerified } from './member';

export function requireAccess(account: Account, { access, consent }: RouteSpec): void {
  if (access === 'agent' && !account.isAgent) throw new AppError('agents_only');
  if (access !== 'signed_in' && !isVerified(account)) throw new AppError('verification_required');
  const missing = access === 'member' ? missingRequiredConsent(account.consents) : undefined;
  if (missing) throw new AppError('consent_required', { consent: missing });
  if (consent && !account.consents[consent]) throw new AppError('consent_required', { consent });
}
