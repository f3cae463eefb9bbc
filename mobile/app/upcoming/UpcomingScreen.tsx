import { type ReactElement, useState } from 'react';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { AccountsCard } from '@/components/upcoming/AccountsCard';
import { ItemSheet } from '@/components/upcoming/ItemSheet';
import { LeftOutCards } from '@/components/upcoming/LeftOutCards';
import { RemindersCard } from '@/components/upcoming/RemindersCard';
import { Schedule } from '@/components/upcoming/Schedule';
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
  return (
    <Page title={text.title} query={query}>
      <QueryState query={query}>
        {(upcoming) => (
          <>
            <Warnings {...upcoming} />
            <Schedule upcoming={upcoming} onChoose={choose} />
            <AccountsCard {...upcoming} />
            <LeftOutCards upcoming={upcoming} onChoose={choose} />
            {upcoming.items.length > 0 && <RemindersCard wantsTexts={upcoming.wantsTexts} />}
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
