import type { WorkingLine } from '@csf/contract/compare/refinance/working';
import type { ReactElement } from 'react';
import { Inline, Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useIsCramped } from '@/hooks/useIsCramped';

/** The arithmetic behind a figure. A long label wraps beside its value. */
export function Working({ lines }: { lines: WorkingLine[] }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Stack gap="sm">
      {lines.map(({ label, value }, index) =>
        isCramped ? (
          <Fact key={index} label={label} value={value} />
        ) : (
          <Inline key={index} align="flex-start" gap="md">
            <Text variant="small" color="muted" style={{ flex: 1 }}>
              {label}
            </Text>
            <Text variant="small" weight="600" align="right" style={{ maxWidth: '60%' }}>
              {value}
            </Text>
          </Inline>
        ),
      )}
    </Stack>
  );
}
