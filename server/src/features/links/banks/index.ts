import { kBank } from './k-bank';
import { kakaobank } from './kakaobank';
import type { BankParticulars } from './particulars';
import { tossBank } from './toss-bank';

const BANKS: Partial<Record<string, BankParticulars>> = {
  kakaobank,
  'k-bank': kBank,
  'toss-bank': tossBank,
};

const ANY_OTHER: BankParticulars = { products: [{ product: 'group', name: /모임통장/ }] };

export function particularsOf(institutionId: string): BankParticulars {
  return BANKS[institutionId] ?? ANY_OTHER;
}
