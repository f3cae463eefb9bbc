import type { FileFigures, ImportOutcome } from '@csf/contract/imports/schemas';
import type { Entry } from '@csf/contract/ledger/entries';
import { sumOf } from '@csf/contract/sums';
import type { Statement } from '../../providers/statements/types';
import type { Placement } from '../ledger/service';
import type { ReadFile } from './read-files';

const ROWS_SHOWN = 3;

export function figuresOf({ fileName, statement }: ReadFile, placements: Placement[]): FileFigures {
  const { kind, institutionId, period, rows, moneyIn, moneyOut, score, findings } = statement;
  const added = sumOf(placements, (placement) => placement.added);
  const loanCount = statement.loans.length;
  return {
    fileName,
    kind,
    institutionId,
    period,
    rows,
    added,
    moneyIn,
    moneyOut,
    score,
    loanCount,
    findings,
  };
}

type Contents = Pick<ImportOutcome, 'accounts' | 'cards' | 'loans'>;

/** The placements are in the order of the holdings. */
export function contentsOf({ holdings, loans }: Statement, placements: Placement[]): Contents {
  const contents: Contents = { accounts: [], cards: [], loans };
  for (const [index, { facts, last4, entries }] of holdings.entries()) {
    const placement = placements[index];
    if (!placement) throw new Error('The ledger gave a holding no place.');
    const { accountId: id, isNewAccount: isNew, added } = placement;
    const held = { id, name: facts.name, last4, isNew, rows: entries.length, added };
    const twin = contents.accounts.find((account) => account.id === id);
    if (facts.type === 'card') contents.cards.push(held);
    // Another app's rows may have been placed with an asset that it lists before them.
    else if (twin) Object.assign(twin, { rows: twin.rows + held.rows, added: twin.added + added });
    else
      contents.accounts.push({
        ...held,
        balance: facts.debt ? -facts.debt.outstanding : facts.balance,
      });
  }
  return contents;
}

export function latestRowsOf({ holdings }: Statement): ImportOutcome['latestRows'] {
  const when = ({ day, time = '' }: Entry): string => day + time;
  return holdings
    .flatMap(({ entries }) => entries.filter(({ isVoid }) => !isVoid).slice(0, ROWS_SHOWN))
    .sort((one, other) => when(other).localeCompare(when(one)))
    .slice(0, ROWS_SHOWN)
    .map(({ day, memo, currency, amount }) => ({ day, memo: memo ?? null, currency, amount }));
}
