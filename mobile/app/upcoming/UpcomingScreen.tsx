import { type ReactElement, useMemo, useState } from 'react';
import { Stack } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { QueryState, shownData } from '@/components/base/States';
import { AccountsCard } from '@/components/upcoming/AccountsCard';
import { ItemSheet } from '@/components/upcoming/ItemSheet';
import { LeftOutCards } from '@/components/upcoming/LeftOutCards';
import { RemindersCard } from '@/components/upcoming/RemindersCard';
import { scheduleLines, ScheduleRow } from '@/components/upcoming/ScheduleRow';
import { ScheduleTotal } from '@/components/upcoming/ScheduleTotal';
import { Warnings } from '@/components/upcoming/Warnings';
import { upcomingText } from '@/components/upcoming/words';
import type { Correctable } from '@/hooks/upcoming/useCorrectionForm';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useText } from '@/hooks/useText';
import { useUpcomingQuery } from '@/services/api/upcoming';

export function UpcomingScreen(): ReactElement {
  const text = useText(upcomingText);
  const query = useUpcomingQuery();
  useRefetchOnReturn(query.refetch);
  const [chosen, choose] = useState<Correctable>();
  const shown = shownData(query);
  const lines = useMemo(() => (shown ? scheduleLines(shown) : []), [shown]);
  return (
    <Page
      title={text.title}
      query={query}
      list={{
        items: lines,
        joined: true,
        keyOf: (line) => line.key,
        renderItem: (line) => <ScheduleRow line={line} onChoose={choose} />,
        after: shown && (
          <Stack>
            <AccountsCard {...shown} />
            <LeftOutCards upcoming={shown} onChoose={choose} />
            {shown.items.length > 0 && <RemindersCard wantsTexts={shown.wantsTexts} />}
          </Stack>
        ),
      }}
    >
      <QueryState query={query}>
        {(upcoming) => (
          <>
            <Warnings {...upcoming} />
            <ScheduleTotal {...upcoming} />
            {chosen && (
              <ItemSheet
                item={chosen}
                accounts={upcoming.accounts}
                onClose={() => choose(undefined)}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
