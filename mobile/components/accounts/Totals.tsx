import type { AssetTotals } from '@csf/contract/home/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Badge } from '@/components/base/Badge';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useText } from '@/hooks/useText';
import { totalsText } from './totals-words';

export const ACCOUNT_KINDS = ['deposit', 'savings', 'loan'] as const;
export const KIND_TONES = {
  deposit: 'primary',
  savings: 'success',
  investment: 'secondary',
  property: 'secondary',
  other: 'neutral',
  loan: 'warning',
} as const;

const Dot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: 5px;
`;

/** The three totals side by side. The lines below it say the same in words. */
function ShareBar({ totals }: { totals: AssetTotals }): ReactElement {
  const { tones } = useTheme();
  return (
    <Inline aria-hidden style={{ gap: 3 }}>
      {ACCOUNT_KINDS.filter((kind) => totals[kind] > 0).map((kind) => (
        <Dot
          key={kind}
          style={{ flexGrow: totals[kind], backgroundColor: tones[KIND_TONES[kind]].fill }}
        />
      ))}
    </Inline>
  );
}

interface TotalsProps {
  totals: AssetTotals;
  isRefreshing: boolean;
}

export function Totals({ totals, isRefreshing }: TotalsProps): ReactElement {
  const text = useText(totalsText);
  const format = useFormat();
  const { tones } = useTheme();
  const isCramped = useIsCramped();
  const age = totals.lastSyncAt && text.updated(format.dateTime(totals.lastSyncAt));
  return (
    <>
      <Stack gap="none">
        <Inline wrap justify="space-between">
          <Text variant="small" color="muted">
            {text.netWorth}
          </Text>
          <Text variant="caption" color="subtle">
            {isRefreshing ? text.updating : age}
          </Text>
        </Inline>
        <Text variant={isCramped ? 'heading' : 'figure'} testID="net-worth">
          {format.wonSummary(totals.netWorth)}
        </Text>
      </Stack>
      <ShareBar totals={totals} />
      <Stack gap="sm">
        {ACCOUNT_KINDS.map((kind) => (
          <Inline key={kind} wrap>
            <Dot style={{ backgroundColor: tones[KIND_TONES[kind]].fill }} />
            <Text variant="small" color="muted">
              {text.kinds[kind]}
            </Text>
            <View style={{ flexGrow: 1 }} />
            <Text variant="small" weight="600">
              {format.won(totals[kind])}
            </Text>
          </Inline>
        ))}
      </Stack>
      {totals.staleLinkCount > 0 && (
        <Badge tone="warning" icon="time" label={text.stale(totals.staleLinkCount)} />
      )}
    </>
  );
}
