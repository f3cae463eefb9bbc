import { seoulDay, seoulTime } from '@csf/contract/time/seoul';
import { serverNow } from '@/services/clock';
import { saveFile } from '@/services/device/save-file';
import { api } from './api';

const TIME_LIMIT_MS = 120_000;

export type ExportOutcome = 'saved' | 'cancelled' | 'unwritable';

function fileName(now: Date): string {
  return `credit-score-finance-${seoulDay(now)}-${seoulTime(now).replaceAll(':', '')}.zip`;
}

const exportApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The bytes go straight to the device, and never into the store.
    exportData: build.mutation<ExportOutcome, void>({
      query: () => async (client, options) => {
        const zip = await client.call(
          'GET /export',
          {},
          { ...options, timeLimitMs: TIME_LIMIT_MS },
        );
        return saveFile(fileName(new Date(serverNow())), 'application/zip', zip).then(
          (isSaved) => (isSaved ? 'saved' : 'cancelled'),
          () => 'unwritable',
        );
      },
    }),
  }),
});

export const { useExportDataMutation } = exportApi;
