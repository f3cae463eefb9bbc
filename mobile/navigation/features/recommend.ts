import type { Places } from '../place';

export type RecommendParams = {
  Recommend: undefined;
};

export const recommendPlaces: Places<RecommendParams> = {
  Recommend: { path: 'recommend', needs: ['lenders'] },
};
