import { groupBy } from '@csf/contract/group-by';
import type { PayingAccount, Upcoming } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import type { ButtonProps } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { lateText } from './late-words';
import { LateBanner } from './LateBanner';
import { ShortfallBanner } from './ShortfallBanner';
import { upcomingText } from './words';

export function Warnings({ late, shortfalls, accounts, withoutBills }: Upcoming): ReactElement {
  const text = useText(upcomingText);
  const { isLate } = useText(lateText);
  const format = useFormat();
  const names = useNames();
  const recheck = useLinkRefresh();
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();

  function renewal({ id, freshness }: PayingAccount): ButtonProps {
    const [source] = freshness.sources;
    if (source === 'link')
      return {
        label: text.moved,
        needsNetwork: true,
        loading: recheck.isRunning,
        onPress: recheck.run,
      };
    return source === 'typed'
      ? { label: text.changeBalance, onPress: () => navigate('AccountForm', { id }) }
      : { label: text.importNewer, onPress: () => navigate('Import') };
  }

  return (
    <>
      {late.map(({ loan, ...lateness }) => (
        <LateBanner
          key={loan.id}
          title={isLate(names.ofItem({ ...loan, kind: 'loan' }))}
          lateness={lateness}
          loan={loan}
        />
      ))}
      {[...groupBy(shortfalls, ({ accountId }) => accountId)].map(([id, [first, ...later]]) => {
        const account = accounts.find((each) => each.id === id);
        const cover = accounts.find((each) => each.id === first?.coverAccountId);
        if (!first || !account) return null;
        return (
          <ShortfallBanner
            key={id}
            {...first}
            accountName={names.ofAccount(account)}
            coverName={cover && names.ofAccount(cover)}
            action={renewal(account)}
          >
            {later.map(({ date, amount }) => (
              <Text key={date} variant="caption" color="muted">
                {text.shortAgain(format.shortDay(date), format.won(amount))}
              </Text>
            ))}
          </ShortfallBanner>
        );
      })}
      {withoutBills.length > 0 && canOpen('LinkConsent') && (
        <Banner
          title={text.withoutBills(withoutBills.map(names.ofInstitution).join(', '))}
          message={text.withoutBillsHelp}
          action={{
            label: text.consentAgain,
            needsNetwork: true,
            onPress: () => navigate('LinkConsent', { institutions: withoutBills.join() }),
          }}
        />
      )}
    </>
  );
}
