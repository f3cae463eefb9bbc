import { createElement, useEffect, type ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState, Skeleton } from '@/components/base/States';
import { useOffering } from '@/hooks/useOffering';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { baseText } from '@/components/base/words';
import { NotOffered } from './NotFound';
import type { AllScreens, LaterScreenName, ScreenProps } from './types';
import { fetchScreens, useScreens } from './useScreens';
import { notFetchedText } from './words';

function Waiting({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const text = useText(baseText);
  const words = useText(notFetchedText);
  const isOnline = useOnline();
  useEffect(() => void fetchScreens(), [isOnline]);
  return (
    <Page title={hasFailed ? words.title : text.loading}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline"
          tone="neutral"
          title={words.heading}
          message={isOnline ? words.failed : words.offline}
          action={{ label: text.retry, variant: 'secondary', onPress: fetchScreens }}
        />
      ) : (
        <Skeleton />
      )}
    </Page>
  );
}

/** Draws the screen that its feature registers under the route's name. */
export function ScreenByName<Name extends LaterScreenName>(
  props: ScreenProps<Name> & { route: { name: Name } },
): ReactElement {
  const name: Name = props.route.name;
  const screens = useScreens();
  const { canOpen } = useOffering();
  if (!canOpen(name)) return <NotOffered />;
  if (typeof screens !== 'object') return <Waiting hasFailed={screens === 'failed'} />;
  const all: AllScreens = screens;
  return createElement<ScreenProps<Name>>(all[name], props);
}
