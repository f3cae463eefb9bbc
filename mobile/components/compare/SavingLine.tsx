import type { Saving } from '@csf/contract/compare/refinance/saving';
import type { Position } from '@csf/contract/compare/refinance/schemas';
import { shortRate, workingOf } from '@csf/contract/compare/refinance/working';
import { formatWonRoughly } from '@csf/contract/money/format';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { refinanceText } from './refinance-words';
import { Working } from './Working';

interface SavingProps {
  position: Position;
  saving: Saving;
}

/** "16% → 5.82%, saves ₩630,000 a year" */
export function SavingLine({ position, saving }: SavingProps): ReactElement {
  const text = useText(refinanceText);
  const format = useFormat();
  const pays = saving.wonPerYear > 0;
  const rates = `${shortRate(position.rate)} → ${shortRate(saving.newRate)}`;
  const won = formatWonRoughly(Math.abs(saving.wonPerYear), useLanguage());
  return (
    <Stack gap="xs">
      <Text variant="label" color={pays ? 'success' : 'muted'}>
        {(pays ? text.saves : text.costs)(rates, won)}
      </Text>
      {saving.amount < position.outstanding && (
        <Badge tone="warning" label={text.part(format.wonSummary(saving.amount))} />
      )}
    </Stack>
  );
}

export function SavingWorking({ position, saving }: SavingProps): ReactElement {
  const text = useText(refinanceText);
  return (
    <>
      <SavingLine position={position} saving={saving} />
      <Working lines={workingOf(position, saving, useLanguage())} />
      <Text variant="caption" color="muted">
        {text.net}
      </Text>
    </>
  );
}
