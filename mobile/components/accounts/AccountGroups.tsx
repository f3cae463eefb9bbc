import type { Account } from '@csf/contract/accounts/schemas';
import type { ReactElement } from 'react';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { AccountRow } from './AccountRow';
import { hasBalance } from './amounts';
import { ACCOUNT_KINDS } from './Totals';
import { totalsText } from './totals-words';

/** The everyday account first and closed ones last; otherwise as the institution lists them. */
function placeOf(account: Account): number {
  if (!hasBalance(account)) return 2;
  return account.product === 'checking' ? 0 : 1;
}

export function AccountGroups({ accounts }: { accounts: Account[] }): ReactElement {
  const text = useText(totalsText);
  const ordered = [...accounts].sort((first, second) => placeOf(first) - placeOf(second));
  const kinds = ACCOUNT_KINDS.filter((kind) => accounts.some((account) => account.kind === kind));
  return (
    <>
      {kinds.map((kind) => (
        <Stack key={kind} gap="xs">
          <Text variant="caption" weight="600" color="subtle">
            {text.kinds[kind]}
          </Text>
          {ordered
            .filter((account) => account.kind === kind)
            .map((account) => (
              <AccountRow key={account.id} account={account} />
            ))}
        </Stack>
      ))}
    </>
  );
}
