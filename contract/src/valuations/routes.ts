import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { address, addressQuery, valuation, valuationRequest } from './schemas';

export const valuationsRoutes = {
  'GET /addresses': {
    summary: 'Search road-name addresses, for the id that a property valuation takes',
    access: 'member',
    needs: ['valuation'],
    query: addressQuery,
    reply: pageOf(address),
  },
  'POST /valuations': {
    summary: 'Value a vehicle by its plate, or a property by a searched address, and save it',
    access: 'member',
    needs: ['valuation'],
    body: valuationRequest,
    reply: valuation,
  },
  'GET /valuations': {
    summary: 'Saved valuations, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(valuation),
  },
  'DELETE /valuations/:id': {
    summary: 'Delete a valuation at once',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
