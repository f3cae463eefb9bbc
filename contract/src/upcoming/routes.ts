import { z } from 'zod';
import { done, fileReply, idParams, type RouteTable } from '../route';
import { correctionInput } from './input';
import { upcoming } from './schemas';

export const upcomingRoutes = {
  'GET /upcoming': {
    summary:
      'Bills, instalments and regular payments of the next 35 days, shortfalls and late loans',
    access: 'member',
    reply: upcoming,
  },
  'PATCH /upcoming/items/:id': {
    summary: 'Correct, dismiss or restore an item, in every month',
    access: 'member',
    params: idParams,
    body: correctionInput,
    reply: done,
  },
  'PUT /upcoming/texts': {
    summary: 'Choose whether a shortfall is texted three business days and one day before',
    access: 'member',
    needs: ['identity'],
    body: z.object({ enabled: z.boolean() }),
    reply: done,
  },
  'GET /upcoming/calendar': {
    summary: 'The due dates as an iCalendar file',
    access: 'member',
    download: { type: 'text/calendar; charset=utf-8', name: 'due-dates.ics' },
    reply: fileReply,
  },
} satisfies RouteTable;
