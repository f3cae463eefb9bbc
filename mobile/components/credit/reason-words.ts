import { defineText } from '@/utils/text';

/** A loan may be a stranger's, so none of these says that the member took it. */
export const reasonText = defineText({
  ko: {
    on_time_payments: '밀리지 않고 꾸준히 갚았어요',
    overdue_started: '연체가 생겼어요',
    overdue_cleared: '연체가 해소됐어요',
    card_use_up: '카드 한도 대비 사용 금액이 늘었어요',
    card_use_down: '카드 한도 대비 사용 금액이 줄었어요',
    new_loan: '대출이 늘었어요',
    loan_repaid: '대출을 갚았어요',
    high_cost_loan: '금리가 높은 대출이 생겼어요',
    longer_history: '신용 거래 기간이 길어졌어요',
    bonus_applied: '제출한 납부 내역이 반영됐어요',
    bonus_lapsed: '납부 내역 가점이 만료됐어요',
    other: '다른 변동이 있었어요',
  },
  en: {
    on_time_payments: 'You kept paying on time',
    overdue_started: 'A payment fell overdue',
    overdue_cleared: 'You cleared an overdue payment',
    card_use_up: 'You used more of your card limits',
    card_use_down: 'You used less of your card limits',
    new_loan: 'Your debt grew',
    loan_repaid: 'You repaid debt',
    high_cost_loan: 'A high-interest loan was added',
    longer_history: 'Your credit history grew longer',
    bonus_applied: 'Records that you sent were applied',
    bonus_lapsed: 'The bonus for your records expired',
    other: 'Other changes',
  },
});
