import { staleness } from '@csf/contract/freshness/age';
import { BALANCE_DAYS_CURRENT } from '@csf/contract/upcoming/limits';
import type { Upcoming } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Card } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { serverNow } from '@/services/clock';
import { upcomingText } from './words';

export function AccountsCard({ accounts, items, freshness: ofAll }: Upcoming): ReactElement | null {
  const text = useText(upcomingText);
  const format = useFormat();
  const names = useNames();
  const recheck = useLinkRefresh();
  const { navigate } = useNavigation();
  const paying = accounts.filter(({ id }) =>
    items.some((item) => item.accountId === id && !item.isOwnTransfer),
  );
  if (paying.length === 0) return null;
  // The total above then asks for a newer file already.
  const isFileAsked =
    ofAll.gaps.length === 0 && staleness(ofAll, new Date(serverNow()))?.source === 'file';
  return (
    <Card title={text.accounts} gap="md">
      {paying.map(({ balance, lowest, dailySpending, freshness, ...account }) => (
        <Stack key={account.id} gap="xs">
          <Text variant="label">{names.ofAccount(account)}</Text>
          {balance !== null && <Fact label={text.balance} value={format.won(balance)} />}
          {lowest && (
            <Fact
              label={text.lowest(format.shortDay(lowest.date))}
              value={format.won(lowest.balance)}
              color={lowest.balance < 0 ? 'danger' : undefined}
            />
          )}
          {(!lowest || dailySpending > 0) && (
            <Text variant="caption" color="muted">
              {lowest ? text.allowsFor(format.won(dailySpending)) : text.notProjected}
            </Text>
          )}
          <AsOf
            freshness={freshness}
            brief={isFileAsked && freshness.sources.includes('file') ? 'all' : undefined}
            daysCurrent={BALANCE_DAYS_CURRENT}
            renew={{ link: recheck.run, typed: () => navigate('AccountForm', { id: account.id }) }}
          />
        </Stack>
      ))}
    </Card>
  );
}
