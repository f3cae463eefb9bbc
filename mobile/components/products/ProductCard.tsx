import { formatPercent } from '@csf/contract/money/format';
import type { Product } from '@csf/contract/products/schemas';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { cardStyle } from '@/components/base/Card';
import { Inline } from '@/components/base/Layout';
import { RowContent } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Monogram } from '@/components/base/Monogram';
import { baseText } from '@/components/base/words';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';
import { offeredBy } from '@/utils/offered-by';
import { productsText } from './words';

interface ProductCardProps {
  product: Product;
  askedAmount: number;
  onOpen: () => void;
}

function rateNote(product: Product, text: typeof productsText.ko): string | undefined {
  if (product.kind === 'loan')
    return product.rateBasis ? text.rateBases[product.rateBasis] : undefined;
  const { rate, bestRate } = product;
  return bestRate !== null && bestRate !== rate ? text.best(formatPercent(bestRate, 2)) : undefined;
}

export function ProductCard({ product, askedAmount, onOpen }: ProductCardProps): ReactElement {
  const text = useText(productsText);
  const base = useText(baseText);
  const format = useFormat();
  const theme = useTheme();
  const institutionName = institutionNameIn(useLanguage(), offeredBy(product));
  const { rate, eligibility } = product;
  const interest = product.kind === 'loan' ? null : product.interest;
  const isCapped = interest !== null && interest.amount < askedAmount;
  return (
    <Touchable style={[cardStyle(theme), { gap: theme.space.sm }]} onPress={onOpen}>
      <RowContent
        leading={<Monogram institution={offeredBy(product)} size={40} />}
        title={institutionName}
        subtitle={product.name}
        value={rate === null ? text.noRate : formatPercent(rate, 2)}
        valueColor={rate === null ? 'subtle' : 'primary'}
        valueNote={rateNote(product, text)}
      />
      <Inline wrap justify="space-between" gap="xs">
        <Text variant="small" weight="600" color="muted">
          {product.kind === 'loan' && text.loanKinds[product.loanKind]}
          {interest && text.afterTax(format.won(interest.afterTax))}
        </Text>
        <Text variant="caption" color="subtle">
          {text.asOf(format.month(product.asOf))}
          {product.demo && ` · ${base.demoData}`}
        </Text>
      </Inline>
      {(eligibility !== 'open' || isCapped) && (
        <Inline wrap gap="xs">
          {eligibility !== 'open' && (
            <Badge label={text.eligibilities[eligibility]} tone="warning" />
          )}
          {isCapped && <Badge label={text.capped(format.wonSummary(interest.amount))} />}
        </Inline>
      )}
    </Touchable>
  );
}
