import { api } from './api';
import { routeQuery } from './endpoints';

export const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    config: routeQuery(build, 'GET /config', { providesTags: ['Transient'] }),
    legalDocument: routeQuery(build, 'GET /documents/:name'),
  }),
});

export const { useConfigQuery, useLegalDocumentQuery } = configApi;
