import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState } from '@/components/base/States';
import { lateText } from '@/components/upcoming/late-words';
import { LateButton, LateDetails } from '@/components/upcoming/LateDetails';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useUpcomingQuery } from '@/services/api/upcoming';

export function LateScreen({ route, navigation }: ScreenProps<'Late'>): ReactElement {
  const text = useText(lateText);
  const query = useUpcomingQuery();
  const late = query.currentData?.late.find(({ loan }) => loan.id === route.params.id);
  const toUpcoming = { label: text.seeUpcoming, onPress: () => navigation.popTo('Upcoming') };
  return (
    <Page title={text.title} query={query} footer={late && <LateButton late={late} />}>
      <QueryState query={query}>
        {({ accounts }) =>
          late ? (
            <LateDetails late={late} accounts={accounts} />
          ) : (
            <EmptyState
              icon="checkmark-circle"
              tone="success"
              title={text.notLate}
              action={toUpcoming}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
