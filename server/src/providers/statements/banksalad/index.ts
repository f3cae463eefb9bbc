import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import type { Period } from '@csf/contract/ledger/entries';
import { AppError } from '../../../platform/errors';
import { readMoment } from '../cells/dates';
import { type Contents, coveredBy, type Hints, spanOf } from '../contents';
import type { Sheet } from '../files/sheet';
import { titleOf } from './blocks';
import { holdingsOf } from './holdings';
import { loansOf } from './loans';
import { readOverview } from './overview';
import { headerOf, readPayments } from './transactions';

const TITLE_WITHIN_ROWS = 10;
const PERIOD_IN_NAME = /(\d{4}-\d\d-\d\d)\D{1,3}(\d{4}-\d\d-\d\d)/;
const NO_SHEET: Sheet = { name: '', rows: [] };

function isOverview({ rows }: Sheet): boolean {
  return rows.slice(0, TITLE_WITHIN_ROWS).some((row) => titleOf(row) === '고객정보');
}

export function isBanksalad(sheets: Sheet[]): boolean {
  return sheets.some((sheet) => isOverview(sheet) || headerOf(sheet));
}

/** The sheets have no date of their own. */
function periodInName(name: string): Period | undefined {
  const [from, to] = (PERIOD_IN_NAME.exec(name)?.slice(1) ?? []).map((day) => readMoment(day)?.day);
  return from && to ? { from, to } : undefined;
}

export function readBanksalad(sheets: Sheet[], { names, today }: Hints): Contents {
  const overview = readOverview(sheets.find(isOverview) ?? NO_SHEET);
  const { assets, debts, holder, score } = overview;
  if (Math.max(assets.length, debts.length, overview.loans.length) > STATEMENT_LIMITS.holdings)
    throw new AppError('statement_too_many_holdings');
  const loans = loansOf(overview);
  const payments = sheets
    .filter((sheet) => !isOverview(sheet))
    .flatMap((sheet) => readPayments(sheet, holder, today));
  const holdings = holdingsOf(assets, loans, payments);
  const stated = names.map(periodInName).find(Boolean);
  const period = spanOf([
    coveredBy([], stated, today),
    ...holdings.map(({ entries }) => coveredBy(entries, null, today)),
  ]);
  return {
    kind: 'app',
    institutionId: null,
    layout: 'banksalad',
    period,
    holdings: holdings.map((holding) => ({
      ...holding,
      covered: holding.entries.length > 0 ? period : null,
    })),
    score: score === undefined ? null : { bureau: 'KCB', score },
    loans,
    findings: [],
  };
}
