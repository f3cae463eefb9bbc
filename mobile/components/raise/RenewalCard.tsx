import { disclosuresOf } from '@csf/contract/raise/disclosure';
import { nameItems } from '@csf/contract/raise/items';
import type { RaiseOverview } from '@csf/contract/raise/schemas';
import { useState, type ReactElement } from 'react';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/form/Toggle';
import { useOutcomes } from '@/hooks/approvals/useOutcomes';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage, useText } from '@/hooks/useText';
import { useStopRenewalMutation } from '@/services/api/raise';
import { renewalText } from './choose-words';
import { Disclosure } from './Disclosure';
import { raiseText } from './words';

/** Drawn once there is a bonus to keep, or renewal to turn off. */
export function RenewalCard({ overview }: { overview: RaiseOverview }): ReactElement | null {
  const text = useText(renewalText);
  const { automatic } = useText(raiseText);
  const language = useLanguage();
  const format = useFormat();
  const isOnline = useOnline();
  const toastFailure = useFailureToast();
  const follow = useOutcomes();
  const [stopRenewal, stopping] = useStopRenewalMutation();
  const [isApproving, setApproving] = useState(false);
  const [isStarting, setStarting] = useState(false);

  const { renewal, bureau } = overview;
  const items = overview.items
    .filter(({ item, countedUntil }) => countedUntil || renewal?.items.includes(item))
    .map(({ item }) => item);
  const uncovered = renewal ? items.filter((item) => !renewal.items.includes(item)) : [];
  if (!renewal && items.length === 0) return null;

  function onApproved(approvalId: string): void {
    setApproving(false);
    setStarting(true);
    void follow(approvalId, (ending) => {
      setStarting(false);
      if ('failure' in ending) toastFailure(ending.failure);
    });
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
        disabled={!isOnline || isStarting || stopping.isLoading}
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
