import { wordError } from '@csf/contract/errors';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/base/Button';
import { Inline, Stack } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { baseText } from '@/components/base/words';
import { useSession } from '@/hooks/useSession';
import { useLanguage, useText } from '@/hooks/useText';
import { agentApi } from '@/services/api/agent';
import { useMeQuery } from '@/services/api/members';
import { useAppDispatch } from '@/store/hooks';
import { Queues, type QueueItem } from './Queues';
import { agentText } from './words';

const TWO_PANES_FROM = 860;
const QUEUE_WIDTH = 340;
const SCREENS = { inquiries: 'AgentInquiry', reports: 'AgentReport' } as const;

interface DeskProps {
  selected?: QueueItem;
  /** The work on the selected item. */
  children?: ReactNode;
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

/** The console's frame. A wide window shows the queues beside the work; a phone, one at a time. */
export function Desk({ selected, children }: DeskProps): ReactElement {
  const text = useText(agentText);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isWide = useWindowDimensions().width >= TWO_PANES_FROM;
  const { user } = useSession();
  // The staff flag may have been given or taken since the app last heard of it.
  useMeQuery();
  if (!user?.isAgent) return <Refusal />;

  function open({ queue, id, view }: QueueItem): void {
    if (id === selected?.id) return;
    const move = selected ? StackActions.replace : StackActions.push;
    navigation.dispatch(move(SCREENS[queue], { id, view }));
  }
  const refresh = (): unknown => dispatch(agentApi.util.invalidateTags(['Agent']));

  return (
    <Page
      title={text.title}
      wide={isWide}
      onRefresh={refresh}
      right={<IconButton icon="refresh" label={text.refresh} needsNetwork onPress={refresh} />}
    >
      <Inline gap="lg" align="flex-start">
        {(isWide || !selected) && (
          <Stack grow={!isWide} style={isWide && { width: QUEUE_WIDTH }}>
            <Queues selected={selected} onOpen={open} />
          </Stack>
        )}
        {(isWide || selected) && (
          <Stack grow>
            {children ?? <EmptyState icon="headset" title={text.choose} message={text.logged} />}
          </Stack>
        )}
      </Inline>
    </Page>
  );
}
