import type { BankParticulars } from './particulars';

// A 플러스박스 pays tiered rates, of which the standard carries only one.
export const kBank: BankParticulars = {
  products: [
    { product: 'parking', name: /플러스박스/ },
    { product: 'group', name: /모임통장/ },
  ],
  emergencyLoan: { name: '비상금대출', maxLimit: 3_000_000 },
};
