import type { BankParticulars } from './particulars';

export const tossBank: BankParticulars = {
  products: [
    { product: 'parking', name: /나눠모으기/ },
    { product: 'group', name: /모임통장/ },
    { product: 'foreign_currency', name: /외화통장/ },
  ],
  emergencyLoan: { name: '비상금대출', maxLimit: 3_000_000 },
};
