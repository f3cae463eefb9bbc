import { defineFeature } from '../../platform/feature';
import { calendarOf } from './calendar';
import { correctItem } from './correct';
import { readUpcoming } from './read';
import { chooseTexts, remindersSweep, remindJob } from './reminders';
import { loadChoices } from './repository';
import { upcomingSummary } from './summary';
import { upcomingChoices, upcomingHabits } from './tables';

export const upcomingFeature = defineFeature({
  routes: {
    'GET /upcoming': (call) => readUpcoming(call),
    'PATCH /upcoming/items/:id': (call, { params, body }) => correctItem(call, params.id, body),
    'PUT /upcoming/texts': (call, { body }) => chooseTexts(call, body.enabled),
    'GET /upcoming/calendar': (call) => calendarOf(call),
  },
  summaries: [upcomingSummary],
  jobs: [remindJob],
  sweeps: [remindersSweep],
  exports: [
    {
      name: 'upcoming',
      tables: [upcomingChoices, upcomingHabits],
      async rows(call) {
        const { items, income, dismissed, wantsTexts } = await readUpcoming(call);
        const { corrections } = await loadChoices(call.context.db, call.member);
        return [{ items, income, dismissed, corrections, wantsTexts }];
      },
    },
  ],
});
