import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import { formatMoney } from '@csf/contract/money/format';
import { seoulDay, weekday } from '@csf/contract/time/seoul';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { CardSlice } from '@/components/base/CardSlice';
import { RoundIcon } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { channelIn } from '@/components/accounts/channel-words';
import { useLanguage, useText } from '@/hooks/useText';
import { formatShortDay, formatTime } from '@/utils/dates';
import { accountText } from './words';

interface TransactionRowProps {
  transaction: AccountTransaction;
  opensDay: boolean;
  closesDay: boolean;
}

export const TransactionRow = memo(function TransactionRow(
  props: TransactionRowProps,
): ReactElement {
  const { postedAt, hasTime, type, currency, amount, balance, interest, channel, note } =
    props.transaction;
  const { opensDay, closesDay } = props;
  const { space } = useTheme();
  const text = useText(accountText);
  const language = useLanguage();
  const { navigate } = useNavigation();
  const id = props.transaction.transactionId;
  const money = (value: number): string => formatMoney(value, currency, language);
  const isIncoming = amount > 0;
  const details = [
    hasTime && formatTime(postedAt),
    interest ? text.interest(money(interest)) : channelIn(language, channel),
  ].filter(Boolean);
  return (
    <CardSlice
      opens={opensDay}
      closes={closesDay}
      gap="xs"
      style={{
        paddingTop: opensDay ? space.md : 0,
        paddingBottom: closesDay ? space.sm : space.xs,
        marginBottom: closesDay ? space.sm : 0,
      }}
    >
      {opensDay && (
        <Text variant="caption" weight="600" color="subtle" role="heading" aria-level={2}>
          {`${formatShortDay(postedAt, language)} · ${text.weekdays[weekday(seoulDay(postedAt))]}`}
        </Text>
      )}
      <Row
        leading={
          <RoundIcon
            size={32}
            name={isIncoming ? 'arrow-down' : 'arrow-up'}
            tone={isIncoming ? 'primary' : 'neutral'}
          />
        }
        title={props.transaction.memo ?? text.transactionTypes[type]}
        subtitle={details.join(' · ') || undefined}
        value={(isIncoming ? '+' : '') + money(amount)}
        valueColor={isIncoming ? 'primary' : 'text'}
        onPress={id ? () => navigate('Transaction', { id }) : undefined}
        trailing={false}
        valueNote={balance === null ? undefined : money(balance)}
      >
        {note && (
          <Text variant="small" color="primary">
            {note}
          </Text>
        )}
      </Row>
    </CardSlice>
  );
});
