import type { BankParticulars } from './particulars';

// A 세이프박스 may be listed by itself or folded into its parent's balance. Either adds up.
export const kakaobank: BankParticulars = {
  products: [
    { product: 'parking', name: /세이프박스/ },
    { product: 'weekly_savings', name: /26주적금/, instalments: 26 },
    { product: 'coin_box', name: /저금통/ },
    { product: 'group', name: /모임통장/, number: /^7979/ },
  ],
  emergencyLoan: { name: '비상금대출', maxLimit: 3_000_000 },
};
