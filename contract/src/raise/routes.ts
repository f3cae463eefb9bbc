import { z } from 'zod';
import { RAISE_NEEDS } from '../config/offering';
import { done, id, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { raiseItems, raiseOverview, raiseRequest, renewal } from './schemas';

export const raiseRoutes = {
  'GET /raise/overview': {
    summary: 'Where each item stands, the points in force, and what to do next',
    access: 'member',
    reply: raiseOverview,
  },
  'POST /raise': {
    summary: 'Spend an approval to send the chosen records to the bureau',
    access: 'member',
    needs: RAISE_NEEDS,
    body: z.object({ items: raiseItems, approvalId: id }),
    reply: raiseRequest,
  },
  'GET /raise': {
    summary: 'Every raise request, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(raiseRequest),
  },
  'GET /raise/:id': {
    summary: 'The progress or the result of a raise request',
    access: 'member',
    params: idParams,
    reply: raiseRequest,
  },
  'PUT /raise/renewal': {
    summary: 'Turn automatic renewal on, under a standing approval',
    access: 'member',
    needs: RAISE_NEEDS,
    body: z.object({ approvalId: id }),
    reply: renewal,
  },
  'DELETE /raise/renewal': {
    summary: 'Turn automatic renewal off, and end its standing approval',
    access: 'member',
    reply: done,
  },
} satisfies RouteTable;
