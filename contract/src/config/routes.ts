import { z } from 'zod';
import type { RouteTable } from '../route';
import { config, legalDocument } from './schemas';

export const configRoutes = {
  'GET /config': { summary: 'What the app needs before sign-in', access: 'public', reply: config },
  'GET /documents/:name': {
    summary: "The operator's terms or privacy policy, as plain text",
    access: 'public',
    needs: ['identity'],
    params: z.object({ name: z.enum(['terms', 'privacy']) }),
    reply: legalDocument,
  },
} satisfies RouteTable;
