import type { ProductFilter } from '@csf/contract/products/filter';
import type { ProductKind } from '@csf/contract/products/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { productsText } from './words';

interface FilterSummaryProps {
  kind: ProductKind;
  filter: ProductFilter;
  onEdit: () => void;
}

export function FilterSummary({ kind, filter, onEdit }: FilterSummaryProps): ReactElement {
  const text = useText(productsText);
  const amount = useFormat().wonSummary(filter.amount);
  const labels: string[] = [];
  if (kind !== 'loan') {
    labels.push(kind === 'savings' ? text.monthly(amount) : amount, text.months(filter.termMonths));
  }
  if (kind === 'loan' || filter.institutionKind !== 'any') {
    labels.push(text.institutionKinds[filter.institutionKind]);
  }
  if (filter.rate !== 'any') {
    labels.push(kind === 'loan' ? text.atMost(filter.rate) : text.atLeast(filter.rate));
  }
  return (
    <Inline>
      <Inline wrap grow gap="xs">
        {labels.map((label) => (
          <Badge key={label} label={label} />
        ))}
      </Inline>
      <Button variant="text" compact icon="options" label={text.filter} onPress={onEdit} />
    </Inline>
  );
}
