import { formatMoney } from '@csf/contract/money/format';
import type { Transaction } from '@csf/contract/transactions/schemas';
import type { ReactElement } from 'react';
import { channelIn } from '@/components/accounts/channel-words';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { RoundIcon } from '@/components/base/Icon';
import { Divider, Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Heading, Text } from '@/components/base/Text';
import { cardsText } from '@/components/cards/words';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useLanguage, useText } from '@/hooks/useText';
import { formatTime } from '@/utils/dates';
import { amountWords, heldWords, kindOf, looksOf } from './looks';
import { transactionText } from './words';

export function TransactionFacts({ row }: { row: Transaction }): ReactElement {
  const text = useText(transactionText);
  const { statuses } = useText(cardsText);
  const format = useFormat();
  const language = useLanguage();
  const isCramped = useIsCramped();
  const { account, purchase, paidFrom, role, balance, interest, postedAt } = row;
  const kind = kindOf(row);
  const { icon, tone } = looksOf(row);
  const money = (amount: number): string =>
    formatMoney(amount, paidFrom ? 'KRW' : row.currency, language);
  const status = purchase?.status ?? 'approved';
  const isPartlyBack = status === 'partly_refunded';
  const facts: [label: string, value: string | null | false | undefined][] = [
    [text.when, `${format.day(postedAt)}${row.hasTime ? ` ${formatTime(postedAt)}` : ''}`],
    [text.kind, text.roles[kind]],
    [text[account.type], heldWords(account)],
    [text.paidFrom, paidFrom && heldWords(paidFrom)],
    [text.counterparty, row.counterparty],
    [text.channel, channelIn(language, row.channel)],
    [text.firstAmount, status === 'corrected' && purchase && format.won(purchase.originalAmount)],
    [text.afterRefund, isPartlyBack && purchase && format.won(purchase.amount)],
    [
      text.abroad,
      purchase?.foreign &&
        formatMoney(purchase.foreign.amount, purchase.foreign.currency, language),
    ],
    [text.interest, interest !== null && interest > 0 && money(interest)],
    [text.balance, balance !== null && money(balance)],
    [text.approval, account.type === 'card' && row.reference],
    [text.note, row.note],
  ];
  return (
    <Card>
      <Stack gap="xs" align="center">
        <RoundIcon name={icon} tone={tone} />
        <Heading align="center" aria-level={2}>
          {row.memo ?? text.roles[kind]}
        </Heading>
        <Text
          variant={isCramped ? 'heading' : 'figure'}
          color={role === 'income' ? 'primary' : 'text'}
        >
          {amountWords(row, language)}
        </Text>
        {status !== 'approved' && (
          <Stack>
            <Badge label={statuses[status]} />
          </Stack>
        )}
      </Stack>
      <Divider />
      {facts.map(([label, value]) =>
        value ? <Fact key={label} label={label} value={value} /> : null,
      )}
      {kind !== 'purchase' && kind !== 'payment' && kind !== 'income' && (
        <Text variant="small" color="muted">
          {text.uncounted[kind]}
        </Text>
      )}
    </Card>
  );
}
