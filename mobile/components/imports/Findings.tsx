import type { Finding } from '@csf/contract/imports/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Text } from '@/components/base/Text';
import { useFileLabels } from '@/hooks/imports/useFileLabels';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { importText } from './words';

const SHOWN = 3;

/** Where a file disagrees with its own balances or totals. */
export function Findings({ findings }: { findings: Finding[] }): ReactElement | null {
  const text = useText(importText);
  const { won } = useFormat();
  const { period } = useFileLabels();
  if (findings.length === 0) return null;

  const lines = findings.slice(0, SHOWN).map((finding) => {
    if (finding.kind === 'balance_gap') {
      return text.gap(period(finding), won(Math.abs(finding.amount)));
    }
    return finding.kind === 'count_differs'
      ? text.countDiffers(finding.stated, finding.found)
      : text.totalDiffers(won(finding.stated), won(finding.found));
  });
  if (findings.length > SHOWN) lines.push(text.moreFindings(findings.length - SHOWN));
  return (
    <Banner tone="warning" title={text.findingsTitle} message={lines.join('\n')}>
      <Text variant="caption" color="muted">
        {text.findingsHelp}
      </Text>
    </Banner>
  );
}
