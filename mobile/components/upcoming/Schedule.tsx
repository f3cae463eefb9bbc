import { groupBy } from '@csf/contract/group-by';
import { total } from '@csf/contract/sums';
import { daysBetween, weekday } from '@csf/contract/time/seoul';
import type { Upcoming, UpcomingItem } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Badge } from '@/components/base/Badge';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Fact, Row } from '@/components/base/Row';
import { EmptyState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { Total } from '@/components/cards/Total';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { upcomingText } from './words';

const LOOKS = {
  card_bill: { icon: 'card', tone: 'secondary' },
  loan: { icon: 'cash', tone: 'primary' },
  recurring: { icon: 'repeat', tone: 'neutral' },
  transfer: { icon: 'swap-horizontal', tone: 'neutral' },
  income: { icon: 'arrow-down', tone: 'success' },
} as const;

interface ScheduleProps {
  upcoming: Upcoming;
  onChoose: (item: UpcomingItem) => void;
}

function ItemRow({
  item,
  upcoming,
  onChoose,
}: ScheduleProps & { item: UpcomingItem }): ReactElement {
  const text = useText(upcomingText);
  const format = useFormat();
  const names = useNames();
  const { amount, basis, isEstimate } = item;
  const isIncome = upcoming.income.includes(item);
  const kind = isIncome ? 'income' : item.isOwnTransfer ? 'transfer' : item.kind;
  const account = upcoming.accounts.find(({ id }) => id === item.accountId);
  const won = isIncome ? format.signedWon : format.won;
  const note = basis === 'interest_only' ? text.atLeast : isEstimate ? text.estimate : undefined;
  return (
    <Row
      {...LOOKS[kind]}
      title={names.ofItem(item) || text.kinds[kind]}
      subtitle={text.kinds[kind]}
      value={amount === null ? text.amountUnknown : won(amount)}
      valueColor={isIncome ? 'success' : undefined}
      valueNote={amount === null ? undefined : note}
      onPress={() => onChoose(item)}
    >
      {!account && <Badge tone="warning" label={text.accountUnknown} />}
    </Row>
  );
}

function NothingDue(): ReactElement {
  const text = useText(upcomingText);
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const action = canOpen('LinkConsent')
    ? { label: text.openAssets, onPress: () => navigate('Tabs', { screen: 'Assets' }) }
    : { label: text.importFiles, onPress: () => navigate('Import') };
  return (
    <EmptyState icon="calendar" title={text.none} message={text.noneHelp}>
      <Button {...action} />
      <Button variant="text" label={text.addLoan} onPress={() => navigate('LoanForm')} />
    </EmptyState>
  );
}

export function Schedule({ upcoming, onChoose }: ScheduleProps): ReactElement {
  const text = useText(upcomingText);
  const format = useFormat();
  const recheck = useLinkRefresh();
  const { from, to, items, income, shortfalls, freshness } = upcoming;
  if (items.length + income.length === 0) return <NothingDue />;
  const sum = (list: UpcomingItem[]): number => total(list.map(({ amount }) => amount ?? 0));
  const payments = items.filter(({ isOwnTransfer }) => !isOwnTransfer);
  const all = [...income, ...items].sort((first, second) => first.date.localeCompare(second.date));
  const label = payments.some(({ isEstimate }) => isEstimate) ? text.aboutToPay : text.toPay;
  return (
    <>
      <Card gap="sm">
        <Total label={label(format.shortDay(to))} won={sum(payments)}>
          <AsOf
            freshness={freshness}
            renew={{ link: recheck.run }}
            isRefreshing={recheck.isRunning}
          />
        </Total>
        {income.length > 0 && <Fact label={text.toReceive} value={format.won(sum(income))} />}
      </Card>
      <Card gap="md">
        {[...groupBy(all, ({ date }) => date)].map(([date, ofDay]) => (
          <Stack key={date} gap="none">
            <Inline wrap justify="space-between">
              <Text variant="small" weight="600" color="muted">
                {text.dayHeading(format.shortDay(date), weekday(date), daysBetween(from, date))}
              </Text>
              {shortfalls.some((each) => each.date === date) && (
                <Badge tone="warning" icon="warning" label={text.isShort} />
              )}
            </Inline>
            {ofDay.map((item, index) => (
              <ItemRow
                key={`${item.id} ${index}`}
                item={item}
                upcoming={upcoming}
                onChoose={onChoose}
              />
            ))}
          </Stack>
        ))}
      </Card>
    </>
  );
}
