import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import { loanKind, repaymentMethod, type Loan } from '@csf/contract/loans/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { compareText } from '@/components/compare/words';
import { EntryPage } from '@/components/form/EntryPage';
import { PickerField } from '@/components/form/PickerField';
import { AmountField, DayField, TextField } from '@/components/form/TextField';
import { useLoanForm, type LoanSchemaForm } from '@/hooks/loans/useLoanForm';
import { useLanguage, useText } from '@/hooks/useText';
import { useHoldingsQuery } from '@/services/api/accounts';
import { institutionOptions } from '@/utils/institution';
import { loanFormText } from './form-words';

type Fields = Pick<LoanSchemaForm, 'control'>;

const LENDERS = INSTITUTIONS.filter(({ sector }) => sector !== 'not_retail');

function NamingCard({ control }: Fields): ReactElement {
  const text = useText(loanFormText);
  const lenders = institutionOptions(useLanguage(), LENDERS);
  return (
    <Card gap="lg">
      <TextField control={control} name="name" label={text.name} placeholder={text.nameExample} />
      <PickerField
        control={control}
        name="kind"
        label={text.kind}
        options={loanKind.options.map((value) => ({ value, label: text.kinds[value] }))}
      />
      <PickerField
        control={control}
        name="institutionId"
        label={text.lender}
        options={[{ value: '', label: text.otherLender }, ...lenders]}
      />
    </Card>
  );
}

function TermsCard({ control }: Fields): ReactElement {
  const text = useText(loanFormText);
  const isOverdraft = useWatch({ control, name: 'kind' }) === 'overdraft';
  return (
    <Card gap="lg">
      <AmountField
        control={control}
        name="principal"
        label={isOverdraft ? text.limit : text.principal}
        hint={text.amountHint}
      />
      <AmountField
        control={control}
        name="outstanding"
        label={isOverdraft ? text.drawn : text.outstanding}
      />
      <TextField
        control={control}
        name="rate"
        label={text.rate}
        hint={text.rateHint}
        inputMode="decimal"
      />
      <DayField control={control} name="startDate" label={text.startDate} />
    </Card>
  );
}

function RepaymentCard({ control }: Fields): ReactElement {
  const text = useText(loanFormText);
  const compare = useText(compareText);
  const unknown = { value: '', label: text.unknown };
  const methods = repaymentMethod.options.map((value) => ({
    value,
    label: compare.repayments[value],
  }));
  const accounts = (useHoldingsQuery().currentData?.accounts ?? [])
    .filter(({ kind, product }) => kind === 'deposit' || product === 'overdraft')
    .map(({ id, name, maskedNumber }) => ({ value: id, label: `${name} ${maskedNumber}` }));
  return (
    <Card title={text.repayment} gap="lg">
      <Text variant="small" color="muted">
        {text.nextDueNote}
      </Text>
      <DayField control={control} name="nextDueDate" label={text.nextDue} />
      <AmountField control={control} name="monthlyPayment" label={text.monthlyPayment} />
      <PickerField
        control={control}
        name="method"
        label={text.method}
        options={[unknown, ...methods]}
      />
      <DayField control={control} name="maturityDate" label={text.maturity} />
      {accounts.length > 0 && (
        <PickerField
          control={control}
          name="accountId"
          label={text.account}
          options={[unknown, ...accounts]}
        />
      )}
    </Card>
  );
}

function removalOf({ source, freshness }: Loan): 'delete' | 'close' | 'withdraw' {
  if (source !== 'typed' && source !== 'file') return 'withdraw';
  return freshness.sources.every((kind) => kind === 'typed') ? 'delete' : 'close';
}

export function LoanForm({ loan }: { loan: Loan | undefined }): ReactElement {
  const text = useText(loanFormText);
  const entry = useLoanForm(loan);
  const { control } = entry.form;
  return (
    <EntryPage
      title={loan ? text.edit : text.add}
      entry={entry}
      removal={loan && text.removals[removalOf(loan)]}
    >
      <NamingCard control={control} />
      <TermsCard control={control} />
      <RepaymentCard control={control} />
    </EntryPage>
  );
}
