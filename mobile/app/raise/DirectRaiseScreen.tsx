import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { introText } from '@/components/raise/choose-words';
import { directText } from '@/components/raise/direct-words';
import { DirectGuide } from '@/components/raise/DirectGuide';
import { RecordedRaises } from '@/components/raise/RecordedRaises';
import { raiseText } from '@/components/raise/words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useRaiseOverviewQuery, useRecordedRaisesQuery } from '@/services/api/raise';

/** Raising where the server cannot send records: the member submits them, and we keep the dates. */
export function DirectRaiseScreen({ navigation }: ScreenProps<'Raise'>): ReactElement {
  const { title } = useText(raiseText);
  const { record } = useText(directText);
  const { overdueTitle, overdue } = useText(introText);
  const query = useRecordedRaisesQuery();
  const isOverdue = useRaiseOverviewQuery().currentData?.situation === 'overdue';
  const footer = <Button label={record} onPress={() => navigation.navigate('RecordRaise')} />;
  return (
    <Page title={title} query={query} footer={footer}>
      {isOverdue && <Banner tone="warning" title={overdueTitle} message={overdue} />}
      <QueryState query={query}>{({ items }) => <RecordedRaises raises={items} />}</QueryState>
      <DirectGuide />
    </Page>
  );
}
