import type { OverdueLoan } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useLanguage, useText } from '@/hooks/useText';
import { homeText } from './words';

export function OverdueAlert({ loan }: { loan: OverdueLoan }): ReactElement {
  const text = useText(homeText);
  const navigation = useNavigation();
  const lender = (useLanguage() === 'en' && loan.institutionNameEn) || loan.institutionName;
  // A product's name may hold the lender's already.
  const name = `${lender} ${loan.name.replace(loan.institutionName, '').trim()}`.trim();
  return (
    <Banner
      tone="danger"
      title={text.overdue(name, loan.daysPastDue, loan.overdueIsEstimate)}
      message={text.overdueNote}
      action={{ label: text.openLoans, onPress: () => navigation.navigate('Loans') }}
    />
  );
}
