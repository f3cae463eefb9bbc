import { saveFile } from '@/services/device/save-file';
import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';
import type { ExportOutcome } from './export';

export const upcomingApi = api.enhanceEndpoints({ addTagTypes: ['Upcoming'] }).injectEndpoints({
  endpoints: (build) => ({
    upcoming: routeQuery(build, 'GET /upcoming', {
      providesTags: ['Upcoming', 'Credit', 'Assets'],
    }),
    correctItem: routeMutation(build, 'PATCH /upcoming/items/:id', {
      invalidatesTags: ['Upcoming', 'Home'],
    }),
    chooseTexts: routeMutation(build, 'PUT /upcoming/texts', { invalidatesTags: ['Upcoming'] }),
    saveCalendar: build.mutation<ExportOutcome, void>({
      query: () => async (client, options) => {
        const calendar = await client.call('GET /upcoming/calendar', {}, options);
        return saveFile('due-dates.ics', 'text/calendar', calendar).then(
          (isSaved) => (isSaved ? 'saved' : 'cancelled'),
          () => 'unwritable',
        );
      },
    }),
  }),
});

export const {
  useUpcomingQuery,
  useCorrectItemMutation,
  useChooseTextsMutation,
  useSaveCalendarMutation,
} = upcomingApi;
