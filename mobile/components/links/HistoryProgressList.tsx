import type { Account } from '@csf/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { accountText } from '@/components/accounts/words';
import { Inline, Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { isFetchingHistory } from '@/components/accounts/history';
import { useText } from '@/hooks/useText';

type Item = Pick<Account, 'id' | 'name' | 'history' | 'state'>;

/** How far each account's and card's year of history has come. */
export function HistoryProgressList({ items }: { items: Item[] }): ReactElement {
  const text = useText(accountText);
  return (
    <Stack gap="sm">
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
          {isFetchingHistory({ history, state }) && (
            <ProgressBar value={history.percent / 100} label={text.historyOf(name)} />
          )}
        </Stack>
      ))}
    </Stack>
  );
}
