import type { MonthOfCards } from '@csf/contract/cards/schemas';
import { formatPercent } from '@csf/contract/money/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { CATEGORY_LOOKS, categoryText } from './categories';
import { Total } from './Total';
import { cardsText } from './words';

const TOP_CATEGORIES = 3;

export function MonthTotalCard({ month, spent, categories }: MonthOfCards): ReactElement {
  const text = useText(cardsText);
  const names = useText(categoryText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? categories : categories.slice(0, TOP_CATEGORIES);
  return (
    <Card gap="sm">
      <Total label={text.spentIn(format.monthName(month))} won={spent} />
      {shown.map(({ category, amount }) => (
        <Row
          key={category}
          {...CATEGORY_LOOKS[category]}
          title={names[category]}
          subtitle={formatPercent((100 * amount) / spent, 0)}
          value={format.won(amount)}
        />
      ))}
      {categories.length > TOP_CATEGORIES && (
        <Button
          variant="text"
          compact
          label={showsAll ? text.topCategories : text.allCategories}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {canOpen('Recommend') && (
        <Button
          variant="secondary"
          compact
          icon="sparkles"
          label={text.recommend}
          onPress={() => navigate('Recommend')}
        />
      )}
    </Card>
  );
}
