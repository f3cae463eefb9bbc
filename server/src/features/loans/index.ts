import { defineFeature } from '../../platform/feature';
import { listLoans } from './service';

export const loansFeature = defineFeature({
  routes: { 'GET /loans': (call) => listLoans(call) },
  preloadSummaries: ['GET /loans'],
});
