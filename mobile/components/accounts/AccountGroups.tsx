import { type Account, accountKind } from '@csf/contract/accounts/schemas';
import type { Loan } from '@csf/contract/loans/schemas';
import type { ReactElement } from 'react';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { serverToday } from '@/services/clock';
import { AccountRow } from './AccountRow';
import { hasBalance } from './amounts';
import { DebtRow } from './DebtRow';
import { accountText } from './words';

/** The everyday account first and closed ones last; otherwise as the institution lists them. */
function placeOf(account: Account): number {
  if (!hasBalance(account)) return 2;
  return account.product === 'checking' ? 0 : 1;
}

interface AccountGroupsProps {
  accounts: Account[];
  /** Debts that have no account. */
  loans?: Loan[];
}

export function AccountGroups({ accounts, loans = [] }: AccountGroupsProps): ReactElement {
  const text = useText(accountText);
  const ordered = [...accounts].sort((first, second) => placeOf(first) - placeOf(second));
  const kinds = accountKind.options.filter(
    (kind) =>
      accounts.some((account) => account.kind === kind) || (kind === 'loan' && loans.length > 0),
  );
  // A row is drawn again only when its account changes, but its age grows by the day.
  const today = serverToday();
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
              <AccountRow key={account.id + today} account={account} />
            ))}
          {kind === 'loan' && loans.map((loan) => <DebtRow key={loan.id} loan={loan} />)}
        </Stack>
      ))}
    </>
  );
}
