import type { ReactElement } from 'react';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

/** Numbered instructions. */
export function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Stack gap="sm" role="list">
      {steps.map((step, index) => (
        <Inline key={step} role="listitem" align="flex-start">
          <Text variant="small" weight="700" color="primary" style={{ minWidth: 14 }}>
            {index + 1}
          </Text>
          <Stack grow>
            <Text variant="small">{step}</Text>
          </Stack>
        </Inline>
      ))}
    </Stack>
  );
}
