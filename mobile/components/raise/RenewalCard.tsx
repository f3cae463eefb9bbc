import { disclosuresOf } from '@csf/contract/raise/disclosure';
import { nameItems } from '@csf/contract/raise/items';
import type { RaiseOverview } from '@csf/contract/raise/schemas';
import { useState, type ReactElement } from 'react';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/form/Toggle';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage, useText } from '@/hooks/useText';
import { useStartRenewalMutation, useStopRenewalMutation } from '@/services/api/raise';
import { defineText } from '@/utils/text';
import { Disclosure } from './Disclosure';
import { raiseText } from './words';

const renewalText = defineText({
  ko: {
    off: '가점은 6개월쯤 지나면 끝나요. 켜 두면 끝나기 전에 대신 보내 드려요.',
    on: (items: string, day: string) => `${items} 내역을 ${day}까지 대신 보내 드려요.`,
    add: (items: string) => `${items}도 자동 연장하기`,
    sheetTitle: '자동 연장에 동의할까요?',
    terms:
      '앞으로 1년 동안, 가점이 끝나기 전에 아래 내역을 다시 보내요. 언제든 끌 수 있고, 끄면 바로 멈춰요.',
  },
  en: {
    off: 'A bonus lapses after about six months. Turn this on and we send it again in time.',
    on: (items, day) => `Until ${day} we renew these for you: ${items}.`,
    add: (items) => `Also renew: ${items}`,
    sheetTitle: 'Approve automatic renewal?',
    terms:
      'For one year, we send these records again before their bonus lapses. Turn it off at any time, and it stops at once.',
  },
});

/** Drawn once there is a bonus to keep, or renewal to turn off. */
export function RenewalCard({ overview }: { overview: RaiseOverview }): ReactElement | null {
  const text = useText(renewalText);
  const { automatic } = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  const isOnline = useOnline();
  const toastFailure = useFailureToast();
  const [startRenewal, starting] = useStartRenewalMutation();
  const [stopRenewal, stopping] = useStopRenewalMutation();
  const [isApproving, setApproving] = useState(false);

  const { renewal, bureau } = overview;
  const items = overview.items.filter(({ countedUntil }) => countedUntil).map(({ item }) => item);
  const uncovered = renewal ? items.filter((item) => !renewal.items.includes(item)) : [];
  if (!renewal && items.length === 0) return null;

  function onApproved(approvalId: string): void {
    setApproving(false);
    startRenewal({ body: { approvalId } }).unwrap().catch(toastFailure);
  }

  return (
    <Card>
      <Toggle
        label={automatic}
        description={
          renewal
            ? text.on(nameItems(renewal.items, language), format.day(renewal.approvedUntil))
            : text.off
        }
        value={renewal !== null}
        disabled={!isOnline || starting.isLoading || stopping.isLoading}
        onChange={(isOn) =>
          isOn ? setApproving(true) : stopRenewal().unwrap().catch(toastFailure)
        }
      />
      {uncovered.length > 0 && (
        <Button
          variant="secondary"
          compact
          needsNetwork
          label={text.add(nameItems(uncovered, language))}
          onPress={() => setApproving(true)}
        />
      )}
      <ApprovalSheet
        visible={isApproving}
        title={text.sheetTitle}
        request={{ purpose: 'renewal', items }}
        onApproved={onApproved}
        onClose={() => setApproving(false)}
      >
        <Text variant="small">{text.terms}</Text>
        <Disclosure disclosures={disclosuresOf(items)} bureau={bureau} />
      </ApprovalSheet>
    </Card>
  );
}
