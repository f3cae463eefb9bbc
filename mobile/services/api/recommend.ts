import { api } from './api';
import { routeQuery } from './endpoints';

const recommendApi = api.injectEndpoints({
  endpoints: (build) => ({
    recommendation: routeQuery(build, 'GET /cards/recommend', { providesTags: ['Assets'] }),
  }),
});

export const { useRecommendationQuery } = recommendApi;
