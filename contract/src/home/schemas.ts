import { z } from 'zod';
import { offering } from '../config/schemas';
import { creditOverview } from '../credit/schemas';
import { freshness } from '../freshness/schemas';
import { loan } from '../loans/schemas';
import { user } from '../members/schemas';
import { notice } from '../notices/schemas';
import { nextStep } from '../plan/schemas';
import { id, instant, won } from '../route';
import { lateness, shortfallAlert } from '../upcoming/schemas';

export const assetTotals = z.object({
  deposit: won,
  savings: won,
  /** Investments, property and the rest. */
  otherAssets: won,
  /** Every debt, whoever knows of it. */
  loan: won,
  /** `unknown` while no source has told of debts, and `partial` while one could not be read. */
  loanCoverage: z.enum(['complete', 'partial', 'unknown']),
  netWorth: won,
  /** With none, nothing is known of what the member holds, and net worth is the debts alone. */
  accountCount: z.int(),
  linkCount: z.int(),
  /** Links that are expired or failing, so that their share of the totals may be out of date. */
  staleLinkCount: z.int(),
  /** Of the link that synced longest ago. */
  lastSyncAt: instant.nullable(),
  freshness,
});
export type AssetTotals = z.output<typeof assetTotals>;

export const openRaise = z.object({
  id,
  status: z.enum(['submitted', 'processing']),
  itemCount: z.int(),
  finishedCount: z.int(),
});
export type OpenRaise = z.output<typeof openRaise>;

const overdueLoan = loan.extend({
  institutionNameEn: z.string().optional(),
  lateness: lateness.optional(),
});
export type OverdueLoan = z.output<typeof overdueLoan>;

export const home = offering.extend({
  user,
  demoData: z.boolean(),
  credit: creditOverview,
  overdueLoans: z.array(overdueLoan),
  shortfalls: z.array(shortfallAlert),
  /** Null while no account and no loan is known. */
  assets: assetTotals.nullable(),
  /** The plan's first step. */
  nextStep: nextStep.nullable(),
  openRaise: openRaise.nullable(),
  /** The newest. `GET /notices` has them all. */
  notices: z.array(notice),
  noticeCount: z.int(),
});
export type Home = z.output<typeof home>;
