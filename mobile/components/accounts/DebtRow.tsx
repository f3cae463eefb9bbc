import type { Loan } from '@csf/contract/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useLoanDetails } from '@/hooks/useLoanDetails';

/** A debt that has no account: one that only a bureau, a file or the member tells of. */
export function DebtRow({ loan }: { loan: Loan }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const detailsOf = useLoanDetails();
  const lender = loan.institutionId ? '' : loan.institutionName;
  return (
    <Row
      icon="cash"
      tone="warning"
      title={loan.name}
      subtitle={detailsOf({ ...loan, institutionName: lender })}
      value={format.won(loan.outstanding)}
      valueNote={loan.rate === null ? undefined : format.rate(loan.rate)}
      trailing={false}
      onPress={() => navigation.navigate('Loans')}
      footnote={<AsOf freshness={loan.freshness} brief="all" />}
    />
  );
}
