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
import { WelcomeScreen } from '@/app/core/WelcomeScreen';
import { useConfigQuery } from '@/services/api/config';
import { useAppSelector } from '@/store/hooks';
import { selectStage, type Stage } from '@/store/session';
import type { Audience } from './place';
import { places, tabPaths, type FeatureParams, type StackParams } from './routes';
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
  config: {
    screens: {
      Tabs: { path: '', screens: tabPaths },
      ...Object.fromEntries(Object.entries(places).map(([name, { path }]) => [name, path])),
    },
  },
};

function isPlace(name: string): name is keyof FeatureParams {
  return name in places;
}

/** The first of them is where that stage starts. */
function screensOf(stage: Stage): (keyof FeatureParams)[] {
  return Object.keys(places)
    .filter(isPlace)
    .filter((name) => AUDIENCES[stage].includes(places[name].audience ?? 'member'));
}

interface AppNavigatorProps extends Pick<NavigationContainerProps, 'initialState' | 'onReady'> {
  ref?: Ref<NavigationContainerRef<StackParams>>;
}

export function AppNavigator(props: AppNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const stage = useAppSelector(selectStage);
  // A guest has no Home to say whether the data is a demo's, whichever screen they open first.
  useConfigQuery(undefined, { skip: stage !== 'guest' });
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.backdrop },
  };

  return (
    <NavigationContainer linking={linking} theme={theme} {...props}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A new stage starts afresh, even from a screen that the last one had too. */}
        <Stack.Group navigationKey={stage}>
          {stage === 'member' && <Stack.Screen name="Tabs" component={Tabs} />}
          {screensOf(stage).map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={name === 'Welcome' ? WelcomeScreen : ScreenByName}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
