import { useEffect, type ComponentType, type ReactElement } from 'react';
import { NotFoundScreen } from '@/app/core/NotFoundScreen';
import { Page } from '@/components/base/Page';
import { ErrorState, Skeleton } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import { baseText } from '@/components/base/words';
import type { ScreenName, ScreenProps, Screens } from './types';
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
export function ScreenByName<Name extends ScreenName>(
  props: ScreenProps<Name> & { route: { name: Name } },
): ReactElement {
  const screens = useScreens();
  if (typeof screens !== 'object') return <Waiting hasFailed={screens === 'failed'} />;
  const Screen: ComponentType<ScreenProps<Name>> | undefined = pick<Name>(
    screens,
    props.route.name,
  );
  return Screen ? <Screen {...props} /> : <NotFoundScreen />;
}

function pick<Name extends ScreenName>(screens: Screens, name: Name): Screens[Name] {
  return screens[name];
}
