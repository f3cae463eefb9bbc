import type { Account } from '@csf/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { isFetchingHistory } from './history';
import { accountText } from './words';

interface AccountMarksProps {
  item: Pick<Account, 'name' | 'state' | 'history'> &
    Partial<Pick<Account, 'excluded' | 'isUnlisted'>>;
}

/** Whatever is out of the ordinary about an account or a card. Usually nothing. */
export function AccountMarks({ item }: AccountMarksProps): ReactElement {
  const text = useText(accountText);
  const { name, state, history, excluded, isUnlisted } = item;
  const isIncomplete = history.status === 'failed' || history.status === 'over_limit';
  return (
    <>
      {state !== 'active' && (
        <Badge label={text.states[state]} tone={state === 'failed' ? 'warning' : 'neutral'} />
      )}
      {excluded && <Badge label={text.excluded} />}
      {isUnlisted && !excluded && <Badge tone="warning" label={text.unlisted} />}
      {state === 'active' && isIncomplete && (
        <Badge tone="warning" label={text.history[history.status](history)} />
      )}
      {isFetchingHistory(item) && (
        <>
          <Text variant="caption" color="subtle">
            {text.history[history.status](history)}
          </Text>
          <ProgressBar value={history.percent / 100} label={text.historyOf(name)} />
        </>
      )}
    </>
  );
}
