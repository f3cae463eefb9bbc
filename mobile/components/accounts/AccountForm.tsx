import { ASSET_KINDS } from '@csf/contract/accounts/input';
import type { Account } from '@csf/contract/accounts/schemas';
import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { EntryPage } from '@/components/form/EntryPage';
import { PickerField } from '@/components/form/PickerField';
import { AmountField, TextField } from '@/components/form/TextField';
import { useAccountForm } from '@/hooks/accounts/useAccountForm';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionOptions } from '@/utils/institution';
import { accountFormText } from './form-words';
import { accountText } from './words';

const HOLDERS = INSTITUTIONS.filter(
  ({ kind, sector }) => kind !== 'card' && sector !== 'not_retail',
);

export function AccountForm({ account }: { account: Account | undefined }): ReactElement {
  const text = useText(accountFormText);
  const { kinds } = useText(accountText);
  const language = useLanguage();
  const navigation = useNavigation();
  const entry = useAccountForm(account);
  const { control } = entry.form;
  const toAssets = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assets' }));
  return (
    <EntryPage
      title={account ? text.edit : text.add}
      entry={entry}
      removal={account && text.removals[account.sources.length > 1 ? 'withdraw' : 'delete']}
      onDone={entry.isDeleted ? toAssets : undefined}
    >
      <Card gap="lg">
        <TextField control={control} name="name" label={text.name} placeholder={text.nameExample} />
        <PickerField
          control={control}
          name="kind"
          label={text.kind}
          options={ASSET_KINDS.map((value) => ({ value, label: kinds[value] }))}
        />
        <AmountField control={control} name="balance" label={text.balance} hint={text.amountHint} />
        <PickerField
          control={control}
          name="institutionId"
          label={text.institution}
          options={[{ value: '', label: text.none }, ...institutionOptions(language, HOLDERS)]}
        />
      </Card>
      <Banner tone="neutral" message={text.note} />
    </EntryPage>
  );
}
