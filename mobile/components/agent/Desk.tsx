import { wordError } from '@csf/contract/errors';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { baseText } from '@/components/base/words';
import { useSession } from '@/hooks/useSession';
import { useLanguage, useText } from '@/hooks/useText';
import { usePane } from '@/navigation/panes';
import { agentApi } from '@/services/api/agent';
import { useMeQuery } from '@/services/api/members';
import { useAppDispatch } from '@/store/hooks';
import { agentText } from './words';

interface DeskProps {
  title: string;
  children: ReactNode;
}

function Refusal(): ReactElement {
  const message = wordError('agents_only', useLanguage());
  return (
    <Page title={useText(agentText).title}>
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={useText(baseText).refused}
        message={message}
      />
    </Page>
  );
}

/** The frame of each of the console's screens, which only an agent gets past. */
export function Desk({ title, children }: DeskProps): ReactElement {
  const text = useText(agentText);
  const dispatch = useAppDispatch();
  const { side } = usePane();
  const { user } = useSession();
  // The staff flag may have been given or taken since the app last heard of it.
  useMeQuery();
  if (!user?.isAgent) return <Refusal />;
  const refresh = (): unknown => dispatch(agentApi.util.invalidateTags(['Agent']));

  const button = <IconButton icon="refresh" label={text.refresh} needsNetwork onPress={refresh} />;
  return (
    <Page title={title} onRefresh={refresh} right={side !== 'detail' && button}>
      {children}
    </Page>
  );
}
