import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { NoRecommendation } from '@/components/recommend/NoRecommendation';
import { TopCards } from '@/components/recommend/TopCards';
import { recommendText } from '@/components/recommend/words';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import { useRecommendationQuery } from '@/services/api/recommend';

export function RecommendScreen(): ReactElement {
  const text = useText(recommendText);
  const query = useRecommendationQuery();
  usePolling(query, 'history', query.currentData?.coverage === 'fetching');
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>
        {(recommendation) =>
          recommendation.status === 'ready' ? (
            <TopCards {...recommendation} />
          ) : (
            <NoRecommendation status={recommendation.status} freshness={recommendation.freshness} />
          )
        }
      </QueryState>
    </Page>
  );
}
