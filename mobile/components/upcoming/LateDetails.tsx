import { isEditable } from '@csf/contract/loans/own-word';
import type { LateLoan, PayingAccount } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button, type ButtonProps } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { Total } from '@/components/cards/Total';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useNames } from '@/hooks/upcoming/useNames';
import { useFormat } from '@/hooks/useFormat';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useText } from '@/hooks/useText';
import { lateText } from './late-words';
import { LateBanner } from './LateBanner';

/** 신용회복위원회. */
const COUNSELLING = 'tel:1600-5500';
const ROUTES = {
  early: 'quick',
  last_day: 'quick',
  shared: 'quick',
  month: 'advance',
  long: 'workout',
} as const;

/** Past a month, getting help comes before paying. */
function useActions({ loan, stage }: LateLoan): { main: ButtonProps; other: ButtonProps } {
  const text = useText(lateText);
  const openLink = useOpenLink();
  const { navigate } = useNavigation();
  const [links, bureau] = [useLinkRefresh(), useScoreCheck(undefined)];
  const recheck = loan.freshness.sources.includes('link') ? links : bureau;
  const paid: ButtonProps = isEditable(loan)
    ? { label: text.paidEdit, onPress: () => navigate('LoanForm', { id: loan.id }) }
    : { label: text.paid, needsNetwork: true, loading: recheck.isRunning, onPress: recheck.run };
  const call: ButtonProps = {
    label: text.call,
    icon: 'call',
    onPress: () => openLink(COUNSELLING),
  };
  return ROUTES[stage] === 'quick' ? { main: paid, other: call } : { main: call, other: paid };
}

export function LateButton({ late }: { late: LateLoan }): ReactElement {
  return <Button {...useActions(late).main} />;
}

export function LateDetails({
  late,
  accounts,
}: {
  late: LateLoan;
  accounts: PayingAccount[];
}): ReactElement {
  const text = useText(lateText);
  const format = useFormat();
  const names = useNames();
  const { other } = useActions(late);
  const { loan, amount, basis, stage, payBy, missedCount } = late;
  const cover = accounts.find(({ id }) => id === late.coverAccountId);
  const route = text.routes[ROUTES[stage]];
  const age = <AsOf freshness={loan.freshness} brief="all" />;
  const label =
    basis === 'interest_only' ? text.atLeast : basis === 'typed' ? text.owed : text.about;
  return (
    <>
      <LateBanner
        title={text.isLate(names.ofItem({ ...loan, kind: 'loan' }))}
        loan={loan}
        lateness={late}
        isOpen
      />
      <Card gap="sm">
        {amount === null ? (
          age
        ) : (
          <Total label={label(missedCount)} won={amount}>
            {age}
          </Total>
        )}
        {loan.nextDueDate && <Fact label={text.dueDate} value={format.day(loan.nextDueDate)} />}
        <Fact label={text.gone} value={text.businessDays(late.businessDays, late.days)} />
        {payBy && <Fact label={text.payBy} value={format.day(payBy)} color="danger" />}
        {cover && <Fact label={text.cover} value={names.ofAccount(cover)} />}
        <Text variant="caption" color="muted">
          {[
            text.askLender,
            loan.overdueIsEstimate && text.isEstimate,
            loan.source === 'bureau' && text.bureauLags,
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      </Card>
      <Card title={text.cannotPay} gap="sm">
        <Text variant="label">{route.name}</Text>
        <Text variant="small" color="muted">
          {route.about}
        </Text>
        {late.canAskLender && (
          <>
            <Text variant="label">{text.request.name}</Text>
            <Text variant="small" color="muted">
              {text.request.about}
            </Text>
          </>
        )}
        {ROUTES[stage] !== 'quick' && (
          <Text variant="caption" color="muted">
            {text.collection}
          </Text>
        )}
        <Button variant="text" compact {...other} />
      </Card>
    </>
  );
}
