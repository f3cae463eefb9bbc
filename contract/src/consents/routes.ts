import { z } from 'zod';
import { pageOf, pageQuery, type RouteTable } from '../route';
import { consent, consents, consentType } from './schemas';

export const consentsRoutes = {
  'GET /consents': { summary: 'The consents in force', access: 'signed_in', reply: consents },
  'PUT /consents': {
    summary: 'Grant or withdraw consents; one that is left out stays as it is',
    access: 'verified',
    body: z.partialRecord(consentType, z.boolean()),
    reply: consents,
  },
  'GET /consents/history': {
    summary: 'Every grant and withdrawal, newest first',
    access: 'signed_in',
    query: pageQuery,
    reply: pageOf(consent),
  },
} satisfies RouteTable;
