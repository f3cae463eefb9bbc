import type { ErrorCode } from '@csf/contract/errors';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import { type Fault, MyDataError } from './faults';
import { UNREGISTERED_REDIRECT } from './consent/oauth-reply';

const BY_FAULT: Partial<Record<Fault, ErrorCode>> = {
  consent_ended: 'link_sign_in_invalid',
  other_person: 'link_other_person',
  no_customer: 'link_nothing_held',
  busy: 'link_provider_busy',
  maintenance: 'link_provider_maintenance',
};

/** Logs a fault. One that only the operator can mend is logged as an error, to raise an alert. */
export function reportFault(context: Context, error: MyDataError): void {
  const isOurs = error.fault === 'operator_fault' || error.fault === 'api_missing';
  context.log[isOurs ? 'error' : 'warn'](
    { fault: error.fault, code: error.code },
    'MyData call failed',
  );
}

/** What a member who is waiting is told of a failure. Any other error is passed through. */
export function refusalOf(context: Context, error: unknown): unknown {
  if (!(error instanceof MyDataError)) return error;
  reportFault(context, error);
  if (error.code === 'timeout') return new AppError('timeout');
  if (error.code === UNREGISTERED_REDIRECT) return new AppError('bank_page_return_refused');
  return new AppError(BY_FAULT[error.fault] ?? 'provider_unavailable');
}
