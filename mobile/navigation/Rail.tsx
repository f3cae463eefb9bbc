import { CommonActions, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, type PressableProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Card } from '@/components/base/Card';
import { Icon, type IconName } from '@/components/base/Icon';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { moreText } from '@/components/more/words';
import { searchText } from '@/components/transactions/words';
import { Logo } from '@/components/welcome/Logo';
import { welcomeText } from '@/components/welcome/words';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import type { StackProps } from './Frame';
import { MENU_ICONS, type MenuEntry } from './menu';
import { screenOf } from './panes';
import { TABS } from './tab-looks';
import { tabText } from './tab-words';

/** Each works with no provider. */
const SHORTCUTS: MenuEntry[] = ['Plan', 'Upcoming', 'Spending', 'Loans', 'Import'];

interface EntryProps extends Omit<PressableProps, 'style'> {
  icon: IconName;
  label: string;
  isCurrent: boolean;
}

function Entry({ icon, label, isCurrent, ...pressable }: EntryProps): ReactElement {
  const { colors, tones, radius, space } = useTheme();
  const isTab = pressable.role === 'tab';
  const backgroundColor = isCurrent ? tones.primary.tint : undefined;
  return (
    <Touchable
      style={{ paddingHorizontal: space.md, borderRadius: radius.md, backgroundColor }}
      {...(isTab ? { 'aria-selected': isCurrent } : { 'aria-current': isCurrent })}
      {...pressable}
    >
      <Inline gap="md">
        <Icon name={icon} color={isCurrent ? tones.primary.fill : colors.subtle} />
        <Text
          variant={isTab ? 'label' : 'small'}
          weight={isCurrent ? '700' : '500'}
          color={isCurrent ? 'primary' : 'muted'}
        >
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

/** The tabs of a wide window, with room for what a phone keeps under More. */
export function Rail({ state, navigation }: StackProps): ReactElement {
  const { space } = useTheme();
  const [tabs, { entries }] = [useText(tabText), useText(moreText)];
  const { user } = useSession();
  const entryOf = (name: MenuEntry): { name: string; icon: IconName; label: string } => ({
    name,
    icon: MENU_ICONS[name].icon,
    label: entries[name].title,
  });
  const shortcuts = [
    { name: 'Search', icon: 'search' as const, label: useText(searchText).title },
    ...SHORTCUTS.map(entryOf),
    ...(user?.isAgent ? [entryOf('AgentConsole')] : []),
    entryOf('Settings'),
  ];
  const listed = [...TABS, ...shortcuts].map(({ name }) => name);
  const current = state.routes.map(screenOf).findLast((name) => listed.includes(name));

  return (
    <Card
      role="navigation"
      grow
      gap="none"
      style={{ margin: space.md, marginRight: 0, padding: 0 }}
    >
      <Inline gap="md" style={{ padding: space.md, paddingLeft: space.lg }}>
        <Logo size={32} />
        <Text variant="small" weight="700">
          {useText(welcomeText).title}
        </Text>
      </Inline>
      <ScrollView contentContainerStyle={{ padding: space.sm, gap: space.sm }}>
        <Stack role="tablist" aria-orientation="vertical" gap="xs">
          {TABS.map(({ name, icon }) => (
            <Entry
              key={name}
              role="tab"
              icon={icon}
              label={tabs[name]}
              isCurrent={name === current}
              onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
            />
          ))}
        </Stack>
        <Divider />
        <Stack gap="none">
          {shortcuts.map(({ name, ...look }) => (
            <Entry
              key={name}
              {...look}
              isCurrent={name === current}
              onPress={() => navigation.dispatch(CommonActions.navigate(name, {}, { pop: true }))}
            />
          ))}
        </Stack>
      </ScrollView>
    </Card>
  );
}
