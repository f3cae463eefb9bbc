import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { ownTermsInput, refinancing } from './refinance/schemas';
import {
  borrowerProfile,
  compareRequest,
  comparison,
  comparisonSummary,
  handOff,
  handOffRequest,
} from './schemas';

export const compareRoutes = {
  'POST /compare': {
    summary: 'Ask every lender for a confirmed offer, by a soft inquiry, and save the comparison',
    access: 'member',
    needs: ['lenders'],
    body: compareRequest,
    reply: comparison,
  },
  'GET /compare': {
    summary: 'Saved comparisons with their best offers, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(comparisonSummary),
  },
  'GET /compare/profile': {
    summary: 'The income, job and housing that the member last gave',
    access: 'member',
    reply: borrowerProfile,
  },
  'GET /compare/:id': {
    summary: 'A saved comparison with every offer, lowest rate first',
    access: 'member',
    params: idParams,
    reply: comparison,
  },
  'DELETE /compare/:id': {
    summary: 'Delete a comparison and its offers at once',
    access: 'member',
    params: idParams,
    reply: done,
  },
  'POST /compare/:id/hand-off': {
    summary: "The lender's page on which to apply for an offer that has not expired",
    access: 'member',
    needs: ['lenders'],
    params: idParams,
    body: handOffRequest,
    reply: handOff,
  },
  'GET /refinance/:id': {
    summary: 'What moving a loan would cost, and the rates to measure it against',
    access: 'member',
    params: idParams,
    reply: refinancing,
  },
  'PUT /refinance/:id': {
    summary: "Keep what the member knows of a loan's fee and term, and an offer that they have",
    access: 'member',
    params: idParams,
    body: ownTermsInput,
    reply: refinancing,
  },
} satisfies RouteTable;
