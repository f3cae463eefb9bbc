import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountsPlaces, type AccountsParams } from './features/accounts';
import { agentPlaces, type AgentParams } from './features/agent';
import { approvalsPlaces, type ApprovalsParams } from './features/approvals';
import { authPlaces, type AuthParams } from './features/auth';
import { cardsPlaces, type CardsParams } from './features/cards';
import { comparePlaces, type CompareParams } from './features/compare';
import { consentsPlaces, type ConsentsParams } from './features/consents';
import { creditPlaces, type CreditParams } from './features/credit';
import { importsPlaces, type ImportsParams } from './features/imports';
import { inquiriesPlaces, type InquiriesParams } from './features/inquiries';
import { linksPlaces, type LinksParams } from './features/links';
import { loansPlaces, type LoansParams } from './features/loans';
import { notFoundPlaces, type NotFoundParams } from './features/not-found';
import { noticesPlaces, type NoticesParams } from './features/notices';
import { planPlaces, type PlanParams } from './features/plan';
import { productsPlaces, type ProductsParams } from './features/products';
import { raisePlaces, type RaiseParams } from './features/raise';
import { rateCutPlaces, type RateCutParams } from './features/rate-cut';
import { recommendPlaces, type RecommendParams } from './features/recommend';
import { reportsPlaces, type ReportsParams } from './features/reports';
import { settingsPlaces, type SettingsParams } from './features/settings';
import { upcomingPlaces, type UpcomingParams } from './features/upcoming';
import { transactionsPlaces, type TransactionsParams } from './features/transactions';
import { valuationsPlaces, type ValuationsParams } from './features/valuations';
import { welcomePlaces, type WelcomeParams } from './features/welcome';
import type { Place, PlaceNeed, Places } from './place';

export type TabParams = { Home: undefined; Credit: undefined; Assets: undefined; More: undefined };

export type FeatureParams = AuthParams &
  ConsentsParams &
  NotFoundParams &
  WelcomeParams &
  AccountsParams &
  AgentParams &
  ApprovalsParams &
  CardsParams &
  TransactionsParams &
  CompareParams &
  CreditParams &
  ImportsParams &
  InquiriesParams &
  LinksParams &
  LoansParams &
  UpcomingParams &
  NoticesParams &
  PlanParams &
  ProductsParams &
  RaiseParams &
  RateCutParams &
  RecommendParams &
  ReportsParams &
  SettingsParams &
  ValuationsParams;

export type StackParams = FeatureParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export const tabPaths: Record<keyof TabParams, string> = {
  Home: '',
  Credit: 'credit',
  Assets: 'assets',
  More: 'more',
};

export const places: Places<FeatureParams> = {
  // These two lead: a new account starts at its first screen among them.
  ...authPlaces,
  ...consentsPlaces,
  ...notFoundPlaces,
  ...welcomePlaces,
  ...accountsPlaces,
  ...agentPlaces,
  ...approvalsPlaces,
  ...cardsPlaces,
  ...comparePlaces,
  ...creditPlaces,
  ...importsPlaces,
  ...inquiriesPlaces,
  ...linksPlaces,
  ...loansPlaces,
  ...upcomingPlaces,
  ...noticesPlaces,
  ...planPlaces,
  ...productsPlaces,
  ...raisePlaces,
  ...rateCutPlaces,
  ...recommendPlaces,
  ...reportsPlaces,
  ...settingsPlaces,
  ...transactionsPlaces,
  ...valuationsPlaces,
};

export function needsOf(name: string): readonly PlaceNeed[] {
  const byName: Partial<Record<string, Place>> = places;
  return byName[name]?.needs ?? [];
}
