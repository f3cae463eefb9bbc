import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { listReports, readReport, requestReport } from './requests';
import { reports } from './tables';

export const reportsFeature = defineFeature({
  routes: {
    'GET /reports': (call, { query }) => listReports(call, query),
    'POST /reports': (call) => requestReport(call),
    'GET /reports/:id': (call, { params }) => readReport(call, params.id),
  },
  exports: [
    {
      name: 'reports',
      tables: [reports],
      rows: (call) => everyPage(call, (query) => listReports(call, query)),
    },
  ],
});
