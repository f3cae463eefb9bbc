import type { ErrorTable } from '../error';

/** Typed accounts and typed cards together. */
export const MAX_TYPED_HOLDINGS = 100;
export const MAX_HOLDING_NAME = 60;

export const accountsErrors = {
  holding_name_length: {
    status: 400,
    ko: `이름을 ${MAX_HOLDING_NAME}자 이내로 입력해 주세요.`,
    en: `Give it a name of up to ${MAX_HOLDING_NAME} characters.`,
  },
  account_kind_unknown: {
    status: 400,
    ko: '자산 종류를 선택해 주세요. 갚을 돈은 대출로 추가해 주세요.',
    en: 'Choose a kind of asset. Money that you owe is added as a loan.',
  },
  holding_institution_unknown: {
    status: 400,
    ko: '목록에서 금융사를 선택해 주세요.',
    en: 'Choose an institution from the list.',
  },
  holding_not_editable: {
    status: 409,
    ko: '직접 입력한 계좌와 카드만 수정하거나 삭제할 수 있어요.',
    en: 'Only an account or a card that you entered can be changed or deleted.',
  },
  too_many_holdings: {
    status: 409,
    ko: `계좌와 카드는 합쳐서 ${MAX_TYPED_HOLDINGS}개까지 직접 입력할 수 있어요. 쓰지 않는 항목을 삭제해 주세요.`,
    en: `You can add ${MAX_TYPED_HOLDINGS} accounts and cards by hand. Delete one first.`,
  },
  accounts_cannot_pair: {
    status: 409,
    ko: '같은 출처에 따로 등록된 계좌나 카드라서 하나로 합칠 수 없어요.',
    en: 'One source lists these apart, so they cannot be the same account or card.',
  },
} satisfies ErrorTable;
