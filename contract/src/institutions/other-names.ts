/** Legal and former names that no rule derives from the directory's. Model-supplied. */
export const OTHER_NAMES: Partial<Record<string, readonly string[]>> = {
  kakaobank: ['한국카카오은행'],
  'k-bank': ['케이뱅크은행'],
  'kb-kookmin-bank': ['국민은행'],
  'hana-bank': ['KEB하나은행'],
  'nh-nonghyup-bank': ['농협은행'],
  'industrial-bank-of-korea': ['중소기업은행', '기업은행'],
  'standard-chartered-bank-korea': ['한국스탠다드차타드은행'],
  'citibank-korea': ['씨티은행'],
  'suhyup-bank': ['Sh수협은행'],
  'im-bank': ['대구은행', 'DGB대구은행'],
  'busan-bank': ['BNK부산은행'],
  'kyongnam-bank': ['BNK경남은행'],
  'korea-development-bank': ['한국산업은행', 'KDB산업은행'],
  'export-import-bank-of-korea': ['한국수출입은행'],
  'bank-012': ['농업협동조합중앙회', '농협중앙회'],
  'mg-community-credit-cooperatives': ['새마을금고중앙회', 'MG새마을금고'],
  'national-credit-union-federation-of-korea': ['신용협동조합중앙회', '신협중앙회'],
  'national-forestry-cooperative-federation': ['산림조합중앙회'],
  'national-federation-of-fisheries-cooperatives': ['수산업협동조합중앙회'],
  'korea-post': ['우정사업본부'],
  'kb-kookmin-card': ['국민카드'],
  'nh-nonghyup-card': ['농협카드'],
  'savings-bank-0010569': ['에스앤티저축은행'],
  'lender-150f5b': ['씨앤에이치캐피탈'],
  'im-capital': ['DGB캐피탈'],
};

/** Card brands that are no company: the portal lists each as its bank's card business. */
export const CARD_BRAND_OF_BANK: Partial<Record<string, string>> = {
  'nh-nonghyup-bank': 'nh-nonghyup-card',
  'kwangju-bank': 'card-364',
  'suhyup-bank': 'card-369',
  'citibank-korea': 'card-370',
  'jeonbuk-bank': 'card-372',
  'jeju-bank': 'card-373',
};
