import type { Loan } from '@csf/contract/loans/schemas';
import {
  defineExport,
  institutionWords,
  SOURCE_WORDS,
  type Words,
} from '../../platform/export-part';
import { loadReports } from './repository';
import { debtsOf } from './summary';
import { loanReports } from './tables';

function sourcesOf({ freshness: { sources } }: Loan): Words {
  const words = sources.map((source) => SOURCE_WORDS[source]);
  return { ko: words.map(({ ko }) => ko).join(', '), en: words.map(({ en }) => en).join(', ') };
}

export const debtsExports = [
  defineExport<Loan>({
    name: 'loans',
    tables: [],
    rows: async (call) => debtsOf(await call.summaries()).loans,
    columns: [
      {
        ko: '금융사',
        en: 'Lender',
        cell: (loan) => institutionWords(loan.institutionId) ?? loan.institutionName,
      },
      { ko: '이름', en: 'Name', cell: (loan) => loan.name },
      {
        ko: '대출 원금',
        en: 'Borrowed',
        cell: (loan) => (loan.isPrincipalKnown ? loan.principal : null),
      },
      { ko: '남은 금액', en: 'Outstanding', cell: (loan) => loan.outstanding },
      { ko: '금리(%)', en: 'Rate (%)', cell: (loan) => loan.rate },
      { ko: '월 상환액', en: 'Monthly payment', cell: (loan) => loan.monthlyPayment },
      { ko: '대출일', en: 'Started', holds: 'day', cell: (loan) => loan.startDate },
      { ko: '만기일', en: 'Matures', holds: 'day', cell: (loan) => loan.maturityDate },
      { ko: '납부일', en: 'Due', holds: 'day', cell: (loan) => loan.nextDueDate },
      { ko: '연체 일수', en: 'Days overdue', cell: (loan) => loan.daysPastDue },
      { ko: '출처', en: 'Sources', cell: sourcesOf },
      { ko: '기준 시각', en: 'As of', holds: 'instant', cell: (loan) => loan.freshness.asOf },
    ],
  }),
  defineExport({
    name: 'loansBySource',
    tables: [loanReports],
    rows: ({ context, member }) => loadReports(context.db, member),
  }),
];
