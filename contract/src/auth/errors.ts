import type { ErrorTable } from '../error';

export const authErrors = {
  email_taken: {
    status: 409,
    ko: '다른 계정에서 쓰고 있는 이메일이에요. 다른 이메일을 입력해 주세요.',
    en: 'Another person’s account has this email. Use a different one.',
  },
  email_attempts_limit: {
    status: 429,
    ko: '이메일을 너무 여러 번 바꿨어요. 내일 다시 시도해 주세요.',
    en: 'Too many emails tried. Try again tomorrow.',
  },
  second_factor_required: {
    status: 401,
    ko: '문자로 보낸 인증번호를 입력해 주세요.',
    en: 'Enter the code that we have texted you.',
  },
  number_lost: {
    status: 409,
    ko: '가입한 휴대폰 번호의 명의가 달라졌어요. 번호나 이름을 바꿨다면 지금 쓰는 번호와 이름으로 비밀번호를 재설정해 주세요.',
    en: 'The account’s number is now under another name. If your number or your name has changed, reset the password with those that you use now.',
  },
  number_unchanged: {
    status: 400,
    ko: '지금 등록된 번호예요.',
    en: 'That is your current number.',
  },
  reset_needs_approval: {
    status: 409,
    ko: '금융 정보가 있는 계정이라 인증서 승인도 필요해요. 인증서 앱에서 5분 안에 승인해 주세요.',
    en: 'This account holds financial records, so approve the reset in your certificate app too, within 5 minutes.',
  },
  reset_not_approved: {
    status: 403,
    ko: '인증서 앱에서 승인되지 않았어요. 인증번호를 다시 받아 주세요.',
    en: 'The reset was not approved in the certificate app. Ask for a new code.',
  },
  setup_code_wrong: {
    status: 403,
    ko: '설정 코드가 없거나 맞지 않아요. 터미널에 마지막으로 나온 링크를 열어 주세요.',
    en: 'The set-up code is missing or wrong. Open the latest link printed in the terminal.',
  },
  already_set_up: {
    status: 409,
    ko: '이미 계정을 만들었어요. 그 계정으로 로그인해 주세요.',
    en: 'The one account here has been made already. Sign in to it.',
  },
  password_common: {
    status: 400,
    ko: '너무 흔한 비밀번호예요. 다른 비밀번호를 입력해 주세요.',
    en: 'That password is too common. Choose another.',
  },
  password_personal: {
    status: 400,
    ko: '이메일, 이름, 휴대폰 번호, 날짜, 서비스 이름은 추측하기 쉬워요. 이것들을 빼고도 8자 이상이 되게 입력해 주세요.',
    en: 'Your email or name, a phone number, a date and this app’s name are easy to guess. Use at least 8 characters besides them.',
  },
  password_unchanged: {
    status: 400,
    ko: '지금 쓰는 비밀번호와 같아요. 다른 비밀번호를 입력해 주세요.',
    en: 'That is your current password. To change it, choose another.',
  },
  account_expired: {
    status: 401,
    ko: '하루 안에 본인 인증을 하지 않아 이 계정은 삭제됐어요. 같은 이메일로 다시 가입해 주세요.',
    en: 'This account was removed, as it was not verified within a day. Sign up again with the same email.',
  },
  wrong_credentials: {
    status: 401,
    ko: '이메일 또는 비밀번호가 맞지 않아요.',
    en: 'The email or the password is wrong.',
  },
  wrong_password: {
    status: 400,
    ko: '현재 비밀번호가 맞지 않아요.',
    en: 'The current password is wrong.',
  },
  password_locked: {
    status: 429,
    ko: ({ minutes }) =>
      `비밀번호를 여러 번 틀렸어요. ${minutes}분 뒤에 다시 시도하거나 비밀번호를 재설정해 주세요.`,
    en: ({ minutes }) =>
      `Too many wrong passwords. Try again in ${minutes} min, or reset your password.`,
  },
  subscriber_mismatch: {
    status: 400,
    ko: ({ contact }) =>
      `이름과 생년월일이 휴대폰 명의자와 달라요. 가족이나 회사 명의의 번호로는 인증할 수 없으니, 본인 명의 번호를 쓰거나 통신사에서 명의를 바꿔 주세요. 문의: ${contact}`,
    en: ({ contact }) =>
      `The name and birth date do not match this line’s subscriber. A line in a relative’s or a company’s name cannot prove who you are: use your own line, or ask the carrier to transfer it. Help: ${contact}`,
  },
  already_verified: {
    status: 409,
    ko: '이미 본인 인증을 마친 계정이에요.',
    en: 'This account is already verified.',
  },
  profile_damaged: {
    status: 409,
    ko: '저장된 회원 정보를 읽지 못했어요. 운영자에게 복구를 요청해 주세요.',
    en: 'Your saved profile could not be read. Ask the operator to restore it.',
  },
  person_has_account: {
    status: 409,
    ko: '이미 가입한 계정이 있어요. 그 계정으로 로그인하거나 비밀번호를 재설정해 주세요.',
    en: 'You already have an account. Sign in to it, or reset its password.',
  },
  person_has_no_account: {
    status: 404,
    ko: '본인 인증을 마친 계정이 없어요. 새로 가입해 주세요.',
    en: 'You have no verified account. Sign up instead.',
  },
  code_wrong: {
    status: 400,
    ko: ({ triesLeft, codesWaiting }) =>
      `인증번호가 맞지 않아요. ${Number(codesWaiting) > 1 ? '문자가 여러 통 왔다면 이 화면에서 마지막으로 요청한 번호를 입력해 주세요. ' : ''}${triesLeft}번 더 입력할 수 있어요.`,
    en: ({ triesLeft, codesWaiting }) =>
      `That code is wrong. ${Number(codesWaiting) > 1 ? 'Several were texted: use the last one that this screen asked for. ' : ''}Tries left: ${triesLeft}.`,
  },
  code_expired: {
    status: 400,
    ko: '인증번호가 만료됐어요. 인증번호를 다시 받아 주세요.',
    en: 'The code has expired. Ask for a new one.',
  },
  verification_locked: {
    status: 429,
    ko: ({ minutes }) => `인증번호를 5번 틀렸어요. ${minutes}분 뒤에 다시 시도해 주세요.`,
    en: ({ minutes }) => `Five wrong codes. Try again in ${minutes} min.`,
  },
  identity_attempts_limit: {
    status: 429,
    ko: '본인 인증을 너무 여러 번 시도했어요. 내일 다시 시도해 주세요.',
    en: 'Too many attempts to verify. Try again tomorrow.',
  },
  sms_limit: {
    status: 429,
    ko: ({ limit }) => `인증번호는 한 번호로 하루 ${limit}번까지 받을 수 있어요.`,
    en: ({ limit }) => `A number can be sent ${limit} codes a day.`,
  },
} satisfies ErrorTable;
