import { accountsScreens } from '@/app/accounts/screens';
import { agentScreens } from '@/app/agent/screens';
import { approvalsScreens } from '@/app/approvals/screens';
import { cardsScreens } from '@/app/cards/screens';
import { compareScreens } from '@/app/compare/screens';
import { coreScreens } from '@/app/core/screens';
import { inquiriesScreens } from '@/app/inquiries/screens';
import { linksScreens } from '@/app/links/screens';
import { loansScreens } from '@/app/loans/screens';
import { productsScreens } from '@/app/products/screens';
import { raiseScreens } from '@/app/raise/screens';
import { rateCutScreens } from '@/app/rate-cut/screens';
import { recommendScreens } from '@/app/recommend/screens';
import { reportsScreens } from '@/app/reports/screens';
import { settingsScreens } from '@/app/settings/screens';
import { valuationsScreens } from '@/app/valuations/screens';
import type { AllScreens } from './types';

export const allScreens: AllScreens = {
  ...coreScreens,
  ...accountsScreens,
  ...agentScreens,
  ...approvalsScreens,
  ...cardsScreens,
  ...compareScreens,
  ...inquiriesScreens,
  ...linksScreens,
  ...loansScreens,
  ...productsScreens,
  ...raiseScreens,
  ...rateCutScreens,
  ...recommendScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...valuationsScreens,
};
