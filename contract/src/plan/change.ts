import type { InstitutionKind } from '../institutions/schemas';
import type { BureauLoan } from '../loans/schemas';
import type { RaiseItem } from '../raise/items';

/** A loan as the bureau itself described it. */
type FiledLoan = Pick<BureauLoan, 'institutionName' | 'kind' | 'principal' | 'startDate'>;

/** Something that a member might do, as a bureau is asked about it. A null rate is the lender's usual one. */
export type Change =
  | { kind: 'clear_arrears'; loan: FiledLoan }
  | { kind: 'repay_loan'; loan: FiledLoan; amount: number }
  | {
      kind: 'move_loan';
      loan: FiledLoan;
      amount: number;
      lender: InstitutionKind;
      rate: number | null;
    }
  | { kind: 'new_loan'; amount: number; lender: InstitutionKind; rate: number }
  | { kind: 'card_use'; amount: number }
  | { kind: 'miss_payment'; days: number }
  | { kind: 'send_records'; items: RaiseItem[] };

/** Changes that are made together. */
export type Scenario = Change[];
