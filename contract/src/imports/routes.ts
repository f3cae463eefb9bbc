import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { STATEMENT_LIMITS } from './limits';
import { importRecord, importReply, importRequest } from './schemas';

export const importsRoutes = {
  'POST /imports': {
    summary: "Store what a bank's, a card issuer's or Banksalad's file holds, or preview it",
    access: 'member',
    upload: { maxBytes: STATEMENT_LIMITS.fileBytes, tooLarge: 'file_too_large' },
    body: importRequest,
    reply: importReply,
  },
  'GET /imports': {
    summary: 'Imported files, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(importRecord),
  },
  'DELETE /imports/:id': {
    summary: 'Undo an import. What other sources also said stays',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
