import type { LinkFailure } from '@csf/contract/links/schemas';
import type { Fault, MyDataError } from '../../../providers/mydata/faults';

/** What a sync's errors mean for its link. `postponed` is no failure: the hour was wrong. */
export type Verdict = 'expired' | 'postponed' | LinkFailure | undefined;

const GRAVEST_FIRST: readonly Verdict[] = [
  'expired',
  'maintenance',
  'busy',
  'operator_fault',
  'unavailable',
  'bad_reply',
  'postponed',
];

const BY_FAULT: Record<Fault, Verdict> = {
  consent_ended: 'expired',
  other_person: 'expired',
  // Said of the list itself, this means that the token has lost even its basic scope.
  not_consented: 'expired',
  maintenance: 'maintenance',
  busy: 'busy',
  already_read: 'busy',
  outside_window: 'postponed',
  unavailable: 'unavailable',
  token_invalid: 'unavailable',
  bad_reply: 'bad_reply',
  no_customer: 'bad_reply',
  asset_closed: 'bad_reply',
  period_too_wide: 'operator_fault',
  period_too_old: 'operator_fault',
  api_missing: 'operator_fault',
  operator_fault: 'operator_fault',
};

/** These say nothing about the link when they come from one asset. That asset shows them. */
const CONFINED_TO_AN_ASSET: readonly Fault[] = [
  'bad_reply',
  'api_missing',
  'not_consented',
  'asset_closed',
  'no_customer',
  'period_too_wide',
];

export function gravest(verdicts: Verdict[]): Verdict {
  return GRAVEST_FIRST.find((verdict) => verdicts.includes(verdict));
}

/** Of an error that stopped a whole business from being read. */
export function verdictOf(error: MyDataError): Verdict {
  return BY_FAULT[error.fault];
}

export function verdictOfAssets(errors: MyDataError[]): Verdict {
  return gravest(
    errors.filter(({ fault }) => !CONFINED_TO_AN_ASSET.includes(fault)).map(verdictOf),
  );
}
