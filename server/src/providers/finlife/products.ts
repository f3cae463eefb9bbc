import { LEGAL_MAX_RATE } from '@csf/contract/compare/rules';
import { findInstitutionByName, INSTITUTIONS } from '@csf/contract/institutions/directory';
import type { InstitutionKind } from '@csf/contract/institutions/schemas';
import { SCORE_BANDS } from '@csf/contract/products/rules';
import type { Company, DisclosedProduct, LoanFigures, SavingFigures } from './disclosure';
import { readJoining } from './joining';
import type { LoanOption, LoanRow, ProductRow, SavingOption, SavingRow } from './rows';

/** The suffixes are not grades. */
const RATE_FIELDS = {
  '901-1000': 'crdt_grad_1',
  '801-900': 'crdt_grad_4',
  '701-800': 'crdt_grad_5',
  '601-700': 'crdt_grad_6',
  '501-600': 'crdt_grad_10',
  '401-500': 'crdt_grad_11',
  '301-400': 'crdt_grad_12',
  '0-300': 'crdt_grad_13',
  average: 'crdt_grad_avg',
} as const;
const LOAN_KINDS = { 1: 'credit', 2: 'overdraft', 3: 'card_loan' } as const;
const BORROWERS_RATE = 'A';
const NO_END = '9999-12-31';
const NO_LIMIT = /^(0|9{9,})$/;
const ADULT_AGE = 19;

const byFssCode = new Map(INSTITUTIONS.map((entry) => [entry.fssCode, entry]));

function kindByName(name: string): InstitutionKind {
  if (name.endsWith('저축은행')) return 'savings_bank';
  if (/(은행|뱅크)$/.test(name)) return 'bank';
  return name.endsWith('카드') ? 'card' : 'lender';
}

/** A company that the directory lacks keeps its own name, so the catalogue is not bound by it. */
function companyOf(row: ProductRow): Company {
  const known = byFssCode.get(row.fin_co_no) ?? findInstitutionByName(row.kor_co_nm);
  if (known) return { id: known.id, name: known.name, kind: known.kind };
  const name = row.kor_co_nm.replace(/주식회사|\(주\)/g, '').trim();
  return { id: `fss-${row.fin_co_no}`, name, kind: kindByName(name) };
}

function listIn(text: string | null): string[] {
  return (text ?? '')
    .split(',')
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '');
}

function commonFields(row: ProductRow): Omit<DisclosedProduct, 'id' | 'joining' | 'figures'> {
  return {
    company: companyOf(row),
    name: row.fin_prdt_nm,
    asOf: row.dcls_month,
    edition: `${row.dcls_month}/${row.fin_co_subm_day ?? ''}`,
    channels: listIn(row.join_way),
  };
}

function lastDayOf(row: ProductRow): string | null {
  return row.dcls_end_day === NO_END ? null : row.dcls_end_day;
}

export function toSavingProduct(
  kind: SavingFigures['kind'],
  row: SavingRow,
  options: SavingOption[],
): DisclosedProduct {
  const markedRestricted = row.join_deny === '2' || row.join_deny === '3';
  return {
    id: `${kind}:${row.fin_co_no}:${row.fin_prdt_cd}`,
    ...commonFields(row),
    joining: { ...readJoining(row.join_member ?? '', markedRestricted), lastDay: lastDayOf(row) },
    figures: {
      kind,
      terms: options.map((option) => ({
        termMonths: option.save_trm,
        rate: option.intr_rate,
        bestRate: option.intr_rate2,
        compound: option.intr_rate_type === 'M',
      })),
      maxAmount: NO_LIMIT.test(String(row.max_limit)) ? null : row.max_limit,
      bonusConditions: row.spcl_cnd,
      notes: row.etc_note,
    },
  };
}

function borrowersRates(options: LoanOption[]): LoanFigures['rates'] {
  const charged = options.find((option) => option.crdt_lend_rate_type === BORROWERS_RATE);
  const rates: LoanFigures['rates'] = {};
  for (const band of [...SCORE_BANDS, 'average'] as const) {
    const rate = charged?.[RATE_FIELDS[band]] ?? 0;
    // A zero stands for "no borrowers", and a rate above the legal limit is never shown.
    if (rate > 0 && rate <= LEGAL_MAX_RATE) rates[band] = rate;
  }
  return rates;
}

export function toLoanProduct(row: LoanRow, options: LoanOption[]): DisclosedProduct {
  return {
    id: `loan:${row.fin_co_no}:${row.fin_prdt_cd}:${row.crdt_prdt_type}`,
    ...commonFields(row),
    joining: {
      who: '',
      minAge: ADULT_AGE,
      maxAge: null,
      restricted: false,
      lastDay: lastDayOf(row),
    },
    figures: {
      kind: 'loan',
      loanKind: LOAN_KINDS[row.crdt_prdt_type],
      rates: borrowersRates(options),
      bureaus: listIn(row.cb_name).map((name) => name.toUpperCase()),
    },
  };
}
