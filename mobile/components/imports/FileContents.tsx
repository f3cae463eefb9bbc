import type { ImportOutcome } from '@csf/contract/imports/schemas';
import { formatMoney } from '@csf/contract/money/format';
import type { ReactElement, ReactNode } from 'react';
import { Divider, Stack } from '@/components/base/Layout';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { importText } from './words';

type Held = ImportOutcome['cards'][number];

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
  const noteOn = ({ last4, isNew }: Held, asNew: string, more?: string | false): string =>
    [last4, isNew ? asNew : text.alreadyHeld, more].filter(Boolean).join(' · ');
  const accounts = outcome.accounts.map((account, index) => (
    <Row
      key={`account ${index}`}
      icon="wallet"
      tone={account.isNew ? 'primary' : 'neutral'}
      title={account.name}
      subtitle={noteOn(account, text.newAccount, account.balance === null && text.noBalance)}
      value={account.balance === null ? undefined : format.won(account.balance)}
    />
  ));
  const cards = outcome.cards.map((card, index) => (
    <Row
      key={`card ${index}`}
      icon="card"
      tone={card.isNew ? 'primary' : 'neutral'}
      title={card.name}
      subtitle={noteOn(card, text.newCard)}
    />
  ));
  return (
    <>
      <Section title={text.holdings}>{[...accounts, ...cards]}</Section>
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
