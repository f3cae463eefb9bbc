import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '@/components/base/Icon';
import { Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useText } from '@/hooks/useText';
import { tick } from '@/services/device/haptics';
import { TABS } from './tab-looks';
import { tabText } from './tab-words';

const Bar = styled.View`
  align-items: center;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.faintLine};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, tones, columnWidth } = useTheme();
  const labels = useText(tabText);
  return (
    <Bar role="navigation" style={{ paddingBottom: insets.bottom }}>
      <Inline role="tablist" gap="none" style={{ width: '100%', maxWidth: columnWidth }}>
        {TABS.map(({ name, icon }, index) => {
          const isCurrent = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              style={{ flex: 1, height: 60, gap: 2, alignItems: 'center' }}
              onPress={() => {
                tick();
                navigation.navigate(name);
              }}
            >
              <Icon name={icon} size={24} color={isCurrent ? tones.primary.fill : colors.subtle} />
              <Text
                color={isCurrent ? 'primary' : 'muted'}
                weight={isCurrent ? '700' : '500'}
                maxFontSizeMultiplier={1.4}
                style={{ fontSize: 11, lineHeight: 16 }}
              >
                {labels[name]}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Bar>
  );
}
