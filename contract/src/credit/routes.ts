import { z } from 'zod';
import { disputeState } from '../loans/schemas';
import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { scoreInput } from './input';
import { bureauName, checkOutcome, creditDetail, ownScore, snapshot, watch } from './schemas';

export const creditRoutes = {
  'GET /credit': {
    summary: 'Snapshots, history, reasons, loans and cards',
    access: 'member',
    reply: creditDetail,
  },
  'POST /credit/refresh': {
    summary: "Ask each bureau, by a soft inquiry, and store snapshots. The reply is the main one's",
    access: 'member',
    needs: ['bureau'],
    perishable: true,
    reply: checkOutcome,
  },
  'GET /credit/snapshots': {
    summary: "One bureau's snapshots, newest first: the main bureau's unless another is named",
    access: 'member',
    query: pageQuery.extend({ bureau: bureauName.optional() }),
    reply: pageOf(snapshot),
  },
  'PUT /credit/watch': {
    summary: 'Turn the daily check, and its texts, on or off',
    access: 'member',
    needs: ['bureau'],
    body: watch.pick({ enabled: true }),
    reply: watch,
  },
  'PUT /credit/disputes/:id': {
    summary: "Say that a loan or card on a bureau's file is not the member's. No one else is told",
    access: 'member',
    params: idParams,
    body: z.object({ state: disputeState }),
    reply: done,
  },
  'DELETE /credit/disputes/:id': {
    summary: "Say that the loan or card is the member's after all",
    access: 'member',
    params: idParams,
    reply: done,
  },
  'POST /credit/scores': {
    summary: 'Record a score that the member saw elsewhere. It is not a snapshot',
    access: 'member',
    body: scoreInput,
    reply: ownScore,
  },
  'PUT /credit/scores/:id': {
    summary: 'Change a typed score',
    access: 'member',
    params: idParams,
    body: scoreInput,
    reply: ownScore,
  },
  'DELETE /credit/scores/:id': {
    summary: 'Delete a typed or imported score',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
