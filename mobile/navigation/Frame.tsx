import {
  CommonActions,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Backdrop } from '@/components/base/Backdrop';
import { useIsWide } from '@/hooks/useIsWide';
import { listIndexOf, PaneContext, WHOLE_WINDOW, type Pane } from './panes';
import { useScreens } from './useScreens';

export interface StackProps {
  state: StackNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
}

interface FrameProps extends StackProps {
  descriptors: Partial<Record<string, { render: () => ReactElement }>>;
  /** The platform's own stack. */
  children: ReactNode;
}

const DETAIL: Pane = { side: 'detail' };

/** The stack's screens. None is drawn afresh when the window changes, so nothing typed is lost. */
function Scenes({ state, navigation, descriptors }: Omit<FrameProps, 'children'>): ReactElement {
  const { listWidth, panesWidth } = useTheme();
  const { routes, index: top } = state;
  const listIndex = useIsWide() ? listIndexOf(routes) : -1;
  const list: Pane = {
    side: 'list',
    opened: routes[listIndex + 1],
    show(detail) {
      const kept = routes.slice(0, listIndex + 1);
      const next = detail ? [...kept, { ...detail, key: nanoid() }] : kept;
      navigation.dispatch(CommonActions.reset({ ...state, routes: next, index: next.length - 1 }));
    },
  };
  const isSplit = listIndex >= 0 && listIndex < top;

  function placeOf(index: number): [Pane, ViewStyle] {
    if (index === listIndex) return [list, isSplit ? { width: listWidth } : { flex: 1 }];
    if (index === top) return [isSplit ? DETAIL : WHOLE_WINDOW, { flex: 1 }];
    return [WHOLE_WINDOW, { display: 'none' }];
  }

  return (
    <View style={{ flex: 1, flexDirection: 'row', maxWidth: isSplit ? panesWidth : undefined }}>
      {routes.map(({ key }, index) => {
        const [pane, style] = placeOf(index);
        return (
          <View key={key} style={style}>
            <PaneContext value={pane}>{descriptors[key]?.render()}</PaneContext>
          </View>
        );
      })}
    </View>
  );
}

/** The stack's `layout`. The rail is here, not among the tabs, so that every screen has it. */
export function Frame({ children, ...stack }: FrameProps): ReactNode {
  const { railWidth } = useTheme();
  const isWide = useIsWide();
  const screens = useScreens();
  if (Platform.OS !== 'web' && !isWide) return children;
  const isMember = stack.state.routeNames.includes('Tabs');
  const late = isMember && typeof screens === 'object' ? screens : undefined;
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {isWide && <Backdrop />}
      {isWide && isMember && screens !== 'failed' && (
        <View style={{ width: railWidth }}>{late && <late.Rail {...stack} />}</View>
      )}
      <View style={{ flex: 1, flexDirection: 'row', justifyContent: 'center' }}>
        <Scenes {...stack} />
      </View>
      {late && <late.FileDrop {...stack} />}
    </View>
  );
}
