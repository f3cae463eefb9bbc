import type { RouteTable } from '../route';
import { recommendation } from './schemas';

export const recommendRoutes = {
  'GET /cards/recommend': {
    summary: "The three cards that would give most back on the member's recent spending",
    access: 'member',
    needs: ['lenders'],
    reply: recommendation,
  },
} satisfies RouteTable;
