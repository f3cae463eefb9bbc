import type { Account } from '@csf/contract/accounts/schemas';
import { isRoundedToRepaid, limitUsedRate, repaymentRate } from '@csf/contract/loans/repayment';
import { formatPercent } from '@csf/contract/money/format';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { debtWithTerms } from './amounts';
import { accountText } from './words';

const WEEKS_IN_A_ROW = 13;

const Stamp = styled.View<{ $isPaid: boolean }>`
  flex: 1;
  aspect-ratio: 1;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme, $isPaid }) =>
    $isPaid ? theme.tones.success.fill : theme.colors.faintLine};
`;

/** A stamp for each week, which is how savers know this plan from their bank's own app. */
function WeekStamps({ paid, total }: { paid: number; total: number }): ReactElement {
  return (
    <Stack aria-hidden gap="xs">
      {Array.from({ length: Math.ceil(total / WEEKS_IN_A_ROW) }, (_row, row) => (
        <Inline key={row} gap="xs">
          {Array.from({ length: WEEKS_IN_A_ROW }, (_week, column) => {
            const week = row * WEEKS_IN_A_ROW + column;
            return (
              <Stamp key={week} $isPaid={week < paid} style={week >= total && { opacity: 0 }} />
            );
          })}
        </Inline>
      ))}
    </Stack>
  );
}

interface Progress {
  label: string;
  share: number;
  tone: Tone;
}

function useProgress(account: Account): Progress | undefined {
  const { product, instalments } = account;
  const debt = debtWithTerms(account);
  const text = useText(accountText);
  const format = useFormat();
  if (instalments) {
    const { paid, total } = instalments;
    const label = text.paidOf(paid, total, product === 'weekly_savings');
    return { label, share: paid / total, tone: 'success' };
  }
  if (!debt || debt.principal === 0) return undefined;
  if (product === 'overdraft') {
    const used = limitUsedRate(debt);
    return { label: text.limitUsed(formatPercent(used)), share: used / 100, tone: 'warning' };
  }
  const percent = repaymentRate(debt);
  const left = isRoundedToRepaid(debt) ? ` · ${text.left(format.won(debt.outstanding))}` : '';
  return {
    label: text.repaid(formatPercent(percent)) + left,
    share: percent / 100,
    tone: 'primary',
  };
}

/** Weeks saved, limit used or principal repaid, for the products that have such a thing. */
export function ProductProgress({ account }: { account: Account }): ReactElement | null {
  const progress = useProgress(account);
  if (!progress) return null;
  const { label, share, tone } = progress;
  return (
    <Stack gap="sm">
      {account.product === 'weekly_savings' && account.instalments ? (
        <WeekStamps {...account.instalments} />
      ) : (
        <ProgressBar value={share} label={label} tone={tone} />
      )}
      <Text variant="small" weight="600" color={tone}>
        {label}
      </Text>
    </Stack>
  );
}
