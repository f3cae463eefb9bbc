import type { Loan } from '@csf/contract/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useText } from '@/hooks/useText';
import { homeText } from './words';

export function OverdueAlert({ loan }: { loan: Loan }): ReactElement {
  const text = useText(homeText);
  const navigation = useNavigation();
  const name = loan.name.includes(loan.institutionName)
    ? loan.name
    : `${loan.institutionName} ${loan.name}`;
  return (
    <Banner
      tone="danger"
      title={text.overdue(name, loan.daysPastDue, loan.overdueIsEstimate)}
      message={text.overdueNote}
      action={{ label: text.openLoans, onPress: () => navigation.navigate('Loans') }}
    />
  );
}
