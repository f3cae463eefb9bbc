import type { ErrorTable } from '../error';

export const inputErrors = {
  email_invalid: {
    status: 400,
    ko: '이메일 주소를 확인해 주세요.',
    en: 'Enter an email address, such as name@example.com.',
  },
  password_empty: { status: 400, ko: '비밀번호를 입력해 주세요.', en: 'Enter your password.' },
  password_length: {
    status: 400,
    ko: '비밀번호는 8자에서 128자까지 쓸 수 있어요.',
    en: 'A password has 8 to 128 characters.',
  },
  code_invalid: {
    status: 400,
    ko: '인증번호 6자리를 입력해 주세요.',
    en: 'Enter the 6 digits of the code.',
  },
  name_empty: { status: 400, ko: '이름을 입력해 주세요.', en: 'Enter your name.' },
  name_short: { status: 400, ko: '성과 이름을 모두 입력해 주세요.', en: 'Enter your full name.' },
  name_invalid: {
    status: 400,
    ko: '이름은 완성된 한글이나 영문으로만 입력해 주세요.',
    en: 'Write the name in whole Hangul syllables or in Latin letters.',
  },
  phone_empty: { status: 400, ko: '휴대폰 번호를 입력해 주세요.', en: 'Enter your mobile number.' },
  phone_length: {
    status: 400,
    ko: '010 뒤에 숫자 8자리를 입력해 주세요.',
    en: 'A mobile number has 8 digits after 010.',
  },
  phone_retired: {
    status: 400,
    ko: '011, 016~019 번호는 더 이상 쓰이지 않아요. 010 번호를 입력해 주세요.',
    en: '011 and 016 to 019 numbers no longer work. Enter your 010 number.',
  },
  phone_not_mobile: {
    status: 400,
    ko: '010으로 시작하는 국내 휴대폰 번호를 입력해 주세요.',
    en: 'Enter a Korean mobile number, starting with 010.',
  },
  day_invalid: {
    status: 400,
    ko: '날짜를 2027-01-06처럼 입력해 주세요.',
    en: 'Write a real date, like 2027-01-06.',
  },
  day_future: {
    status: 400,
    ko: '미래 날짜는 입력할 수 없어요.',
    en: 'That date is in the future.',
  },
  score_invalid: {
    status: 400,
    ko: '신용점수는 1부터 1,000까지의 숫자로 입력해 주세요.',
    en: 'A score is a whole number from 1 to 1,000.',
  },
  birth_date_empty: { status: 400, ko: '생년월일을 입력해 주세요.', en: 'Enter your birth date.' },
  birth_date_invalid: {
    status: 400,
    ko: '없는 날짜예요. 19900101처럼 입력해 주세요.',
    en: 'That is not a date. Write it like 19900101.',
  },
  birth_date_future: {
    status: 400,
    ko: '생년월일은 미래 날짜일 수 없어요.',
    en: 'That birth date is in the future.',
  },
  resident_number_refused: {
    status: 400,
    ko: '주민등록번호는 받지 않아요. 생년월일만 입력해 주세요.',
    en: 'We never take a resident registration number. Enter only your birth date.',
  },
  under_age: {
    status: 400,
    ko: '만 14세부터 가입할 수 있어요.',
    en: 'You must be 14 or older to join.',
  },
} satisfies ErrorTable;
