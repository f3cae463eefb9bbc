import { pageOf, pageQuery, type RouteTable } from '../route';
import { diagnosis, diagnosisRequest } from './schemas';

export const rateCutRoutes = {
  'POST /rate-cut': {
    summary: "Judge whether a request to cut a loan's rate would succeed, and keep the result",
    access: 'member',
    body: diagnosisRequest,
    reply: diagnosis,
  },
  'GET /rate-cut': {
    summary: 'Past diagnoses, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(diagnosis),
  },
} satisfies RouteTable;
