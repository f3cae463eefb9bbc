import { defineText } from '@/utils/text';

export const rateCutText = defineText({
  ko: {
    title: '금리 인하 진단',
    loan: '진단할 대출',
    noneToAsk: '금리 인하를 요구할 대출이 없어요',
    noneToAskHelp:
      '금융사에서 받은 내 대출만 진단할 수 있어요. 직접 입력한 대출은 ‘내 대출 보기’에서 빌린 곳이나 종류를 고쳐 주세요.',
    seeLoans: '내 대출 보기',
    takenOn: (day: string) => `${day}에 받은 대출이에요`,
    question: '대출을 받은 뒤 달라진 점이 있나요?',
    questionHelp: '해당하는 것을 모두 선택해 주세요. 점수 변화는 조회 기록으로도 확인해요.',
    changes: {
      income_up: '소득이 늘었어요',
      score_up: '신용점수가 올랐어요',
      promotion: '승진했어요',
      new_job: '취업하거나 이직했어요',
      debt_down: '부채가 줄었어요',
      assets_up: '재산이 늘었어요',
    },
    incomeRise: '소득 증가율 (%)',
    incomeRiseHint: '예: 4,000만 원 → 4,400만 원이면 10%',
    run: '진단하기',
    again: '다시 진단하기',
    past: '지난 진단',
    rightTitle: '금리인하요구권이란?',
    right: [
      '취업, 승진, 재산 증가, 신용점수 상승처럼 형편이 나아지면 금리를 낮춰 달라고 요구할 수 있어요. 은행법 제30조의2 등이 보장하는 권리예요.',
      '금융사는 요구를 받은 날부터 10영업일 안에 결과와 이유를 알려 줘야 해요.',
      '횟수와 시기에 제한이 없고, 거절돼도 금리가 오르지 않아요.',
    ],
  },
  en: {
    title: 'Rate-cut diagnosis',
    loan: 'Loan',
    noneToAsk: 'No loan to ask about',
    noneToAskHelp:
      'The right covers only loans that you took from a financial company. If one that you entered is such a loan, choose its lender or its kind.',
    seeLoans: 'See my loans',
    takenOn: (day) => `Taken on ${day}`,
    question: 'What has changed since you took it?',
    questionHelp: 'Choose all that apply. We also check your score against its history.',
    changes: {
      income_up: 'My income went up',
      score_up: 'My score went up',
      promotion: 'I was promoted',
      new_job: 'I got a job, or a better one',
      debt_down: 'I have less debt',
      assets_up: 'I have more assets',
    },
    incomeRise: 'Rise in income (%)',
    incomeRiseHint: '₩40 million to ₩44 million is 10%',
    run: 'Run the diagnosis',
    again: 'Diagnose again',
    past: 'Past diagnoses',
    rightTitle: 'Your right to ask for a lower rate',
    right: [
      'When you get a job, a promotion, more assets or a higher score, you may ask your lender to lower your rate. Article 30-2 of the Banking Act, and similar laws for other lenders, give you this right.',
      'The lender must give its decision, and the reason, within 10 business days.',
      'You may ask at any time and as often as you like. A refusal cannot raise your rate.',
    ],
  },
});
