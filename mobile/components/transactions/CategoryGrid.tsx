import { CATEGORIES, type Category } from '@csf/contract/cards/categories';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Icon } from '@/components/base/Icon';
import { Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { CATEGORY_LOOKS, useCategoryName } from '@/components/cards/categories';
import { useIsCramped } from '@/hooks/useIsCramped';

interface CategoryGridProps {
  label: string;
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryGrid({ label, value, onChange }: CategoryGridProps): ReactElement {
  const nameOf = useCategoryName();
  const { tones, radius, space } = useTheme();
  const width = useIsCramped() ? '100%' : '31.5%';
  return (
    <Inline wrap role="radiogroup" aria-label={label} align="stretch" style={{ gap: 6 }}>
      {CATEGORIES.map((category) => {
        const isChosen = category === value;
        const { icon, tone } = CATEGORY_LOOKS[category];
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(category)}
            style={{
              width,
              alignItems: 'center',
              justifyContent: 'center',
              padding: space.xs,
              minHeight: 60,
              borderRadius: radius.md,
              borderWidth: 2,
              borderColor: isChosen ? tones.primary.fill : 'transparent',
              backgroundColor: tones[isChosen ? 'primary' : 'neutral'].tint,
            }}
          >
            <Icon name={isChosen ? 'checkmark-circle' : icon} tone={isChosen ? 'primary' : tone} />
            <Text variant="caption" align="center" weight={isChosen ? '700' : '500'}>
              {nameOf(category)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}
