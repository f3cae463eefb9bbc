import { groupBy } from '@csf/contract/group-by';
import { daysBetween, weekday } from '@csf/contract/time/seoul';
import type { Upcoming, UpcomingItem } from '@csf/contract/upcoming/schemas';
import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { CardSlice } from '@/components/base/CardSlice';
import { Inline } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { upcomingText } from './words';

const LOOKS = {
  card_bill: { icon: 'card', tone: 'secondary' },
  loan: { icon: 'cash', tone: 'primary' },
  recurring: { icon: 'repeat', tone: 'neutral' },
  transfer: { icon: 'swap-horizontal', tone: 'neutral' },
  income: { icon: 'arrow-down', tone: 'success' },
} as const;

interface ScheduleLine {
  key: string;
  upcoming: Upcoming;
  item: UpcomingItem;
  opensDay: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** By date, and a day's income first. */
export function scheduleLines(upcoming: Upcoming): ScheduleLine[] {
  const { income, items } = upcoming;
  const all = [...income, ...items].sort((first, second) => first.date.localeCompare(second.date));
  return [...groupBy(all, ({ date }) => date)].flatMap(([date, ofDay]) =>
    ofDay.map((item, index) => ({
      key: `${date} ${item.id} ${index}`,
      upcoming,
      item,
      opensDay: index === 0,
      isFirst: item === all[0],
      isLast: item === all.at(-1),
    })),
  );
}

interface ScheduleRowProps {
  line: ScheduleLine;
  onChoose: (item: UpcomingItem) => void;
}

function ItemRow({ line: { item, upcoming }, onChoose }: ScheduleRowProps): ReactElement {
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

function DayHeading({ date, upcoming }: { date: string; upcoming: Upcoming }): ReactElement {
  const text = useText(upcomingText);
  const format = useFormat();
  return (
    <Inline wrap justify="space-between">
      <Text variant="small" weight="600" color="muted">
        {text.dayHeading(format.shortDay(date), weekday(date), daysBetween(upcoming.from, date))}
      </Text>
      {upcoming.shortfalls.some((each) => each.date === date) && (
        <Badge tone="warning" icon="warning" label={text.isShort} />
      )}
    </Inline>
  );
}

export const ScheduleRow = memo(function ScheduleRow({
  line,
  onChoose,
}: ScheduleRowProps): ReactElement {
  const { space } = useTheme();
  const { item, upcoming, opensDay, isFirst, isLast } = line;
  const style = [
    opensDay && { paddingTop: isFirst ? space.lg : space.md },
    isLast && { paddingBottom: space.lg, marginBottom: space.md },
  ];
  return (
    <CardSlice opens={isFirst} closes={isLast} gap="none" style={style}>
      {opensDay && <DayHeading date={item.date} upcoming={upcoming} />}
      <ItemRow line={line} onChoose={onChoose} />
    </CardSlice>
  );
});
