import type { RaiseItem } from './items';
import type { ItemDisclosure } from './schemas';

/** How far back payment records are collected. */
export const RECORD_MONTHS = 36;

/** Who hands over what, for each item. The member approves exactly this. */
const DISCLOSURES: Record<RaiseItem, Omit<ItemDisclosure, 'item'>> = {
  health_insurance: {
    ko: { from: '국민건강보험공단', what: `최근 ${RECORD_MONTHS}개월 보험료와 납부 여부` },
    en: {
      from: 'National Health Insurance Service',
      what: `Premiums for the last ${RECORD_MONTHS} months, and whether each was paid on time`,
    },
  },
  pension: {
    ko: { from: '국민연금공단', what: `최근 ${RECORD_MONTHS}개월 연금보험료와 납부 여부` },
    en: {
      from: 'National Pension Service',
      what: `Contributions for the last ${RECORD_MONTHS} months, and whether each was paid on time`,
    },
  },
  telecom: {
    ko: { from: '이용 중인 통신사', what: `최근 ${RECORD_MONTHS}개월 요금과 납부 여부` },
    en: {
      from: 'Your mobile carrier',
      what: `Bills for the last ${RECORD_MONTHS} months, and whether each was paid on time`,
    },
  },
  income: {
    ko: { from: '국세청', what: '가장 최근에 신고된 한 해의 소득금액' },
    en: { from: 'National Tax Service', what: 'Your income for the latest year filed' },
  },
};

export function disclosuresOf(items: readonly RaiseItem[]): ItemDisclosure[] {
  return items.map((item) => ({ item, ...DISCLOSURES[item] }));
}
