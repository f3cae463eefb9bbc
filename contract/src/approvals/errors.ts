import type { ErrorTable } from '../error';
import { MAX_CERTIFICATE_BYTES } from './limits';

export const approvalsErrors = {
  approval_pending: {
    status: 409,
    ko: '아직 승인하지 않았어요. 인증서 앱에서 요청을 승인해 주세요.',
    en: 'This is not approved yet. Approve the request in your certificate app.',
  },
  approval_declined: {
    status: 409,
    ko: '거절하거나 취소한 인증이에요. 다시 인증해 주세요.',
    en: 'This approval was declined or cancelled. Approve again.',
  },
  approval_expired: {
    status: 409,
    ko: '인증 시간이 지났어요. 다시 인증해 주세요.',
    en: 'This approval has expired. Approve again.',
  },
  approval_spent: {
    status: 409,
    ko: '이미 사용한 인증이에요. 다시 인증해 주세요.',
    en: 'This approval has been used. Approve again.',
  },
  approval_mismatch: {
    status: 400,
    ko: '인증할 때 동의한 내용과 요청이 달라요. 다시 인증해 주세요.',
    en: 'This is not what you approved. Approve again.',
  },
  approval_limit: {
    status: 429,
    ko: ({ limit }) => `대기 중인 인증 요청이 ${limit}개예요. 먼저 승인하거나 취소해 주세요.`,
    en: ({ limit }) => `${limit} approvals are waiting for an answer. Approve or cancel one first.`,
  },
  certificate_missing: {
    status: 400,
    ko: '인증서 파일을 선택해 주세요. 빈 파일은 쓸 수 없어요.',
    en: 'Choose a certificate file that is not empty.',
  },
  certificate_password_empty: {
    status: 400,
    ko: '인증서 비밀번호를 입력해 주세요.',
    en: 'Enter the certificate’s password.',
  },
  certificate_too_large: {
    status: 400,
    ko: `인증서 파일이 아닌 것 같아요. ${MAX_CERTIFICATE_BYTES / 1024}KB 이하의 .pfx나 .p12 파일을 선택해 주세요.`,
    en: `That is too large for a certificate. Choose a .pfx or .p12 file of up to ${MAX_CERTIFICATE_BYTES / 1024} KB.`,
  },
  certificate_wrong_kind: {
    status: 400,
    ko: '인증서 파일이 아니에요. signCert.der와 signPri.key, 또는 .pfx나 .p12 파일을 선택해 주세요.',
    en: 'That is not a certificate file. Choose signCert.der with signPri.key, or a .pfx or .p12 file.',
  },
  certificate_needs_export: {
    status: 400,
    ko: 'signCert.der와 signPri.key가 둘 다 있어야 해요. NPKI 폴더 안에 함께 들어 있어요.',
    en: 'signCert.der and signPri.key are both needed. They are together in the NPKI folder.',
  },
  certificate_key_mismatch: {
    status: 400,
    ko: '서로 짝이 아닌 파일이에요. 같은 폴더의 signCert.der와 signPri.key를 선택해 주세요.',
    en: 'These two files do not belong together. Choose signCert.der and signPri.key from the same folder.',
  },
  certificate_damaged: {
    status: 400,
    ko: '인증서 파일이 손상됐거나 개인 키가 없어요. 파일을 다시 복사하거나 내보내 주세요.',
    en: 'The certificate file is damaged or has no private key. Copy or export it again.',
  },
  certificate_unsupported: {
    status: 400,
    ko: '지원하지 않는 방식으로 만든 인증서 파일이에요. 기본 설정으로 다시 내보내 주세요.',
    en: 'The certificate file uses a cipher or key that we cannot read. Export it again with the default settings.',
  },
  certificate_too_costly: {
    status: 400,
    ko: ({ limit }) =>
      `암호화 반복 횟수가 한도(${limit}회)를 넘는 파일이에요. 기본 설정으로 다시 내보내 주세요.`,
    en: ({ limit }) =>
      `The file asks for more than ${limit} rounds of key stretching. Export it again with the default settings.`,
  },
  certificate_wrong_password: {
    status: 400,
    ko: '인증서 비밀번호가 맞지 않아요.',
    en: 'The certificate’s password is wrong.',
  },
  certificate_expired: {
    status: 400,
    ko: '만료됐거나 아직 유효하지 않은 인증서예요. 발급한 기관에서 갱신한 뒤 다시 내보내 주세요.',
    en: 'This certificate has expired or is not valid yet. Renew it with its issuer, and export it again.',
  },
  certificate_revoked: {
    status: 400,
    ko: '폐기된 인증서예요. 새로 발급받은 인증서를 써 주세요.',
    en: 'This certificate has been revoked. Use a newly issued one.',
  },
  certificate_untrusted: {
    status: 400,
    ko: '인증 기관이 확인하지 못한 인증서예요. 은행에서 발급받은 공동인증서를 써 주세요.',
    en: 'No certificate authority vouches for this certificate. Use a joint certificate from your bank.',
  },
  certificate_not_yours: {
    status: 403,
    ko: '다른 사람의 인증서예요. 본인 명의의 인증서를 써 주세요.',
    en: 'This certificate is someone else’s. Use your own.',
  },
  certificate_sign_in_off: {
    status: 403,
    ko: '이 인증서로 로그인할 수 있는 계정이 없어요. 이메일로 로그인한 뒤 설정에서 인증서 로그인을 켜 주세요.',
    en: 'No account signs in with this certificate. Sign in by email, then turn on certificate sign-in in Settings.',
  },
} satisfies ErrorTable;
