import type { ImportOutcome } from '@csf/contract/imports/schemas';
import { formatMoney } from '@csf/contract/money/format';
import type { ReactElement, ReactNode } from 'react';
import { Divider, Stack } from '@/components/base/Layout';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { importText } from './words';

/** A file's score and loans, where it has them. */
export function CreditFacts({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { score, loans } = outcome;
  const text = useText(importText);
  const format = useFormat();
  const owed = loans.reduce((sum, loan) => sum + loan.outstanding, 0);
  return (
    <>
      {score && (
        <Fact label={text.score(score.bureau.toUpperCase())} value={text.points(score.score)} />
      )}
      {loans.length > 0 && (
        <Fact label={text.loans} value={text.loanTotal(loans.length, format.won(owed))} />
      )}
    </>
  );
}

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Stack gap="xs">
      <Divider />
      <Text variant="caption" weight="600" color="subtle" style={{ marginTop: 4 }}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** What a file holds, in rows. */
export function FileContents({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const text = useText(importText);
  const format = useFormat();
  const language = useLanguage();
  const holdings = [
    ...outcome.accounts.map((it) => ({ ...it, icon: 'wallet' as const, fresh: text.newAccount })),
    ...outcome.cards.map((it) => ({
      ...it,
      icon: 'card' as const,
      fresh: text.newCard,
      balance: null,
    })),
  ];
  return (
    <>
      <Section title={text.holdings}>
        {holdings.map(({ name, last4, icon, isNew, fresh, balance }, index) => (
          <Row
            key={index}
            icon={icon}
            tone={isNew ? 'primary' : 'neutral'}
            title={name}
            subtitle={[last4, isNew ? fresh : text.alreadyHeld].filter(Boolean).join(' · ')}
            value={balance === null ? undefined : format.won(balance)}
          />
        ))}
      </Section>
      <Section title={text.loans}>
        {outcome.loans.map(({ name, rate, outstanding }, index) => (
          <Row
            key={index}
            icon="cash"
            tone="secondary"
            title={name}
            subtitle={rate === null ? undefined : format.rate(rate)}
            value={format.won(outstanding)}
          />
        ))}
      </Section>
      <Section title={text.latest}>
        {outcome.latestRows.map(({ day, memo, amount, currency }, index) => (
          <Row
            key={index}
            icon={amount > 0 ? 'arrow-down' : 'arrow-up'}
            tone={amount > 0 ? 'primary' : 'neutral'}
            title={memo ?? text.noMemo}
            subtitle={format.shortDay(day)}
            value={(amount > 0 ? '+' : '') + formatMoney(amount, currency, language)}
            valueColor={amount > 0 ? 'primary' : 'text'}
          />
        ))}
      </Section>
    </>
  );
}
