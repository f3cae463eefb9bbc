import { formatNumber } from '@csf/contract/money/format';
import { productFilter, type ProductFilter } from '@csf/contract/products/filter';
import { SAVING_TERMS } from '@csf/contract/products/rules';
import type { ProductKind } from '@csf/contract/products/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { PickerField } from '@/components/form/PickerField';
import { AmountField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { productsText } from './words';

const SAVING_RATES = [2, 2.5, 3, 3.5, 4, 5];
const LOAN_RATES = [5, 6, 8, 10, 15];
const DEPOSIT_TAKERS = ['any', 'bank', 'savings_bank'] as const;
const LENDERS = [...DEPOSIT_TAKERS, 'card', 'lender'] as const;

interface FilterSheetProps {
  kind: ProductKind;
  filter: ProductFilter;
  onApply: (filter: ProductFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ kind, filter, onApply, onClose }: FilterSheetProps): ReactElement {
  const text = useText(productsText);
  const form = useSchemaForm(productFilter, { ...filter, amount: formatNumber(filter.amount) });
  const apply = form.submit(async (chosen) => {
    onApply(chosen);
    onClose();
  });
  const institutionKinds = kind === 'loan' ? LENDERS : DEPOSIT_TAKERS;
  const rates =
    kind === 'loan'
      ? LOAN_RATES.map((value) => ({ value, label: text.atMost(value) }))
      : SAVING_RATES.map((value) => ({ value, label: text.atLeast(value) }));
  return (
    <Sheet
      visible
      title={text.filter}
      onClose={onClose}
      footer={<Button label={text.applyFilter} onPress={apply} />}
    >
      {kind !== 'loan' && (
        <>
          <AmountField
            control={form.control}
            name="amount"
            label={text.amounts[kind]}
            onSubmitEditing={apply}
          />
          <PickerField
            control={form.control}
            name="termMonths"
            label={text.term}
            options={SAVING_TERMS.map((value) => ({ value, label: text.months(value) }))}
          />
        </>
      )}
      <PickerField
        control={form.control}
        name="institutionKind"
        label={text.institutionKind}
        options={institutionKinds.map((value) => ({ value, label: text.institutionKinds[value] }))}
      />
      <PickerField
        control={form.control}
        name="rate"
        label={text.rate}
        options={[{ value: 'any', label: text.anyRate }, ...rates]}
      />
      <ToggleField
        control={form.control}
        name="joinableOnly"
        label={text.joinableOnly}
        description={text.joinableHelp}
      />
    </Sheet>
  );
}
