import { z } from 'zod';
import { institution, institutionKind } from '../institutions/schemas';
import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { bankPage, bankPageRequest, link, linkDetail, newLink } from './schemas';

export const linksRoutes = {
  'GET /institutions': {
    summary: 'Institutions that can be linked: best match first, else internet-only banks first',
    access: 'member',
    query: pageQuery.extend({ q: z.string().max(50).optional(), kind: institutionKind.optional() }),
    reply: pageOf(institution),
  },
  'GET /links': {
    summary: "The member's links, oldest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(link),
  },
  'GET /links/:id': {
    summary: 'A link with its accounts, its cards and the progress of their history',
    access: 'member',
    params: idParams,
    reply: linkDetail,
  },
  'POST /links/bank-page': {
    summary: "Get the address of an institution's own sign-in page. Nothing is stored",
    access: 'member',
    needs: ['mydata'],
    consent: 'mydata',
    body: bankPageRequest,
    reply: bankPage,
  },
  'POST /links': {
    summary: 'Link or reconnect an institution and fetch its accounts. History follows in a job',
    access: 'member',
    needs: ['mydata'],
    consent: 'mydata',
    body: newLink,
    reply: linkDetail,
  },
  'POST /links/sync': {
    summary: 'Queue a refresh of every link, as the app does when it opens',
    access: 'member',
    needs: ['mydata'],
    perishable: true,
    reply: pageOf(link),
  },
  'POST /links/:id/sync': {
    summary: 'Refresh balances now, or join the running sync. A failure shows in the status',
    access: 'member',
    needs: ['mydata'],
    perishable: true,
    params: idParams,
    reply: linkDetail,
  },
  'DELETE /links/:id': {
    summary: 'Remove a link and its data at once, and revoke access at the institution',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
