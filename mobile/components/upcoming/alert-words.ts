import type { Lateness } from '@csf/contract/upcoming/schemas';
import { defineText } from '@/utils/text';

type Stages = Record<Lateness['stage'], (businessDays: number, payBy: string) => string>;

const KO_STAGES: Stages = {
  early: (_, payBy) =>
    `지금 내는 게 가장 좋아요. 늦어도 ${payBy}까지 내면 다른 금융사에 알려지지 않아요.`,
  last_day: () => '오늘 꼭 내 주세요. 다음 영업일부터는 다른 금융사에 연체가 알려질 수 있어요.',
  shared: (businessDays, payBy) =>
    `${businessDays}영업일이 지나 다른 금융사에 알려졌을 수 있어요. 지금 내 주세요. ${payBy}을 넘기면 기록이 더 나빠져요.`,
  month: (_, payBy) =>
    `30일이 넘었어요. ${payBy}까지 내지 못하면 장기 연체가 돼요. 갚기 어렵다면 채무조정을 받을 수 있어요.`,
  long: () => '90일이 넘어 장기 연체예요. 채무조정으로 이자와 원금을 줄일 수 있는지 상담해 보세요.',
};

const EN_STAGES: Stages = {
  early: (_, payBy) =>
    `Pay now if you can. Pay by ${payBy} at the latest, and other lenders are not told.`,
  last_day: () => 'Pay today. From the next business day, other lenders may be told.',
  shared: (businessDays, payBy) =>
    `After ${businessDays} business days, other lenders may have been told. Pay now: after ${payBy} the record gets worse.`,
  month: (_, payBy) =>
    `It is over 30 days late, and after ${payBy} it counts as long-term. If you cannot pay, your debt can be adjusted.`,
  long: () =>
    'At 90 days or more it counts as long-term. Ask whether debt adjustment can cut the interest and the principal.',
};

/** Apart from the rest, because Home needs these in the browser's first script. */
export const alertText = defineText({
  ko: {
    short: (day: string, won: string) => `${day}에 ${won} 부족해요`,
    wasShort: (day: string, won: string) => `${day}에 ${won} 부족했을 수 있어요`,
    from: (account: string) => `${account}에서 나갈 돈이 잔액보다 많아요.`,
    cover: (account: string) => `${account}에서 옮기면 돼요.`,
    noCover: '미리 입금해 주세요.',
    seeUpcoming: '나갈 돈 보기',
    stages: KO_STAGES,
    ifUnpaid: '아직 내지 않았다면 확인해 주세요. ',
    seeLate: '해결 방법 보기',
  },
  en: {
    short: (day, won) => `${won} short on ${day}`,
    wasShort: (day, won) => `You may have been ${won} short on ${day}`,
    from: (account) => `${account} does not hold enough for what is due.`,
    cover: (account) => `You can move it from ${account}.`,
    noCover: 'Add money before then.',
    seeUpcoming: 'See what is due',
    stages: EN_STAGES,
    ifUnpaid: 'If it is still unpaid: ',
    seeLate: 'See what to do',
  },
});
