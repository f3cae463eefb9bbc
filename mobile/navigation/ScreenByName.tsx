import { createElement, useEffect, type ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { ErrorState, Skeleton } from '@/components/base/States';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { baseText } from '@/components/base/words';
import { NotOffered } from './NotFound';
import type { AllScreens, LaterScreenName, ScreenProps } from './types';
import { fetchScreens, useScreens } from './useScreens';

function Waiting({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const text = useText(baseText);
  useEffect(() => void fetchScreens(), []);
  return (
    <Page title={text.loading}>
      {hasFailed ? <ErrorState error={null} onRetry={fetchScreens} /> : <Skeleton />}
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
