import type { Loan } from '@csf/contract/loans/schemas';
import { baseText } from '@/components/base/words';
import { useFormat } from './useFormat';
import { useInstitutionName } from './useInstitutionName';
import { useText } from './useText';

/** The lender and the start, by which two loans of one name are told apart. */
export function useLoanDetails(): (
  loan: Pick<Loan, 'institutionName' | 'startDate'>,
) => string | undefined {
  const text = useText(baseText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  return ({ institutionName, startDate }) =>
    [nameOf(institutionName), startDate && text.since(format.day(startDate))]
      .filter(Boolean)
      .join(' · ') || undefined;
}
