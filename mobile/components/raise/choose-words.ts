import { defineText } from '@/utils/text';

export const entryText = defineText({
  ko: {
    invite: '건강보험, 국민연금, 통신비 내역을 제출해요',
    open: '진행 중인 신청이 있어요',
    overdue: '밀린 금액을 먼저 갚아야 가점을 받을 수 있어요',
    renewable: '곧 만료되는 가점을 연장할 수 있어요',
    sendable: (count: number) => `지금 제출할 수 있는 내역이 ${count}개 있어요`,
    nothing: '다음에 할 일을 확인해 보세요',
  },
  en: {
    invite: 'Send your insurance, pension and phone payments',
    open: 'A request is in progress',
    overdue: 'Clear your arrears first, and records can then count',
    renewable: 'A bonus is about to expire. Renew it now',
    sendable: (count) =>
      count === 1 ? '1 record is ready to send' : `${count} records are ready to send`,
    nothing: 'See what to do next',
  },
});

export const chooseText = defineText({
  ko: {
    send: (count: number) =>
      count === 0 ? '제출할 내역을 선택해 주세요' : `내역 ${count}개 제출하기`,
    follow: '진행 중인 신청 보기',
    unsent: (items: string) => `${items} 내역은 제출하지 못했어요`,
    waitForOther:
      '먼저 시작한 신청이 진행 중이에요. 끝나면 여기서 바로 제출할 수 있어요. 홈에도 알림을 남겨 뒀어요.',
    otherEnded: '먼저 시작한 신청이 끝났어요. 이제 제출할 수 있어요.',
    sheetTitle: '이렇게 제출할게요',
  },
  en: {
    send: (count) => ['Choose what to send', 'Send 1 record'][count] ?? `Send ${count} records`,
    follow: 'See the request in progress',
    unsent: (items) => `Not sent: ${items}`,
    waitForOther:
      'Another request was already in progress. Send these here once it ends. Home keeps a reminder.',
    otherEnded: 'The other request has ended, so you can send these now.',
    sheetTitle: 'Here is what we send',
  },
});

export const introText = defineText({
  ko: {
    heading: '납부 내역으로 점수를 올려요',
    terms: (bureau: string) =>
      `몇 점이 오를지는 ${bureau}가 정해요. 점수가 그대로일 수는 있어도 내려가지는 않아요.`,
    overdueTitle: '연체 중에는 가점을 받기 어려워요',
    overdue: '밀린 금액을 먼저 갚는 게 점수에 가장 도움이 돼요.',
    unchecked: '연체가 있으면 가점을 받기 어려워요. 점수를 먼저 조회하면 미리 확인해 드려요.',
    check: '내 점수 조회하기',
    unscoredTitle: '첫 점수를 받을 수 있어요',
    unscored: '카드나 대출이 없어도 납부 내역으로 점수가 생길 수 있어요.',
  },
  en: {
    heading: 'Make your on-time payments count',
    terms: (bureau) =>
      `The points are up to ${bureau}. Your score may stay the same, but sending never lowers it.`,
    overdueTitle: 'A bonus is unlikely while you are overdue',
    overdue: 'Clearing your arrears first will help your score most.',
    unchecked: 'Check your score first, and we can tell you if arrears would block a bonus.',
    check: 'Check my score',
    unscoredTitle: 'You can earn a first score',
    unscored: 'Payment records can give you a score, even with no card or loan.',
  },
});

export const itemText = defineText({
  ko: {
    qualifies: {
      health_insurance: '본인 명의로 6개월 이상 낸 분',
      pension: '6개월 이상 밀리지 않고 낸 분',
      telecom: 'SKT·KT·LG U+를 본인 명의로 6개월 이상 쓴 분',
      income: '국세청에 신고된 소득이 있는 분',
    },
    neverSent: '제출 전',
    inProgress: '진행 중',
    ready: '다시 제출할 수 있어요',
    renewNow: '지금 제출하면 연장돼요',
    againFrom: (day: string) => `${day}부터 다시 제출할 수 있어요`,
  },
  en: {
    qualifies: {
      health_insurance: 'If you have paid in your own name for 6 months',
      pension: 'If you have paid on time for 6 months',
      telecom: 'If you have had your own SKT, KT or LG U+ line for 6 months',
      income: 'If you have income filed with the tax service',
    },
    neverSent: 'Never sent',
    inProgress: 'In progress',
    ready: 'Can be sent again',
    renewNow: 'Send it now to renew it',
    againFrom: (day) => `Can be sent again from ${day}`,
  },
});

export const disclosureText = defineText({
  ko: {
    route: (from: string, bureau: string) => `${from}에서 ${bureau}로`,
    use: (bureau: string) =>
      `신용평가사 ${bureau}가 점수를 매기는 데만 써요. 원본은 전달한 뒤 바로 삭제하고, 결과와 동의 기록만 보관해요.`,
  },
  en: {
    route: (from, bureau) => `${from} to ${bureau}`,
    use: (bureau) =>
      `These are used only for your credit score at ${bureau}. We delete each record once it is delivered, and keep only the result and this consent.`,
  },
});

export const renewalText = defineText({
  ko: {
    off: '가점은 약 6개월 뒤에 만료돼요. 켜 두면 만료 전에 대신 제출해 드려요.',
    on: (items: string, bureaus: string, day: string) =>
      `${items} 내역을 ${day}까지 ${bureaus}에 대신 제출해 드려요.`,
    add: (items: string) => `${items}도 자동 연장하기`,
    sheetTitle: '자동 연장에 동의할까요?',
    terms:
      '앞으로 1년 동안 가점이 만료되기 전에 아래 내역을 다시 제출해요. 언제든 끌 수 있고, 끄면 바로 멈춰요.',
  },
  en: {
    off: 'A bonus expires after about six months. Turn this on and we send it again in time.',
    on: (items, bureaus, day) => `Until ${day} we renew these for you at ${bureaus}: ${items}.`,
    add: (items) => `Also renew: ${items}`,
    sheetTitle: 'Approve automatic renewal?',
    terms:
      'For one year, we send these records again before their bonus expires. Turn it off at any time, and it stops at once.',
  },
});
