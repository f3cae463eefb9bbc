import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useSupportHoursQuery } from '@/services/api/inquiries';
import { inquiryText } from './words';

/** Support can open or close while a member is still writing. */
const RECHECK_MS = 60_000;

export function SupportHoursBanner(): ReactElement | null {
  const text = useText(inquiryText);
  const format = useFormat();
  const { currentData: hours } = useSupportHoursQuery(undefined, {
    pollingInterval: RECHECK_MS,
    skipPollingIfUnfocused: true,
  });
  if (!hours) return null;
  return (
    <Banner
      icon={hours.nextOpenAt ? 'moon' : 'time'}
      title={hours.nextOpenAt ? text.closedUntil(format.dateTime(hours.nextOpenAt)) : undefined}
      message={text.hours(hours.opensAt, hours.closesAt)}
    />
  );
}
