import type { ErrorTable } from './error';

export const commonErrors = {
  invalid_input: {
    status: 400,
    ko: ({ field }) => (field ? `${field} 값이 올바르지 않아요.` : '입력한 내용을 확인해 주세요.'),
    en: ({ field }) => (field ? `The value of ${field} is not valid.` : 'Check what you entered.'),
  },
  input_missing: {
    status: 400,
    ko: ({ field }) => (field ? `${field} 값이 필요해요.` : '꼭 입력해야 하는 항목이에요.'),
    en: ({ field }) => (field ? `A value for ${field} is required.` : 'This is required.'),
  },
  input_too_large: {
    status: 400,
    ko: ({ field = '입력', limit }) => `${field} 값이 한도(${limit})를 넘었어요.`,
    en: ({ field = 'the input', limit }) => `The value of ${field} is over its limit of ${limit}.`,
  },
  input_bad_character: {
    status: 400,
    ko: '쓸 수 없는 문자가 들어 있어요.',
    en: 'The text holds a character that cannot be used.',
  },
  input_too_deep: {
    status: 400,
    ko: ({ limit }) => `요청이 ${limit}단계보다 깊게 중첩되어 있어요.`,
    en: ({ limit }) => `The request is nested more than ${limit} levels deep.`,
  },
  malformed_request: {
    status: 400,
    ko: '요청을 읽을 수 없어요. 올바른 주소와 JSON으로 보내 주세요.',
    en: 'The request cannot be read. Send a well-formed URL and JSON.',
  },
  file_not_base64: {
    status: 400,
    ko: '파일 내용은 base64로 보내 주세요.',
    en: 'Send the file’s contents in base64.',
  },
  idempotency_key_reused: {
    status: 400,
    ko: '이 Idempotency-Key는 다른 요청에 이미 쓰였어요.',
    en: 'This Idempotency-Key was already used for a different request.',
  },
  unauthenticated: {
    status: 401,
    ko: '다시 로그인해 주세요.',
    en: 'Please sign in again.',
  },
  verification_required: {
    status: 403,
    ko: '본인 인증을 먼저 해 주세요.',
    en: 'Verify your identity first.',
  },
  consent_required: {
    status: 403,
    ko: '이 기능을 쓰려면 먼저 동의가 필요해요.',
    en: 'This needs your consent first.',
  },
  agents_only: {
    status: 403,
    ko: '상담원만 이용할 수 있어요.',
    en: 'Only support agents can open this.',
  },
  wrong_host: {
    status: 403,
    ko: '터미널에 나온 주소로만 열 수 있어요.',
    en: 'This server answers only at the address that it printed.',
  },
  not_found: {
    status: 404,
    ko: '찾는 내용이 없어요.',
    en: 'There is no such record.',
  },
  not_offered: {
    status: 409,
    ko: '이 서버에서는 제공하지 않는 기능이에요.',
    en: ({ need }) =>
      `This server does not offer that${need ? `: it has no ${need === 'agents' ? 'support agents' : `${need} provider`}` : ''}.`,
  },
  body_too_large: {
    status: 413,
    ko: ({ limit }) => `보낸 내용이 너무 커요. ${limit}KB까지 보낼 수 있어요.`,
    en: ({ limit }) => `The request is too large. The limit is ${limit} KB.`,
  },
  rate_limited: {
    status: 429,
    ko: '요청이 너무 많아요. 잠시 후 다시 시도해 주세요.',
    en: 'Too many requests. Try again in a moment.',
  },
  internal: {
    status: 500,
    ko: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    en: 'Something went wrong on our side. Please try again.',
  },
  provider_unavailable: {
    status: 502,
    ko: '기관에 연결하지 못했어요. 잠시 후 다시 시도해 주세요.',
    en: 'We could not reach the institution. Please try again in a moment.',
  },
  service_unavailable: {
    status: 503,
    ko: '지금은 서비스를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
    en: 'The service is unavailable right now. Please try again in a moment.',
  },
  timeout: {
    status: 504,
    ko: '응답이 늦어 저장하지 않았어요. 다시 시도해 주세요.',
    en: 'That took too long, and nothing was saved. Please try again.',
  },
} satisfies ErrorTable;
