import { searchRange } from '@csf/contract/transactions/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { SubmitOnEnter } from '@/components/form/SubmitOnEnter';
import { AmountField, DayField } from '@/components/form/TextField';
import type { Range } from '@/hooks/transactions/useSearch';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { asTyped } from '@/utils/as-typed';
import { searchText } from './words';

interface RangeSheetProps {
  range: Range;
  onChange: (range: Range) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onChange, onClose }: RangeSheetProps): ReactElement {
  const text = useText(searchText);

  const { control, submit } = useSchemaForm(searchRange, {
    from: range.from ?? '',
    to: range.to ?? '',
    minAmount: asTyped(range.minAmount),
    maxAmount: asTyped(range.maxAmount),
  });
  const apply = submit(async (chosen) => {
    onChange(chosen);
    onClose();
  });
  return (
    <Sheet
      visible
      title={text.filterTitle}
      onClose={onClose}
      footer={<Button label={text.apply} onPress={apply} />}
    >
      <SubmitOnEnter value={apply}>
        <DayField control={control} name="from" label={text.from} />
        <DayField control={control} name="to" label={text.to} />
        <AmountField control={control} name="minAmount" label={text.minAmount} />
        <AmountField control={control} name="maxAmount" label={text.maxAmount} />
      </SubmitOnEnter>
    </Sheet>
  );
}
