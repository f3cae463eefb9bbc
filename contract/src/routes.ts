import { accountsRoutes } from './accounts/routes';
import { agentRoutes } from './agent/routes';
import { approvalsRoutes } from './approvals/routes';
import { authRoutes } from './auth/routes';
import { cardsRoutes } from './cards/routes';
import { compareRoutes } from './compare/routes';
import { configRoutes } from './config/routes';
import { consentsRoutes } from './consents/routes';
import { creditRoutes } from './credit/routes';
import { exportRoutes } from './export/routes';
import { homeRoutes } from './home/routes';
import { importsRoutes } from './imports/routes';
import { inquiriesRoutes } from './inquiries/routes';
import { linksRoutes } from './links/routes';
import { loansRoutes } from './loans/routes';
import { membersRoutes } from './members/routes';
import { noticesRoutes } from './notices/routes';
import { planRoutes } from './plan/routes';
import { productsRoutes } from './products/routes';
import { raiseRoutes } from './raise/routes';
import { rateCutRoutes } from './rate-cut/routes';
import { recommendRoutes } from './recommend/routes';
import { reportsRoutes } from './reports/routes';
import { upcomingRoutes } from './upcoming/routes';
import { transactionsRoutes } from './transactions/routes';
import { valuationsRoutes } from './valuations/routes';

export const routes = {
  ...accountsRoutes,
  ...agentRoutes,
  ...approvalsRoutes,
  ...authRoutes,
  ...cardsRoutes,
  ...compareRoutes,
  ...configRoutes,
  ...consentsRoutes,
  ...creditRoutes,
  ...exportRoutes,
  ...homeRoutes,
  ...importsRoutes,
  ...inquiriesRoutes,
  ...linksRoutes,
  ...loansRoutes,
  ...membersRoutes,
  ...noticesRoutes,
  ...planRoutes,
  ...productsRoutes,
  ...raiseRoutes,
  ...rateCutRoutes,
  ...recommendRoutes,
  ...reportsRoutes,
  ...upcomingRoutes,
  ...transactionsRoutes,
  ...valuationsRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;
