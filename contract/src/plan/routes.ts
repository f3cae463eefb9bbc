import { done, type RouteTable } from '../route';
import { goalInput, whatIfInput } from './input';
import { goal, plan, whatIfResult } from './schemas';

export const planRoutes = {
  'GET /plan': {
    summary: 'The goal, and what to do next, with points, won and dates',
    access: 'member',
    reply: plan,
  },
  'PUT /plan/goal': { summary: 'Set the goal', access: 'member', body: goalInput, reply: goal },
  'DELETE /plan/goal': { summary: 'Go on without a goal', access: 'member', reply: done },
  'POST /plan/what-if': {
    summary: 'What a change would do to the score and cost. It saves nothing and makes no inquiry',
    access: 'member',
    body: whatIfInput,
    reply: whatIfResult,
  },
} satisfies RouteTable;
