import { commonErrors } from './common-errors';
import type { ErrorDetails, Wording } from './error';
import type { Language } from './language';
import { accountsErrors } from './accounts/errors';
import { approvalsErrors } from './approvals/errors';
import { authErrors } from './auth/errors';
import { cardsErrors } from './cards/errors';
import { compareErrors } from './compare/errors';
import { creditErrors } from './credit/errors';
import { loansErrors } from './loans/errors';
import { moneyErrors } from './money/errors';
import { importsErrors } from './imports/errors';
import { inputErrors } from './input/errors';
import { inquiriesErrors } from './inquiries/errors';
import { linksErrors } from './links/errors';
import { planErrors } from './plan/errors';
import { productsErrors } from './products/errors';
import { raiseErrors } from './raise/errors';
import { rateCutErrors } from './rate-cut/errors';
import { reportsErrors } from './reports/errors';
import { upcomingErrors } from './upcoming/errors';
import { transactionsErrors } from './transactions/errors';
import { valuationsErrors } from './valuations/errors';

const errors = {
  ...commonErrors,
  ...accountsErrors,
  ...approvalsErrors,
  ...authErrors,
  ...cardsErrors,
  ...compareErrors,
  ...creditErrors,
  ...importsErrors,
  ...inputErrors,
  ...moneyErrors,
  ...inquiriesErrors,
  ...linksErrors,
  ...loansErrors,
  ...planErrors,
  ...productsErrors,
  ...raiseErrors,
  ...rateCutErrors,
  ...reportsErrors,
  ...upcomingErrors,
  ...transactionsErrors,
  ...valuationsErrors,
};

export type ErrorCode = keyof typeof errors;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(errors, text);
}

export function statusOfError(code: ErrorCode): number {
  return errors[code].status;
}

export function wordError(code: ErrorCode, language: Language, details: ErrorDetails = {}): string {
  const wording: Wording = errors[code][language];
  return typeof wording === 'string' ? wording : wording(details);
}
