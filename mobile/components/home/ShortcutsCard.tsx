import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { RoundIcon } from '@/components/base/Icon';
import { Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { MENU_ICONS } from '@/navigation/menu';
import { homeText } from './words';

const SHORTCUTS = [
  'Upcoming',
  'Loans',
  'Spending',
  'Compare',
  'RateCut',
  'Recommend',
  'Valuation',
] as const;

export function ShortcutsCard(): ReactElement {
  const text = useText(homeText);
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  const width = useIsCramped() ? '50%' : '25%';
  return (
    <Card title={text.shortcuts} gap="xs">
      <Inline wrap gap="none" align="flex-start">
        {SHORTCUTS.filter(canOpen).map((name) => (
          <Touchable
            key={name}
            style={{ width, alignItems: 'center', gap: 6, paddingVertical: 10 }}
            onPress={() => navigation.navigate(name)}
          >
            <RoundIcon name={MENU_ICONS[name].icon} tone={MENU_ICONS[name].tone} size={48} />
            <Text variant="small" weight="500" align="center">
              {text.shortcut[name]}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Card>
  );
}
