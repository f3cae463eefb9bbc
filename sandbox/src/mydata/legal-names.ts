/** The portal lists companies as they are registered. These are model-supplied, not the portal's own. */
export const LEGAL_NAMES: Partial<Record<string, string>> = {
  kakaobank: '주식회사 카카오뱅크',
  'kb-kookmin-bank': '주식회사 국민은행',
  'shinhan-bank': '(주)신한은행',
  'nh-nonghyup-bank': '농협은행',
  'nh-nonghyup-card': '농협은행',
  'industrial-bank-of-korea': '중소기업은행',
  'korea-development-bank': '한국산업은행',
  'standard-chartered-bank-korea': '한국스탠다드차타드은행',
  'im-bank': '주식회사 아이엠뱅크',
  'korea-post': '우정사업본부',
  'sbi-savings-bank': '㈜에스비아이저축은행',
  'ok-savings-bank': '오케이저축은행',
  'bc-card': '비씨카드',
  'kb-kookmin-card': '주식회사 케이비국민카드',
};
