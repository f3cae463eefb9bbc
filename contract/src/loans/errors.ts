import type { ErrorTable } from '../error';

export const MAX_TYPED_LOANS = 100;
export const MAX_LOAN_NAME = 60;

export const loansErrors = {
  loan_name_length: {
    status: 400,
    ko: `대출 이름을 ${MAX_LOAN_NAME}자 이내로 입력해 주세요.`,
    en: `Give the loan a name of up to ${MAX_LOAN_NAME} characters.`,
  },
  loan_kind_unknown: {
    status: 400,
    ko: '대출 종류를 선택해 주세요.',
    en: 'Choose a kind of loan.',
  },
  loan_rate_invalid: {
    status: 400,
    ko: '연 금리를 0부터 100 사이 숫자로 입력해 주세요. 예: 5.4',
    en: 'Enter the yearly rate as a percentage from 0 to 100, such as 5.4.',
  },
  loan_owes_too_much: {
    status: 400,
    ko: '남은 금액이 빌린 금액보다 훨씬 커요. 두 금액을 확인해 주세요.',
    en: 'That is far more than was borrowed. Check both amounts.',
  },
  loan_payment_too_large: {
    status: 400,
    ko: '월 상환액이 빌린 금액보다 훨씬 커요.',
    en: 'That monthly payment is far more than was borrowed.',
  },
  loan_date_before_start: {
    status: 400,
    ko: '대출받은 날 이후의 날짜를 입력해 주세요.',
    en: 'Enter a date after the loan began.',
  },
  loan_due_after_maturity: {
    status: 400,
    ko: '다음 납부일이 만기일보다 늦어요.',
    en: 'The next due date is after the loan ends.',
  },
  loan_lender_unknown: {
    status: 400,
    ko: '목록에 없는 금융사예요. 목록에서 선택하거나 비워 두세요.',
    en: 'We do not know that lender. Choose one from the list, or leave it out.',
  },
  loan_not_editable: {
    status: 409,
    ko: '금융사나 신용평가사에서 가져온 대출은 직접 수정할 수 없어요.',
    en: 'A loan that its lender or a credit bureau reports cannot be changed here.',
  },
  too_many_loans: {
    status: 409,
    ko: `대출은 ${MAX_TYPED_LOANS}건까지 직접 입력할 수 있어요. 다 갚은 대출을 삭제해 주세요.`,
    en: `You can add ${MAX_TYPED_LOANS} loans by hand. Delete one that is repaid first.`,
  },
} satisfies ErrorTable;
