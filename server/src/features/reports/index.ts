import { defineFeature } from '../../platform/feature';
import { listReports, readReport, requestReport } from './requests';

export const reportsFeature = defineFeature({
  routes: {
    'GET /reports': (call, { query }) => listReports(call, query),
    'POST /reports': (call) => requestReport(call),
    'GET /reports/:id': (call, { params }) => readReport(call, params.id),
  },
});
