import type { Account } from '@csf/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { accountText } from '@/components/accounts/words';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';

type Item = Pick<Account, 'id' | 'name' | 'history' | 'state'>;

/** How far each account's and card's year of history has come. */
export function HistoryProgressList({ items }: { items: Item[] }): ReactElement {
  const text = useText(accountText);
  return (
    <Stack>
      {items.map(({ id, name, history, state }) => (
        <Stack key={id} gap="xs">
          <Inline wrap justify="space-between">
            <Text variant="small">{name}</Text>
            <Text variant="small" color={history.status === 'failed' ? 'warning' : 'subtle'}>
              {state === 'closed' || state === 'not_consented'
                ? text.states[state]
                : text.history[history.status](history)}
            </Text>
          </Inline>
          <ProgressBar
            value={history.percent / 100}
            tone={history.status === 'complete' ? 'success' : 'primary'}
            label={text.historyOf(name)}
          />
        </Stack>
      ))}
    </Stack>
  );
}
