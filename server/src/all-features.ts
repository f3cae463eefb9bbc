import type { Feature } from './platform/feature';
import { accountsFeature } from './features/accounts';
import { agentFeature } from './features/agent';
import { approvalsFeature } from './features/approvals';
import { authFeature } from './features/auth';
import { cardsFeature } from './features/cards';
import { compareFeature } from './features/compare';
import { configFeature } from './features/config';
import { consentsFeature } from './features/consents';
import { creditFeature } from './features/credit';
import { debtsFeature } from './features/debts';
import { exportFeature } from './features/export';
import { homeFeature } from './features/home';
import { importsFeature } from './features/imports';
import { inquiriesFeature } from './features/inquiries';
import { ledgerFeature } from './features/ledger';
import { linksFeature } from './features/links';
import { loansFeature } from './features/loans';
import { membersFeature } from './features/members';
import { noticesFeature } from './features/notices';
import { planFeature } from './features/plan';
import { productsFeature } from './features/products';
import { raiseFeature } from './features/raise';
import { rateCutFeature } from './features/rate-cut';
import { recommendFeature } from './features/recommend';
import { reportsFeature } from './features/reports';
import { textsFeature } from './features/texts';
import { upcomingFeature } from './features/upcoming';
import { transactionsFeature } from './features/transactions';
import { valuationsFeature } from './features/valuations';

export const FEATURES: readonly Feature[] = [
  accountsFeature,
  agentFeature,
  approvalsFeature,
  authFeature,
  cardsFeature,
  compareFeature,
  configFeature,
  consentsFeature,
  // Before any other source of loans, so that an upgraded loan keeps the bureau's id.
  creditFeature,
  debtsFeature,
  exportFeature,
  homeFeature,
  importsFeature,
  inquiriesFeature,
  ledgerFeature,
  linksFeature,
  loansFeature,
  membersFeature,
  noticesFeature,
  planFeature,
  productsFeature,
  raiseFeature,
  rateCutFeature,
  recommendFeature,
  reportsFeature,
  textsFeature,
  upcomingFeature,
  transactionsFeature,
  valuationsFeature,
];
