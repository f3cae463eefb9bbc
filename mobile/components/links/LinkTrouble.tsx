import type { Link } from '@csf/contract/links/schemas';
import { daysBetween } from '@csf/contract/time/seoul';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { serverToday } from '@/services/clock';
import { linkText } from './link-words';

const WARNING_DAYS = 30;

/** Only an ending consent asks anything of the member. A failed sync is retried without them. */
export function LinkTrouble({ link }: { link: Link }): ReactElement | null {
  const text = useText(linkText);
  const format = useFormat();
  const navigation = useNavigation();
  const consentAgain = {
    needsNetwork: true,
    onPress: () => navigation.navigate('LinkConsent', { institutions: link.institutionId }),
  };

  if (link.status === 'expired') {
    const action = { ...consentAgain, label: text.reconnect };
    return <Banner tone="danger" title={text.expired} message={text.expiredHelp} action={action} />;
  }
  if (link.status === 'failed') {
    const message = text.failureHelp(link.retryAt && format.dateTime(link.retryAt));
    return (
      <Banner
        tone="warning"
        title={text.failures[link.failure ?? 'unavailable']}
        message={message}
      />
    );
  }
  const daysLeft = daysBetween(serverToday(), link.consent.endsOn);
  if (daysLeft > WARNING_DAYS) return null;
  const action = { ...consentAgain, label: text.renew };
  return (
    <Banner
      icon="time"
      title={text.expiring(daysLeft)}
      message={text.expiringHelp}
      action={action}
    />
  );
}
