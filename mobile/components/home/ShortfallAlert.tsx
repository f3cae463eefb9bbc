import type { ShortfallAlert as Alert } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { alertText } from '@/components/upcoming/alert-words';
import { ShortfallBanner } from '@/components/upcoming/ShortfallBanner';
import { useText } from '@/hooks/useText';
import { accountName } from '@/utils/account-name';

export function ShortfallAlert({ date, amount, account, cover }: Alert): ReactElement {
  const text = useText(alertText);
  const { navigate } = useNavigation();
  return (
    <ShortfallBanner
      date={date}
      amount={amount}
      accountName={accountName(account)}
      coverName={cover ? accountName(cover) : undefined}
      action={{ label: text.seeUpcoming, onPress: () => navigate('Upcoming') }}
    />
  );
}
