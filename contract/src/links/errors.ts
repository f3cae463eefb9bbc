import type { ErrorTable } from '../error';

export const linksErrors = {
  link_proof_required: {
    status: 400,
    ko: 'approvalId와 credentials 중 하나만 보내 주세요.',
    en: 'Send either approvalId or credentials, and not both.',
  },
  institution_unknown: {
    status: 400,
    ko: '목록에 없는 금융사예요.',
    en: 'That institution is not in the directory.',
  },
  institution_not_linkable: {
    status: 400,
    ko: '아직 연결할 수 없는 금융사예요.',
    en: 'That institution cannot be linked yet.',
  },
  bank_page_unavailable: {
    status: 400,
    ko: '이 금융사는 자체 로그인을 지원하지 않아요. 인증서로 연결해 주세요.',
    en: 'This institution has no sign-in page of its own. Link it with a certificate.',
  },
  bank_page_return_refused: {
    status: 400,
    ko: '금융사에 등록되지 않은 리디렉션 주소예요.',
    en: 'The return address is not registered with the institution.',
  },
  link_sign_in_invalid: {
    status: 400,
    ko: '인증이 만료됐거나 올바르지 않아요. 처음부터 다시 인증해 주세요.',
    en: 'That sign-in has expired or is not valid. Please authenticate again.',
  },
  link_other_person: {
    status: 403,
    ko: '본인 명의로 인증해야 연결할 수 있어요.',
    en: 'Only accounts in your own name can be linked.',
  },
  link_in_progress: {
    status: 409,
    ko: '이 금융사를 연결하고 있어요. 잠시만 기다려 주세요.',
    en: 'This institution is being linked. Please wait a moment.',
  },
  link_limit_reached: {
    status: 409,
    ko: ({ limit }) => `금융사는 ${limit}곳까지 연결할 수 있어요.`,
    en: ({ limit }) => `You can link up to ${limit} institutions.`,
  },
  link_nothing_held: {
    status: 422,
    ko: '이 금융사에는 연결할 계좌나 카드가 없어요.',
    en: 'You hold no account or card at this institution.',
  },
  link_provider_busy: {
    status: 503,
    ko: '금융사에 요청이 몰리고 있어요. 잠시 후 다시 시도해 주세요.',
    en: 'The institution is busy. Please try again later.',
  },
  link_provider_maintenance: {
    status: 503,
    ko: '금융사가 점검 중이에요. 점검이 끝난 뒤 다시 시도해 주세요.',
    en: 'The institution is under maintenance. Please try again later.',
  },
} satisfies ErrorTable;
