import { defineText } from '@/utils/text';

export const planText = defineText({
  ko: {
    title: '내 신용 플랜',
    entry: '목표를 정하고 할 일을 확인해 보세요',
    steps: '할 일',
    together: (count: number) => `${count}가지를 모두 하면`,
    heldByArrears:
      '연체 중에는 갈아타기, 내역 제출, 금리 인하 요구가 어려워요. 연체가 풀리면 다시 보여 드려요.',
    failed:
      '신용평가사가 응답하지 않아 예상 점수를 받지 못했어요. 나머지 내용은 그대로 볼 수 있어요.',
    pointsNote: (bureau: string) =>
      `예상 점수는 ${bureau}의 추정치라 실제와 다를 수 있어요. 금액은 수수료와 인지세를 빼고 계산했어요.`,
    noPointsNote:
      '점수 계산 방식은 공개되지 않아요. 신용평가사의 예상 점수가 없으면 오를지 내릴지만 알려 드려요. 금액은 수수료와 인지세를 빼고 계산했어요.',
    step: (number: number) => `${number}단계`,
    bases: {
      offer: '확정 조건 기준',
      typed: '직접 입력한 금리 기준',
      average: '은행 공시 평균 기준 (확정 조건 아님)',
    },
    working: '계산 근거',
    startTitle: '점수부터 확인해 보세요',
    start: '신용점수와 대출을 확인하면 무엇부터 할지 알려 드려요.',
    startAction: '내 신용 보기',
    clearTitle: '지금은 할 일이 없어요',
    clear: '대출과 카드 대금을 제때 갚은 기록이 쌓일수록 점수가 올라요.',
    noLoansTitle: '대출이 있나요?',
    noLoans: '대출을 추가하면 이자를 줄일 방법도 찾아 드려요',
    whatIf: '점수 시뮬레이션',
    whatIfNote: '갚거나, 빌리거나, 연체하면 어떻게 될까요?',
    done: '완료한 일',
    doneOn: (day: string) => `${day} 확인`,
    score: '점수',
    saved: '1년 절약 금액',
    versus: (estimate: string, actual: string | null) =>
      `예상 ${estimate} → 실제 ${actual ?? '확인 전'}`,
    pointCount: (points: string) => `${points}점`,
    doneNote: '실제 점수는 그사이에 생긴 다른 변동까지 반영한 값이에요.',
  },
  en: {
    title: 'My credit plan',
    entry: 'Set a goal and see what to do next',
    steps: 'Steps',
    together: (count) => `All ${count} together`,
    heldByArrears:
      'Arrears block refinancing, sending records and rate cuts. Those steps return once they are cleared.',
    failed: 'The bureau did not answer, so points are missing. The rest of the plan still holds.',
    pointsNote: (bureau) =>
      `Points are ${bureau}’s estimate, and the result may differ. Savings are net of fees and stamp duty.`,
    noPointsNote:
      'No scoring formula is public, so without a bureau’s estimate we show the direction only. Savings are net of fees and stamp duty.',
    step: (number) => `Step ${number}`,
    bases: {
      offer: 'On a confirmed offer',
      typed: 'On the rate that you entered',
      average: 'On the banks’ disclosed average, which is not an offer',
    },
    working: 'See the working',
    startTitle: 'Start with your score',
    start: 'Once we know your score and loans, we can say what to do first.',
    startAction: 'Open Credit',
    clearTitle: 'Nothing to do for now',
    clear: 'Each loan and card bill that you pay on time builds your score.',
    noLoansTitle: 'Do you have loans?',
    noLoans: 'Add them, and the plan looks for interest to save',
    whatIf: 'What if',
    whatIfNote: 'Try repaying, borrowing or missing a payment',
    done: 'Done',
    doneOn: (day) => `Seen on ${day}`,
    score: 'Points',
    saved: 'Saved a year',
    versus: (estimate, actual) =>
      `Est. ${estimate} → ${actual ? `actual ${actual}` : 'not checked yet'}`,
    pointCount: (points) => points,
    doneNote: 'Actual points include whatever else moved your score meanwhile.',
  },
});
