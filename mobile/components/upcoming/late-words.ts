import { defineText } from '@/utils/text';

function missed(count: number): string {
  return count === 1 ? '1 missed payment' : `${count} missed payments`;
}

export const lateText = defineText({
  ko: {
    title: '연체 해결',
    isLate: (loan: string) => `${loan} 납부가 밀렸어요`,
    owed: (count: number) => `밀린 금액 (${count}회분)`,
    about: (count: number) => `밀린 금액 (${count}회분, 예상)`,
    atLeast: (count: number) => `밀린 이자 (${count}회분, 원금은 별도)`,
    dueDate: '납부일',
    gone: '연체 기간',
    businessDays: (businessDays: number, days: number) => `${businessDays}영업일 (${days}일)`,
    payBy: '늦어도 내야 하는 날',
    cover: '낼 수 있는 계좌',
    askLender: '연체 이자가 더 붙으니 정확한 금액은 금융사 앱에서 확인하고 내 주세요.',
    isEstimate: '납부 내역이 없어 연체로 추정했어요.',
    bureauLags: '이미 냈다면 신용평가사에 반영되기까지 며칠 걸려요.',
    paid: '냈다면 다시 확인하기',
    paidEdit: '냈다면 납부일 수정하기',
    call: '신용회복위원회 상담 1600-5500',
    cannotPay: '갚기 어렵다면',
    routes: {
      quick: {
        name: '신속채무조정',
        about:
          '연체 30일까지 신청할 수 있어요. 신용회복위원회가 갚는 기간을 늘리거나 미루도록 도와요.',
      },
      advance: {
        name: '사전채무조정',
        about:
          '연체 31일부터 89일까지 신청할 수 있어요. 신용회복위원회가 이자를 낮추고 갚는 기간을 늘리도록 도와요.',
      },
      workout: {
        name: '개인워크아웃',
        about:
          '연체 90일부터 신청할 수 있어요. 신용회복위원회 심사를 거쳐 원금까지 줄일 수 있어요.',
      },
    },
    request: {
      name: '채무조정 요청권',
      about:
        '원금이 3,000만 원 미만이라 금융사에 직접 요청할 수 있어요. 10영업일 안에 답을 받고, 거절될 수도 있어요.',
    },
    collection:
      '추심 연락은 7일 동안 7번까지만 허용돼요. 불법 추심은 금융감독원(1332)에 신고해 주세요.',
    notLate: '이 대출은 밀린 금액이 없어요',
    seeUpcoming: '나갈 돈 보기',
  },
  en: {
    title: 'Late payment',
    isLate: (loan) => `${loan} is late`,
    owed: missed,
    about: (count) => `${missed(count)} (estimate)`,
    atLeast: (count) => `Interest on ${missed(count)}, besides any principal`,
    dueDate: 'Due date',
    gone: 'Late by',
    businessDays: (businessDays, days) =>
      `${businessDays} business ${businessDays === 1 ? 'day' : 'days'} (${days} ${days === 1 ? 'day' : 'days'})`,
    payBy: 'Pay by',
    cover: 'You can pay from',
    askLender:
      'Late interest is added, so check the exact amount in your lender’s app and pay there.',
    isEstimate: 'We assume it is late because no payment is on record.',
    bureauLags: 'If you have paid, it takes a few days to reach the bureau.',
    paid: 'I have paid: check again',
    paidEdit: 'I have paid: change the due date',
    call: 'Call debt counselling, 1600-5500',
    cannotPay: 'If you cannot pay',
    routes: {
      quick: {
        name: 'Quick debt adjustment (신속채무조정)',
        about:
          'For up to 30 days late. The Credit Counseling and Recovery Service can spread or put off your payments.',
      },
      advance: {
        name: 'Pre-workout (사전채무조정)',
        about:
          'For 31 to 89 days late. The Credit Counseling and Recovery Service can lower the interest and spread your payments.',
      },
      workout: {
        name: 'Individual workout (개인워크아웃)',
        about:
          'For 90 days late or more. The Credit Counseling and Recovery Service can cut the principal too.',
      },
    },
    request: {
      name: 'Ask the lender (채무조정 요청권)',
      about:
        'The principal is under ₩30 million, so you may ask the lender to adjust it. It must answer within 10 business days, and may refuse.',
    },
    collection:
      'A collector may contact you at most 7 times in 7 days. Report illegal collection to the FSS on 1332.',
    notLate: 'Nothing is overdue on this loan',
    seeUpcoming: 'See what is due',
  },
});
