import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '@/app/home/HomeScreen';
import type { TabParams } from './routes';
import { withBoundary } from './ScreenBoundary';
import { ScreenByName } from './ScreenByName';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const LATER_TABS = ['Credit', 'Assets', 'More'] as const;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={withBoundary}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {LATER_TABS.map((name) => (
        <Tab.Screen key={name} name={name} component={ScreenByName} />
      ))}
    </Tab.Navigator>
  );
}
