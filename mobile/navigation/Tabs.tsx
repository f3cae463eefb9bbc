import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { HomeScreen } from '@/app/home/HomeScreen';
import { useIsWide } from '@/hooks/useIsWide';
import { PaneContext, usePane, WHOLE_WINDOW } from './panes';
import type { TabParams } from './routes';
import { withBoundary } from './ScreenBoundary';
import { ScreenByName } from './ScreenByName';
import { TabBar } from './TabBar';
import { useScreens } from './useScreens';

const Tab = createBottomTabNavigator<TabParams>();
const LATER_TABS = ['Credit', 'Assets', 'More'] as const;

/** In a browser, a tab that is only covered would still take the keyboard's focus. */
function InFront({ children }: { children: ReactElement }): ReactElement {
  const { key } = useRoute();
  const isInFront = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const isHidden = Platform.OS === 'web' && !isInFront;
  const pane = usePane();
  return (
    <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
      <PaneContext value={isInFront ? pane : WHOLE_WINDOW}>{children}</PaneContext>
    </View>
  );
}

export function Tabs(): ReactElement {
  const isWide = useIsWide();
  // The rail comes with the later screens, so the tabs stand in while those cannot be fetched.
  const hasRail = useScreens() !== 'failed' && isWide;
  const { key } = useRoute();
  const isBottom = useNavigationState(({ routes }) => routes[0]?.key === key);
  return (
    <Tab.Navigator
      // Back from a tab that another screen opened leads to that screen, and not by way of Home.
      backBehavior={isBottom ? 'firstRoute' : 'history'}
      screenLayout={(scene) => <InFront>{withBoundary(scene)}</InFront>}
      tabBar={(props) => !hasRail && <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {LATER_TABS.map((name) => (
        <Tab.Screen key={name} name={name} component={ScreenByName} />
      ))}
    </Tab.Navigator>
  );
}
