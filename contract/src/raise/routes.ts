import { z } from 'zod';
import { RAISE_NEEDS } from '../config/offering';
import { done, id, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { recordedRaise, recordedRaiseInput } from './recorded-schemas';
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
  'GET /raise/recorded': {
    summary: 'The raises that the member made at a bureau by themselves, newest first',
    access: 'member',
    reply: z.object({ items: z.array(recordedRaise) }),
  },
  'POST /raise/recorded': {
    summary: 'Write down such a raise, to be warned before its bonus lapses',
    access: 'member',
    body: recordedRaiseInput,
    reply: recordedRaise,
  },
  'PUT /raise/recorded/:id': {
    summary: 'Correct a recorded raise, or add its result',
    access: 'member',
    params: idParams,
    body: recordedRaiseInput,
    reply: recordedRaise,
  },
  'DELETE /raise/recorded/:id': {
    summary: 'Delete a recorded raise, and the score that was recorded with it',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
