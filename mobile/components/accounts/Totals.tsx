import type { AssetTotals } from '@csf/contract/home/schemas';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { AsOf, type AsOfProps } from '@/components/base/AsOf';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { totalsText } from './totals-words';

const PARTS = ['deposit', 'savings', 'otherAssets'] as const;
const PART_TONES = { deposit: 'primary', savings: 'success', otherAssets: 'secondary' } as const;

const Dot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: 5px;
`;

function Line({ tone, label, value }: { tone: Tone; label: string; value: string }): ReactElement {
  return (
    <Inline wrap accessible>
      <Dot style={{ backgroundColor: useTheme().tones[tone].fill }} />
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="small" weight="600" style={{ marginLeft: 'auto' }}>
        {value}
      </Text>
    </Inline>
  );
}

/** What is held, as a bar and in words. A debt is no part of it. */
function Held({ totals }: { totals: AssetTotals }): ReactElement | null {
  const text = useText(totalsText);
  const format = useFormat();
  const { tones } = useTheme();
  const parts = PARTS.filter((part) => totals[part] > 0);
  if (parts.length === 0) return null;
  return (
    <Stack gap="sm">
      <Inline aria-hidden testID="held-bar" style={{ gap: 3 }}>
        {parts.map((part) => (
          <Dot
            key={part}
            style={{ flexGrow: totals[part], backgroundColor: tones[PART_TONES[part]].fill }}
          />
        ))}
      </Inline>
      {parts.map((part) => (
        <Line
          key={part}
          tone={PART_TONES[part]}
          label={text.parts[part]}
          value={format.won(totals[part])}
        />
      ))}
      <Divider />
    </Stack>
  );
}

function useOwed({ loan, loanCoverage }: AssetTotals): string {
  const text = useText(totalsText);
  const format = useFormat();
  if (loan === 0) return loanCoverage === 'complete' ? format.won(0) : text.loanUnknown;
  return loanCoverage === 'partial' ? text.atLeast(format.won(loan)) : format.won(loan);
}

interface TotalsProps extends Pick<AsOfProps, 'isRefreshing' | 'renew' | 'brief'> {
  totals: AssetTotals;
}

/** With no account known there is no net worth to give, only the debts, if any. */
export function Totals({ totals, ...asOf }: TotalsProps): ReactElement | null {
  const text = useText(totalsText);
  const format = useFormat();
  const isCramped = useIsCramped();
  const owed = useOwed(totals);
  const hasAccounts = totals.accountCount > 0;
  if (!hasAccounts && totals.loan === 0) return null;
  const heading = totals.loanCoverage === 'unknown' ? text.held : text.netWorth;
  return (
    <>
      <Stack gap="none">
        <Text variant="small" color="muted">
          {hasAccounts ? heading : text.loan}
        </Text>
        <Text
          variant={isCramped ? 'heading' : 'figure'}
          testID={hasAccounts ? 'net-worth' : undefined}
        >
          {format.wonSummary(hasAccounts ? totals.netWorth : totals.loan)}
        </Text>
        <AsOf freshness={totals.freshness} {...asOf} />
      </Stack>
      {hasAccounts && (
        <Stack gap="sm">
          <Held totals={totals} />
          <Line tone="warning" label={text.loan} value={owed} />
        </Stack>
      )}
    </>
  );
}
