import { accountsScreens } from '@/app/accounts/screens';
import { agentScreens } from '@/app/agent/screens';
import { approvalsScreens } from '@/app/approvals/screens';
import { authScreens } from '@/app/auth/screens';
import { cardsScreens } from '@/app/cards/screens';
import { compareScreens } from '@/app/compare/screens';
import { consentsScreens } from '@/app/consents/screens';
import { creditScreens } from '@/app/credit/screens';
import { importsScreens } from '@/app/imports/screens';
import { inquiriesScreens } from '@/app/inquiries/screens';
import { linksScreens } from '@/app/links/screens';
import { loansScreens } from '@/app/loans/screens';
import { moreScreens } from '@/app/more/screens';
import { notFoundScreens } from '@/app/not-found/screens';
import { noticesScreens } from '@/app/notices/screens';
import { planScreens } from '@/app/plan/screens';
import { productsScreens } from '@/app/products/screens';
import { raiseScreens } from '@/app/raise/screens';
import { rateCutScreens } from '@/app/rate-cut/screens';
import { recommendScreens } from '@/app/recommend/screens';
import { reportsScreens } from '@/app/reports/screens';
import { settingsScreens } from '@/app/settings/screens';
import { upcomingScreens } from '@/app/upcoming/screens';
import { transactionsScreens } from '@/app/transactions/screens';
import { valuationsScreens } from '@/app/valuations/screens';
import { FileDrop } from '@/components/imports/FileDrop';
import { Rail } from './Rail';
import type { AllScreens, FrameParts } from './types';

/** The navigator holds Welcome and Home itself, so that they are in the first script. */
export const allScreens: AllScreens & FrameParts = {
  Rail,
  FileDrop,
  ...accountsScreens,
  ...agentScreens,
  ...approvalsScreens,
  ...authScreens,
  ...cardsScreens,
  ...compareScreens,
  ...consentsScreens,
  ...creditScreens,
  ...importsScreens,
  ...inquiriesScreens,
  ...linksScreens,
  ...loansScreens,
  ...upcomingScreens,
  ...moreScreens,
  ...notFoundScreens,
  ...noticesScreens,
  ...planScreens,
  ...productsScreens,
  ...raiseScreens,
  ...rateCutScreens,
  ...recommendScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...transactionsScreens,
  ...valuationsScreens,
};
