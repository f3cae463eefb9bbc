import { findInstitution } from '@csf/contract/institutions/directory';
import { interestOn } from '@csf/contract/products/interest';
import { DEFAULT_AMOUNTS, eligibilityOf, type ScoreBand } from '@csf/contract/products/rules';
import type { LoanProduct, Product, SavingProduct } from '@csf/contract/products/schemas';
import type {
  DisclosedProduct,
  LoanFigures,
  SavingFigures,
  TermRate,
} from '../../../providers/finlife/disclosure';
import { notedLimit } from './noted-limit';

/** Whom a product is matched to, and what they asked for. */
export interface Match {
  age: number | null;
  today: string;
  band: ScoreBand | null;
  termMonths?: number;
  amount?: number;
}

type Shared = Exclude<keyof Product, 'kind' | 'rate'>;

/** The option that pays most without bonuses, within one term or across all. */
export function bestTerm(terms: TermRate[], termMonths?: number): TermRate | undefined {
  return terms
    .filter((term) => termMonths === undefined || term.termMonths === termMonths)
    .sort(
      (first, second) =>
        (second.rate ?? -1) - (first.rate ?? -1) ||
        Number(second.compound) - Number(first.compound) ||
        first.termMonths - second.termMonths,
    )[0];
}

function expectedInterest(
  { kind, maxAmount }: SavingFigures,
  { rate, termMonths, compound }: TermRate,
  asked: number = DEFAULT_AMOUNTS[kind],
): SavingProduct['interest'] {
  if (rate === null) return null;
  const amount = Math.min(asked, maxAmount ?? asked);
  return { amount, ...interestOn({ kind, amount, rate, termMonths, compound }) };
}

function matchSaving(disclosed: SavingFigures, match: Match): Omit<SavingProduct, Shared> {
  const figures = { ...disclosed, maxAmount: disclosed.maxAmount ?? notedLimit(disclosed) };
  const { terms, ...rest } = figures;
  const term = bestTerm(terms, match.termMonths);
  return {
    ...rest,
    termMonths: term?.termMonths ?? null,
    rate: term?.rate ?? null,
    bestRate: term?.bestRate ?? null,
    compound: term?.compound ?? false,
    interest: term ? expectedInterest(figures, term, match.amount) : null,
  };
}

function matchLoan({ rates, ...rest }: LoanFigures, { band }: Match): Omit<LoanProduct, Shared> {
  const bandRate = band === null ? undefined : rates[band];
  if (bandRate !== undefined) return { ...rest, rate: bandRate, rateBasis: 'band' };
  if (rates.average !== undefined) return { ...rest, rate: rates.average, rateBasis: 'average' };
  return { ...rest, rate: null, rateBasis: null };
}

export function matchProduct(listing: DisclosedProduct, demo: boolean, match: Match): Product {
  const { id, company, name, asOf, joining, channels, figures } = listing;
  const known = findInstitution(company.id);
  return {
    id,
    institutionId: company.id,
    institutionName: known?.name ?? company.name,
    institutionNameEn: known?.nameEn ?? null,
    institutionKind: company.kind,
    name,
    joining,
    eligibility: eligibilityOf(joining, match.age, match.today),
    channels,
    asOf,
    demo,
    ...(figures.kind === 'loan' ? matchLoan(figures, match) : matchSaving(figures, match)),
  };
}
