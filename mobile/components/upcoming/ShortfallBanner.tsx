import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/base/Banner';
import type { ButtonProps } from '@/components/base/Button';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { serverToday } from '@/services/clock';
import { alertText } from './alert-words';

interface ShortfallBannerProps {
  date: string;
  amount: number;
  accountName: string;
  coverName: string | undefined;
  action: ButtonProps;
  children?: ReactNode;
}

const SAID_IN_WON = 10_000;

export function ShortfallBanner(props: ShortfallBannerProps): ReactElement {
  const { date, amount, accountName, coverName, action, children } = props;
  const text = useText(alertText);
  const format = useFormat();
  const title = date < serverToday() ? text.wasShort : text.short;
  // Rounded up, so that moving what it says is enough.
  const won = amount < SAID_IN_WON ? amount : Math.ceil(amount / SAID_IN_WON) * SAID_IN_WON;
  return (
    <Banner
      tone="warning"
      title={title(format.shortDay(date), format.wonSummary(won))}
      message={`${text.from(accountName)} ${coverName ? text.cover(coverName) : text.noCover}`}
      action={action}
    >
      {children}
    </Banner>
  );
}
