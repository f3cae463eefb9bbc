import type { Comparison, ComparisonSummary, Offer } from '@csf/contract/compare/schemas';
import { NOW } from './fixtures';

export function anOffer(changes: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    comparisonId: 'comparison-1',
    institutionId: 'kakaobank',
    institutionName: '카카오뱅크',
    institutionNameEn: 'KakaoBank',
    institutionKind: 'bank',
    product: '바로 신용대출',
    rate: 5,
    limit: 30_000_000,
    principal: 10_000_000,
    termMonths: 12,
    repayment: 'equal_payment',
    monthlyPayment: 856_075,
    totalInterest: 272_898,
    expiresAt: '2027-01-07T03:00:00.000Z',
    expired: false,
    ...changes,
  };
}

export function aComparison(changes: Partial<Comparison> = {}): Comparison {
  return {
    id: 'comparison-1',
    userId: 'member-1',
    purpose: 'car',
    amount: 10_000_000,
    income: 42_000_000,
    employment: 'employee',
    housing: 'jeonse',
    termMonths: 12,
    offers: [anOffer()],
    lenders: { asked: 64, offered: 1, declined: 60, silent: 3 },
    declines: [{ reason: 'low_score', count: 60 }],
    createdAt: NOW,
    ...changes,
  };
}

export function summaryOf({ offers, ...summary }: Comparison): ComparisonSummary {
  return { ...summary, bestOffers: offers };
}
