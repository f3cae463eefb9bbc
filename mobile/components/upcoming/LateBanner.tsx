import type { Loan } from '@csf/contract/loans/schemas';
import type { Lateness } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { alertText } from './alert-words';

interface LateBannerProps {
  title: string;
  loan: Pick<Loan, 'id' | 'daysPastDue'>;
  /** A reply that the first release stored has none. */
  lateness: Lateness | undefined;
  /** On the loan's own screen, where it leads nowhere. */
  isOpen?: boolean;
}

export function LateBanner({ title, loan, lateness, isOpen }: LateBannerProps): ReactElement {
  const text = useText(alertText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const payBy = lateness?.payBy ? format.shortDay(lateness.payBy) : '';
  const advice = lateness ? text.stages[lateness.stage](lateness.businessDays, payBy) : '';
  const hasDaysUnseen = lateness && lateness.days > loan.daysPastDue;
  const open = { label: text.seeLate, onPress: () => navigate('Late', { id: loan.id }) };
  return (
    <Banner
      tone="danger"
      title={title}
      message={hasDaysUnseen ? text.ifUnpaid + advice : advice}
      action={isOpen ? undefined : open}
    />
  );
}
