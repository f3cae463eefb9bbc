import { defineText } from '@/utils/text';

export const recommendText = defineText({
  ko: {
    title: '카드 추천',
    average: (months: string) => `${months} 한 달 평균 소비`,
    basis: '신용카드와 체크카드로 쓴 돈을 카테고리별로 나눠 혜택을 계산했어요.',
    unnamed: (amount: string) =>
      `한 달 평균 ${amount}은 가맹점 이름을 받지 못해 기타로 계산했어요.`,
    rank: (rank: number) => `${rank}위`,
    benefit: '한 달 예상 혜택',
    annualFee: '연회비',
    noFee: '없음',
    cap: '월 혜택 한도',
    noCap: '없음',
    capped: '혜택은 월 한도까지만 받을 수 있어요.',
    showWorking: '계산 근거 보기',
    hideWorking: '접기',
    disclaimer:
      '예상 금액이에요. 연회비와 전월 실적 조건은 반영하지 않았고, 발급 여부는 카드사가 심사해요.',
    noCardsHelp: '신용카드나 체크카드를 연결하면 최근 3개월 소비로 혜택이 큰 카드를 찾아 드려요.',
    fetching: '카드 내역을 가져오고 있어요',
    fetchingHelp: '다 가져오면 바로 추천해 드릴게요.',
    noSpending: '소비 내역이 한 달 치는 있어야 해요',
    noSpendingHelp:
      '최근 3개월 중 내역이 빠짐없이 있는 달로만 계산해요. 자주 쓰는 카드가 따로 있다면 연결해 주세요.',
    linkAnother: '다른 카드 연결하기',
    noNames: '어디서 썼는지 알 수 없어요',
    noNamesHelp: '자산에서 카드사를 열고 가맹점 이름 제공에 동의하면 추천해 드릴 수 있어요.',
    openAssets: '연결한 금융사 보기',
  },
  en: {
    title: 'Card recommen\u00ADdation',
    average: (months) => `Average monthly spend, ${months}`,
    basis: 'Benefits are worked out by category, from your credit and debit card spending.',
    unnamed: (amount) => `${amount} a month came without merchant names, and counts as Other.`,
    rank: (rank) => `No. ${rank}`,
    benefit: 'Estimated monthly benefit',
    annualFee: 'Annual fee',
    noFee: 'None',
    cap: 'Monthly cap',
    noCap: 'None',
    capped: 'The benefits add up to more than the cap, so you would get the cap.',
    showWorking: 'See the working',
    hideWorking: 'Show less',
    disclaimer:
      'These are estimates, before annual fees and minimum-spend conditions. The issuer decides on each application.',
    noCardsHelp: 'Link a credit or debit card, and we match cards to your last 3 months.',
    fetching: 'Your card history is arriving',
    fetchingHelp: 'Recommendations appear as soon as it is here.',
    noSpending: 'No whole month of spending yet',
    noSpendingHelp:
      'Of the last 3 months, only those known in full count. If you mostly use another card, link it.',
    linkAnother: 'Link another card',
    noNames: 'We cannot see where you spent',
    noNamesHelp: 'Open your card issuer in Assets and allow merchant names to get recommendations.',
    openAssets: 'See linked institutions',
  },
});
