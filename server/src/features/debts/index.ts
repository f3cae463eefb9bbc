import { defineFeature } from '../../platform/feature';
import { debtsExports } from './export';
import { debtsSummary } from './summary';

export const debtsFeature = defineFeature({
  summaries: [debtsSummary],
  exports: debtsExports,
});
