import type { ReactElement } from 'react';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';

export function Points({ lines }: { lines: string[] }): ReactElement {
  return (
    <Stack gap="sm" role="list">
      {lines.map((line) => (
        <Inline key={line} role="listitem" align="flex-start">
          <Text aria-hidden variant="small" weight="700" color="primary" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text variant="small">{line}</Text>
        </Inline>
      ))}
    </Stack>
  );
}
