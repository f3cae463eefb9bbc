import type { FictionalPerson } from '../people/person';

/** With the core's overdue and unscored people, one person for each way that a raise can end. */
export const RAISING_PEOPLE = {
  partial: {
    name: '윤서진',
    birthDate: '1996-02-14',
    phone: '01000000101',
    story: {
      ko: '알뜰폰을 쓰고 연금을 한 번 늦게 내서, 일부 내역만 반영되는 직장인',
      en: 'Has a budget carrier and one late pension payment, so only some records count',
    },
    life: { job: 'employee', monthsInJob: 48, score: 763 },
    traits: { records: { telecom: { absent: 'budget_carrier' }, pension: { lateMonthsAgo: 2 } } },
  },
  dependant: {
    name: '강민호',
    birthDate: '2002-08-21',
    phone: '01000000102',
    story: {
      ko: '부모님의 피부양자이고 요금도 가족이 내서, 제출할 내역이 없는 대학생',
      en: "A student on his parents' insurance and phone bill, with nothing to send",
    },
    life: { job: 'student', creditMonths: 20, loans: [{ kind: 'student' }], cards: [] },
    traits: { records: { telecom: { absent: 'other_name' } } },
  },
  tooShort: {
    name: '조아린',
    birthDate: '2000-12-05',
    phone: '01000000103',
    story: {
      ko: '입사 4개월 차에 통신사도 막 바꿔서, 납부 기간이 모자란 신입 사원',
      en: 'Four months into her first job, and new at her carrier: every record is too short',
    },
    life: { job: 'employee', monthsInJob: 4, creditMonths: 30, housing: 'family' },
    traits: { records: { telecom: { months: 2 } } },
  },
  alreadyCounted: {
    name: '임태오',
    birthDate: '1985-06-30',
    phone: '01000000104',
    story: {
      ko: '두 달 전에 다른 앱에서 모든 내역을 제출한 직장인',
      en: 'Sent every record through another app two months ago',
    },
    life: { job: 'employee', monthsInJob: 72 },
    traits: { raising: { countedElsewhere: ['health_insurance', 'pension', 'telecom', 'income'] } },
  },
  atTop: {
    name: '서혜원',
    birthDate: '1979-10-09',
    phone: '01000000105',
    story: {
      ko: '점수가 이미 최고 수준인 공무원',
      en: 'A civil servant whose score is already at the top',
    },
    life: { job: 'civil_servant', monthsInJob: 200, creditMonths: 220, score: 996, frozen: true },
  },
  noEffect: {
    name: '오정훈',
    birthDate: '1971-03-18',
    phone: '01000000106',
    story: {
      ko: '신용 이력이 길어서 납부 내역으로는 점수가 달라지지 않는 직장인',
      en: 'Has so long a credit history that these records change nothing',
    },
    life: { job: 'employee', monthsInJob: 180, creditMonths: 320, score: 912 },
  },
  slowDecision: {
    name: '배수현',
    birthDate: '1992-05-27',
    phone: '01000000107',
    story: {
      ko: '신용평가사 심사가 사흘 걸리는 직장인',
      en: 'The bureau takes three days over her records',
    },
    life: { job: 'employee' },
    traits: { raising: { decisionMs: 3 * 24 * 60 * 60 * 1000 } },
  },
} satisfies Record<string, FictionalPerson>;
