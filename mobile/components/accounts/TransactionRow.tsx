import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import { formatMoney } from '@csf/contract/money/format';
import { seoulDay, weekday } from '@csf/contract/time/seoul';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { RoundIcon } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { channelIn } from '@/components/accounts/channel-words';
import { useLanguage, useText } from '@/hooks/useText';
import { formatShortDay, formatTime } from '@/utils/dates';
import { accountText } from './words';

/** A day's rows together draw one card, so that each can be drawn or dropped as it scrolls. */
const Slice = styled.View<{ $opens: boolean; $closes: boolean }>`
  gap: ${({ theme }) => theme.space.xs}px;
  background-color: ${({ theme }) => theme.colors.card};
  padding: ${({ theme, $opens, $closes }) =>
    `${$opens ? theme.space.md : 0}px ${theme.space.lg}px ${$closes ? theme.space.sm : theme.space.xs}px`};
  margin-bottom: ${({ theme, $closes }) => ($closes ? theme.space.sm : 0)}px;
  border-top-left-radius: ${({ theme, $opens }) => ($opens ? theme.radius.md : 0)}px;
  border-top-right-radius: ${({ theme, $opens }) => ($opens ? theme.radius.md : 0)}px;
  border-bottom-left-radius: ${({ theme, $closes }) => ($closes ? theme.radius.md : 0)}px;
  border-bottom-right-radius: ${({ theme, $closes }) => ($closes ? theme.radius.md : 0)}px;
`;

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
    <Slice $opens={props.opensDay} $closes={props.closesDay}>
      {props.opensDay && (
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
    </Slice>
  );
});
