import { defineFeature } from '../../platform/feature';
import { ledgerExports } from './export';
import { prepareMonthsJob } from './months/prepare';
import { dropStagedJob } from './sources/files';
import { assetsSummary } from './summary';

/** It has no routes: sources write to it and readers read from it, through its service. */
export const ledgerFeature = defineFeature({
  summaries: [assetsSummary],
  jobs: [prepareMonthsJob, dropStagedJob],
  exports: ledgerExports,
});
