import type { Account } from '@csf/contract/accounts/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf, type AsOfProps } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider, Inline, Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/form/Toggle';
import { Monogram } from '@/components/base/Monogram';
import { useCoveredDays } from '@/hooks/accounts/useCoveredDays';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage, useText } from '@/hooks/useText';
import { usePane } from '@/navigation/panes';
import { useExcludeAccountMutation } from '@/services/api/accounts';
import { institutionNameIn } from '@/utils/institution';
import { AccountMarks } from './AccountMarks';
import { balanceLines, debtWithTerms, hasBalance } from './amounts';
import { Holes } from './Holes';
import { ProductProgress } from './ProductProgress';
import { TakeApart } from './TakeApart';
import { accountText } from './words';

function Balance({ account }: { account: Account }): ReactElement {
  const text = useText(accountText);
  const variant = useIsCramped() ? 'heading' : 'figure';
  const debtLabel = account.product === 'overdraft' ? text.drawn : text.owed;
  return (
    <Stack gap="none">
      <Text variant="small" color="muted">
        {account.kind === 'loan' ? debtLabel : text.balance}
      </Text>
      {balanceLines(account, useLanguage()).map((line) => (
        <Text key={line} variant={variant}>
          {line}
        </Text>
      ))}
      {account.foreignBalances.length > 0 && (
        <Text variant="caption" color="subtle">
          {text.outsideTotal}
        </Text>
      )}
    </Stack>
  );
}

function Facts({ account }: { account: Account }): ReactElement | null {
  const text = useText(accountText);
  const format = useFormat();
  const { rate, product, openedOn, maturesOn } = account;
  const debt = debtWithTerms(account);
  const covered = useCoveredDays(account.covered);
  if (rate === null && !debt && !openedOn && !maturesOn && !covered) return null;
  return (
    <Stack gap="sm">
      <Divider />
      {rate !== null && <Fact label={text.rate} value={format.rate(rate)} />}
      {debt && (
        <Fact
          label={product === 'overdraft' ? text.limit : text.principal}
          value={format.won(debt.principal)}
        />
      )}
      {debt?.nextDueDate && <Fact label={text.nextDue} value={format.day(debt.nextDueDate)} />}
      {openedOn && <Fact label={text.opened} value={format.day(openedOn)} />}
      {maturesOn && <Fact label={text.matures} value={format.day(maturesOn)} />}
      {covered && (
        <Text variant="caption" color="subtle">
          {covered}
        </Text>
      )}
    </Stack>
  );
}

function Exclusion({ account }: { account: Account }): ReactElement {
  const text = useText(accountText);
  const toastFailure = useFailureToast();
  const [save, { isLoading }] = useExcludeAccountMutation();
  return (
    <Toggle
      label={text.exclude}
      description={account.product === 'group' ? text.excludeGroupHelp : text.excludeHelp}
      value={account.excluded}
      disabled={!useOnline() || isLoading}
      onChange={(excluded) =>
        save({ params: { id: account.id }, body: { excluded } })
          .unwrap()
          .catch(toastFailure)
      }
    />
  );
}

interface AccountSummaryProps extends Pick<AsOfProps, 'renew'> {
  account: Account;
}

export function AccountSummary({ account, renew }: AccountSummaryProps): ReactElement {
  const text = useText(accountText);
  const language = useLanguage();
  const navigation = useNavigation();
  const institution = findInstitution(account.institutionId ?? '');
  const owner = institution && institutionNameIn(language, institution);
  const { product, kind, maskedNumber, state, freshness } = account;
  const what = product === 'other' ? text.kinds[kind] : text.products[product];
  const isKnown = hasBalance(account);
  const canExclude = isKnown && kind !== 'loan' && product !== 'foreign_currency';
  // Assets, beside it, already asks for a newer file.
  const isToldBeside =
    usePane().side === 'detail' &&
    freshness.gaps.length === 0 &&
    freshness.sources.every((source) => source === 'file' || source === 'app');
  return (
    <Card>
      <Inline gap="md">
        {institution && <Monogram institution={institution} size={36} />}
        <Stack gap="none" grow>
          <Text variant="small" weight="600">
            {[owner, what].filter(Boolean).join(' · ')}
          </Text>
          {maskedNumber !== '' && (
            <Text variant="caption" color="subtle">
              {maskedNumber}
            </Text>
          )}
        </Stack>
      </Inline>
      {state === 'active' && (
        <AccountMarks item={{ ...account, excluded: false, isUnlisted: false }} />
      )}
      {state === 'closed' || state === 'not_consented' ? (
        <Banner tone="neutral" message={text.stateHelp[state]} />
      ) : (
        <Stack gap="none">
          {isKnown && <Balance account={account} />}
          <AsOf freshness={freshness} renew={renew} brief={isToldBeside ? 'all' : undefined} />
        </Stack>
      )}
      {isKnown && <ProductProgress account={account} />}
      <Facts account={account} />
      {account.holes && <Holes holes={account.holes} />}
      {isKnown && kind === 'loan' && (
        <Button
          variant="secondary"
          compact
          label={text.seeLoans}
          onPress={() => navigation.navigate('Loans')}
        />
      )}
      {account.isUnlisted && canExclude && !account.excluded && (
        <Banner tone="warning" message={text.unlistedHelp} />
      )}
      {(canExclude || account.excluded) && <Exclusion account={account} />}
      {account.isJoined && <TakeApart id={account.id} words={text} />}
    </Card>
  );
}
