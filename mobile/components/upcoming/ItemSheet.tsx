import type { PayingAccount } from '@csf/contract/upcoming/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { PickerField } from '@/components/form/PickerField';
import { AmountField, TextField } from '@/components/form/TextField';
import { formText } from '@/components/form/words';
import { type Correctable, useCorrectionForm } from '@/hooks/upcoming/useCorrectionForm';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { upcomingText } from './words';

interface ItemSheetProps {
  item: Correctable;
  accounts: PayingAccount[];
  onClose: () => void;
}

export function ItemSheet({ item, accounts, onClose }: ItemSheetProps): ReactElement {
  const text = useText(upcomingText);
  const formWords = useText(formText);
  const format = useFormat();
  const names = useNames();
  const { control, isSaving, save, dismiss } = useCorrectionForm(item, onClose);
  const { kind, date, amount, basis } = item;
  const isRegular = kind === 'recurring';
  const account = accounts.find(({ id }) => id === item.accountId);
  const options = accounts.map((each) => ({ value: each.id, label: names.ofAccount(each) }));
  const footer = (
    <>
      <Button label={formWords.save} needsNetwork loading={isSaving} onPress={save} />
      {isRegular && (
        <Button
          variant="text"
          label={text.dismiss}
          needsNetwork
          disabled={isSaving}
          onPress={dismiss}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={names.ofItem(item) || text.kinds[kind]} onClose={onClose} footer={footer}>
      {date && !isRegular && <Fact label={text.dueDate} value={format.day(date)} />}
      {Boolean(amount) && !isRegular && (
        <Fact label={text.amount} value={format.won(amount ?? 0)} />
      )}
      {isRegular && account && <Fact label={text.account} value={names.ofAccount(account)} />}
      {basis && (
        <Text variant="small" color="muted">
          {text.basis[basis]}
        </Text>
      )}
      {isRegular && (
        <AmountField control={control} name="amount" label={text.amount} onSubmitEditing={save} />
      )}
      {item.dayOfMonth !== null && (
        <TextField
          control={control}
          name="dayOfMonth"
          label={text.dayOfMonth}
          inputMode="numeric"
          onSubmitEditing={save}
        />
      )}
      {!isRegular && options.length > 0 && (
        <PickerField
          control={control}
          name="accountId"
          label={text.payingAccount}
          options={options}
        />
      )}
      {!isRegular && options.length === 0 && <Text variant="small">{text.noAccounts}</Text>}
    </Sheet>
  );
}
