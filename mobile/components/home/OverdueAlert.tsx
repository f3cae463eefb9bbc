import type { OverdueLoan } from '@csf/contract/home/schemas';
import { productName } from '@csf/contract/institutions/product-name';
import type { ReactElement } from 'react';
import { LateBanner } from '@/components/upcoming/LateBanner';
import { useLanguage, useText } from '@/hooks/useText';
import { homeText } from './words';

export function OverdueAlert({ loan }: { loan: OverdueLoan }): ReactElement {
  const text = useText(homeText);
  const lender = (useLanguage() === 'en' && loan.institutionNameEn) || loan.institutionName;
  const name = productName(lender, loan.institutionName, loan.name);
  const title = text.overdue(name, loan.daysPastDue, loan.overdueIsEstimate);
  return <LateBanner title={title} lateness={loan.lateness} loan={loan} />;
}
