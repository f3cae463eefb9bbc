import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { usePolling } from '@/hooks/usePolling';
import { useText } from '@/hooks/useText';
import { useSupportHoursQuery } from '@/services/api/inquiries';
import { inquiryText } from './words';

export function SupportHoursBanner(): ReactElement | null {
  const text = useText(inquiryText);
  const format = useFormat();
  const query = useSupportHoursQuery();
  // Support can open or close while a member is still writing.
  usePolling(query, 'supportHours', true);
  const hours = query.currentData;
  if (!hours) return null;
  return (
    <Banner
      icon={hours.nextOpenAt ? 'moon' : 'time'}
      title={hours.nextOpenAt ? text.closedUntil(format.dateTime(hours.nextOpenAt)) : undefined}
      message={text.hours(hours.opensAt, hours.closesAt)}
    />
  );
}
