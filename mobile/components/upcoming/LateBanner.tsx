import type { Lateness } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { alertText } from './alert-words';

interface LateBannerProps {
  title: string;
  /** A reply that the first release stored has none. */
  lateness: Lateness | undefined;
  /** Given where the banner leads to the loan's own screen. */
  loanId?: string;
}

export function LateBanner({ title, lateness, loanId }: LateBannerProps): ReactElement {
  const text = useText(alertText);
  const format = useFormat();
  const { navigate } = useNavigation();
  const payBy = lateness?.payBy ? format.shortDay(lateness.payBy) : '';
  return (
    <Banner
      tone="danger"
      title={title}
      message={lateness ? text.stages[lateness.stage](lateness.businessDays, payBy) : ''}
      action={
        loanId
          ? { label: text.seeLate, onPress: () => navigate('Late', { id: loanId }) }
          : undefined
      }
    />
  );
}
