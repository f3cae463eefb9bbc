import type { BureauName } from '@csf/contract/credit/schemas';
import { atEachBureau, mostTelling } from '@csf/contract/raise/by-bureau';
import { isRequestOpen } from '@csf/contract/raise/outcomes';
import { helpfulItems } from '@csf/contract/raise/standing';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState, shownData } from '@/components/base/States';
import { BureauTabs } from '@/components/raise/BureauTabs';
import { requestText } from '@/components/raise/request-words';
import { RequestProgress } from '@/components/raise/RequestProgress';
import { RequestResult } from '@/components/raise/RequestResult';
import { raiseText } from '@/components/raise/words';
import { useFollowedRaise } from '@/hooks/raise/useFollowedRaise';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useRaiseOverviewQuery } from '@/services/api/raise';

export function RaiseRequestScreen({
  navigation,
  route,
}: ScreenProps<'RaiseRequest'>): ReactElement {
  const text = useText(requestText);
  const { title } = useText(raiseText);
  const query = useFollowedRaise(route.params.id);
  const ended = query.currentData?.bureaus.filter(({ status }) => !isRequestOpen(status));
  useMarkRead(route.params.id, ended?.length);
  const overview = useRaiseOverviewQuery().currentData;
  const [chosen, setChosen] = useState<BureauName>();
  const whole = shownData(query);
  const request =
    whole &&
    (atEachBureau(whole).find(({ consent }) => consent.bureau === chosen) ?? mostTelling(whole));
  const standing = overview?.bureaus.find(({ bureau }) => bureau === request?.consent.bureau);
  const sendable = helpfulItems(standing?.items ?? []);

  function footer(): ReactElement | undefined {
    if (!request) return undefined;
    if (isRequestOpen(request.status)) {
      return (
        <Button
          variant="secondary"
          label={text.leave}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      );
    }
    // A later request may have sent them since.
    const failed = request.progress
      .filter(({ item, status }) => status === 'failed' && sendable.includes(item))
      .map(({ item }) => item);
    if (failed.length > 0) {
      return (
        <Button
          label={text.resend}
          onPress={() => navigation.replace('Raise', { items: failed.join(',') })}
        />
      );
    }
    return (
      <Button label={text.done} onPress={() => navigation.popTo('Tabs', { screen: 'Credit' })} />
    );
  }

  return (
    <Page title={title} query={query} footer={footer()}>
      <QueryState query={query}>
        {(loaded) =>
          request && (
            <>
              <BureauTabs request={loaded} shown={request.consent.bureau} onChange={setChosen} />
              {isRequestOpen(request.status) ? (
                <RequestProgress request={request} />
              ) : (
                <RequestResult request={request} />
              )}
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
