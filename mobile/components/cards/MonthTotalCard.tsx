import type { MonthOfCards } from '@csf/contract/cards/schemas';
import { formatPercent } from '@csf/contract/money/format';
import { totalOf } from '@csf/contract/sums';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { CATEGORY_LOOKS, useCategoryName } from './categories';
import { Total } from './Total';
import { cardsText } from './words';

const TOP_CATEGORIES = 3;

interface MonthTotalCardProps extends Pick<MonthOfCards, 'month' | 'spent' | 'categories'> {
  /** Its age and gaps. */
  children: ReactNode;
}

export function MonthTotalCard({
  month,
  spent,
  categories,
  children,
}: MonthTotalCardProps): ReactElement {
  const text = useText(cardsText);
  const nameOf = useCategoryName();
  const format = useFormat();
  const { space } = useTheme();
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const [showsAll, setShowsAll] = useState(false);
  // Of their own sum, since a refund for an older purchase can take the month's total below it.
  const shareOf = (amount: number): string =>
    formatPercent((100 * amount) / totalOf(categories), 0);
  const leading = categories
    .slice(0, TOP_CATEGORIES)
    .map(({ category, amount }) => `${nameOf(category)} ${shareOf(amount)}`);
  return (
    <Card gap="sm">
      <Total label={text.spentIn(format.monthName(month))} won={spent}>
        {children}
      </Total>
      {showsAll
        ? categories.map(({ category, amount }) => (
            <Row
              key={category}
              {...CATEGORY_LOOKS[category]}
              title={nameOf(category)}
              subtitle={shareOf(amount)}
              value={format.won(amount)}
            />
          ))
        : leading.length > 0 && <Text variant="small">{leading.join(', ')}</Text>}
      <Inline
        wrap
        justify="space-between"
        style={{ margin: -space.xs, marginBottom: -space.md, rowGap: 0 }}
      >
        {categories.length > 0 && (
          <Button
            variant="text"
            compact
            label={showsAll ? text.topCategories : text.allCategories}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
        {canOpen('Recommend') && (
          <Button
            variant="text"
            compact
            icon="sparkles"
            label={text.recommend}
            onPress={() => navigate('Recommend')}
          />
        )}
      </Inline>
    </Card>
  );
}
