/** What a refusal asks of us. Providers word their messages themselves, so only codes are read. */
export type Fault =
  | 'token_invalid'
  | 'consent_ended'
  | 'other_person'
  | 'no_customer'
  | 'not_consented'
  | 'asset_closed'
  | 'api_missing'
  | 'period_too_wide'
  | 'period_too_old'
  | 'outside_window'
  | 'already_read'
  | 'busy'
  | 'maintenance'
  | 'unavailable'
  | 'bad_reply'
  | 'operator_fault';

export class MyDataError extends Error {
  constructor(
    readonly fault: Fault,
    /** The provider's code or our own reason. Never personal data. */
    readonly code: string,
  ) {
    super(`MyData call failed: ${fault} (${code})`);
    this.name = 'MyDataError';
  }
}

export function hasFault(error: unknown, ...faults: Fault[]): error is MyDataError {
  return error instanceof MyDataError && faults.includes(error.fault);
}

const BY_RESPONSE_CODE: Partial<Record<string, Fault>> = {
  '40004': 'period_too_wide',
  '40101': 'token_invalid',
  '40104': 'not_consented',
  '40105': 'not_consented',
  '40106': 'consent_ended',
  '40302': 'busy',
  '40304': 'period_too_old',
  '40305': 'asset_closed',
  '40401': 'api_missing',
  '40402': 'asset_closed',
  '40403': 'no_customer',
  '40404': 'asset_closed',
  '50007': 'bad_reply',
  '50008': 'maintenance',
  '50009': 'outside_window',
};

export function faultOfStatus(status: number): Fault {
  if (status === 429) return 'busy';
  if (status >= 500) return 'unavailable';
  return status >= 400 ? 'operator_fault' : 'bad_reply';
}

/** The list of codes is open-ended, so the rest go by their first three digits. */
export function faultOfResponseCode(code: string): Fault {
  return BY_RESPONSE_CODE[code] ?? faultOfStatus(Number(code.slice(0, 3)));
}

const BY_OAUTH_ERROR: Partial<Record<string, Fault>> = {
  invalid_grant: 'consent_ended',
  access_denied: 'consent_ended',
  unauthorized_user: 'other_person',
  server_error: 'unavailable',
  temporarily_unavailable: 'unavailable',
};

export function faultOfOAuthError(error: string): Fault {
  return BY_OAUTH_ERROR[error] ?? 'operator_fault';
}
