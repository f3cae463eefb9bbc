import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { StackProps } from './Frame';
import type { StackParams, TabParams } from './routes';

export type Params = StackParams & TabParams;
export type ScreenName = Exclude<keyof Params, 'Tabs'>;
/** Welcome and Home are the navigator's own. Features register the rest. */
export type LaterScreenName = Exclude<ScreenName, 'Welcome' | 'Home'>;

export interface ScreenProps<Name extends ScreenName> {
  navigation: NativeStackNavigationProp<StackParams>;
  route: RouteProp<Params, Name>;
}

/** Complete, so a name that leads to no screen fails the type check. */
export type AllScreens = { [Name in LaterScreenName]: ComponentType<ScreenProps<Name>> };
/** The frame's parts that the first screen can do without. */
export type FrameParts = Record<'Rail' | 'FileDrop', ComponentType<StackProps>>;
export type Screens = Partial<AllScreens>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends StackParams {}
  }
}
