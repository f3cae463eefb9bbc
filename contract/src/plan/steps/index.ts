import type { StepRule } from '../rule';
import { askRateCut } from './ask-rate-cut';
import { clearArrears } from './clear-arrears';
import { cutCardUse } from './cut-card-use';
import { confirmRemoval, reportFraud } from './fraud';
import { refinance } from './refinance';
import { repayFromCash } from './repay-from-cash';
import { sendRecords } from './send-records';

/** Steps that neither points nor won tell apart keep this order. */
export const STEP_RULES: readonly StepRule[] = [
  reportFraud,
  clearArrears,
  repayFromCash,
  refinance,
  cutCardUse,
  sendRecords,
  askRateCut,
  confirmRemoval,
];
