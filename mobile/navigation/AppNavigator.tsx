import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerProps,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, Ref } from 'react';
import { useTheme } from 'styled-components/native';
import { WelcomeScreen } from '@/app/welcome/WelcomeScreen';
import { useIsWide } from '@/hooks/useIsWide';
import { useConfigQuery } from '@/services/api/config';
import { useAppSelector } from '@/store/hooks';
import { selectStage, type Stage } from '@/store/session';
import { Frame } from './Frame';
import { stateOfAddress } from './panes';
import type { Audience } from './place';
import { places, tabPaths, type FeatureParams, type StackParams } from './routes';
import { withBoundary } from './ScreenBoundary';
import { ScreenByName } from './ScreenByName';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const AUDIENCES: Record<Stage, Audience[]> = {
  guest: ['anyone', 'guest'],
  unverified: ['anyone', 'account', 'unverified'],
  unconsented: ['anyone', 'account', 'verified'],
  member: ['anyone', 'account', 'verified', 'member'],
};

const linking: LinkingOptions<StackParams> = {
  prefixes: ['creditscorefinance://'],
  // A certificate app hands back by this address, and the screen that waits for it must stay.
  filter: (url) => !url.includes('://approval/return'),
  getStateFromPath: stateOfAddress,
  config: {
    screens: {
      Tabs: { path: '', screens: tabPaths },
      ...Object.fromEntries(Object.entries(places).map(([name, { path }]) => [name, path])),
    },
  },
};

type LaterPlace = Exclude<keyof FeatureParams, 'Welcome' | 'Setup'>;

function isLaterPlace(name: string): name is LaterPlace {
  return name in places && name !== 'Welcome' && name !== 'Setup';
}

/** Where a stage has neither Welcome nor Home, it starts at the first of them. */
function screensOf(stage: Stage): LaterPlace[] {
  return Object.keys(places)
    .filter(isLaterPlace)
    .filter((name) => AUDIENCES[stage].includes(places[name].audience ?? 'member'));
}

interface AppNavigatorProps extends Pick<NavigationContainerProps, 'initialState' | 'onReady'> {
  ref?: Ref<NavigationContainerRef<StackParams>>;
}

export function AppNavigator(props: AppNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isWide = useIsWide();
  const stage = useAppSelector(selectStage);
  // A guest has no Home to say whether the data is a demo's, whichever screen they open first.
  useConfigQuery(undefined, { skip: stage !== 'guest' });
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: isWide ? 'transparent' : colors.backdrop },
  };

  return (
    <NavigationContainer linking={linking} theme={theme} {...props}>
      <Stack.Navigator
        layout={(stack) => <Frame {...stack} />}
        screenLayout={withBoundary}
        screenOptions={{ headerShown: false }}
      >
        {/* A new stage starts afresh, even from a screen that the last one had too. */}
        <Stack.Group navigationKey={stage}>
          {stage === 'guest' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
          {stage === 'member' && <Stack.Screen name="Tabs" component={Tabs} />}
          {screensOf(stage).map((name) => (
            <Stack.Screen key={name} name={name} component={ScreenByName} />
          ))}
        </Stack.Group>
        {/* Its link must outlive a session left by a demo that ran at the same address. */}
        <Stack.Screen name="Setup" component={ScreenByName} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
