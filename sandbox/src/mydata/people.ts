import type { FictionalPerson } from '../people/person';

export const MYDATA_PEOPLE: FictionalPerson[] = [
  {
    name: '서지우',
    birthDate: '1991-06-18',
    phone: '01000000201',
    story: {
      ko: '비상금대출, 카드론, 자동차 할부를 여러 곳에 나눠 가진 직장인',
      en: 'Has an emergency loan, a card loan and car finance, each somewhere else',
    },
    life: {
      annualIncome: 68_000_000,
      job: 'employee',
      housing: 'family',
      hasCar: true,
      mainBankId: 'industrial-bank-of-korea',
      loans: [
        {
          kind: 'overdraft',
          institutionId: 'kakaobank',
          name: '비상금대출',
          principal: 3_000_000,
          outstanding: 1_200_000,
          monthsAgo: 7,
        },
        { kind: 'card_loan', institutionId: 'hyundai-card', principal: 3_000_000 },
        { kind: 'auto', institutionId: 'hyundai-capital', principal: 15_000_000 },
        { kind: 'policy', institutionId: 'ok-savings-bank', principal: 5_000_000 },
      ],
      cards: [{ institutionId: 'hyundai-card' }],
    },
  },
];
