import { STATEMENT_LIMITS } from '@csf/contract/imports/limits';
import { type Period, WON } from '@csf/contract/ledger/entries';
import { seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import { AppError } from '../../platform/errors';
import { isBanksalad, readBanksalad } from './banksalad';
import { type Contents, spanOf } from './contents';
import { openFile } from './files/open';
import { passwordsFrom } from './files/passwords';
import { readTables } from './tables';
import type { Statement, StatementFile } from './types';

function asOf({ savedAt }: Contents, period: Period, now: Date): string {
  const savedThatDay = savedAt?.day === period.to ? savedAt.time : undefined;
  const end = seoulInstant(period.to, savedThatDay ?? '23:59:59');
  return (end < now ? end : now).toISOString();
}

function toStatement(contents: Contents, now: Date): Statement {
  const { kind, institutionId, layout, holdings, score, loans, findings } = contents;
  const period = spanOf([contents.period, ...holdings.map(({ covered }) => covered)]);
  if (!period) throw new AppError('statement_has_no_rows');
  if (holdings.length + loans.length > STATEMENT_LIMITS.holdings)
    throw new AppError('statement_too_many_holdings');

  const totals = { rows: 0, moneyIn: 0, moneyOut: 0 };
  for (const { entries } of holdings) {
    totals.rows += entries.length;
    for (const { amount, currency, isVoid } of entries) {
      if (isVoid || currency !== WON) continue;
      if (amount > 0) totals.moneyIn += amount;
      else totals.moneyOut -= amount;
    }
  }
  if (totals.rows > STATEMENT_LIMITS.rows) throw new AppError('statement_too_many_rows');
  const dated = { period, asOf: asOf(contents, period, now) };
  return { kind, institutionId, layout, ...totals, ...dated, holdings, score, loans, findings };
}

/** This blocks for seconds, so the server calls it only through `readStatement`. */
export async function readFile(file: StatementFile, now: Date): Promise<Statement> {
  const today = seoulDay(now);
  const { sheets, names } = await openFile(file, passwordsFrom(file.password, today));
  if (sheets.every(({ rows }) => rows.length === 0)) throw new AppError('file_empty');
  const hints = { names, today, institutionId: file.institutionId };
  const read = isBanksalad(sheets) ? readBanksalad : readTables;
  return toStatement(read(sheets, hints), now);
}
