import { defineFeature } from '../../platform/feature';
import { dropGoal, setGoal } from './goal';
import { overviewWithOutline, readPlan } from './read';
import { loadPlan } from './repository';
import { planSettings } from './settings';
import { planSummary } from './summary';
import { plans } from './tables';
import { whatIf } from './what-if';

export const planFeature = defineFeature({
  routes: {
    'GET /plan': (call) => readPlan(call),
    'PUT /plan/goal': (call, { body }) => setGoal(call, body),
    'DELETE /plan/goal': (call) => dropGoal(call),
    'POST /plan/what-if': (call, { body }) => whatIf(call, body),
    // It holds the plan's outline, and the plan reads from raising.
    'GET /raise/overview': (call) => overviewWithOutline(call),
  },
  preloadSummaries: ['GET /plan', 'GET /raise/overview'],
  summaries: [planSummary],
  settings: [planSettings],
  exports: [
    {
      name: 'plan',
      tables: [plans],
      async rows({ context, member }) {
        const { goal, shown, done } = await loadPlan(context.db, member);
        return [{ goal, shown, done }];
      },
    },
  ],
});
