import type { Language } from '@csf/contract/language';
import { disclosuresOf } from '@csf/contract/raise/disclosure';
import { inItemOrder, nameItems, type RaiseItem } from '@csf/contract/raise/items';
import type { BureauStanding, RaiseOverview, Renewal } from '@csf/contract/raise/schemas';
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
import { nameBureaus, raiseText } from './words';

function heldItems({ items }: BureauStanding): RaiseItem[] {
  return items.filter(({ countedUntil }) => countedUntil).map(({ item }) => item);
}

/** The records and the bureaus that hold a bonus which the standing approval does not name. */
function nameUncovered(standings: BureauStanding[], renewal: Renewal, language: Language): string {
  const items = inItemOrder(standings.flatMap(heldItems)).filter(
    (item) => !renewal.items.includes(item),
  );
  const bureaus = standings
    .filter((each) => heldItems(each).length > 0 && !renewal.bureaus.includes(each.bureau))
    .map(({ bureau }) => bureau);
  return [nameItems(items, language), ...bureaus].filter(Boolean).join(', ');
}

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

  const { renewal } = overview;
  const bureaus = overview.bureaus.map(({ bureau }) => bureau);
  const items = inItemOrder([...overview.bureaus.flatMap(heldItems), ...(renewal?.items ?? [])]);
  const uncovered = renewal ? nameUncovered(overview.bureaus, renewal, language) : '';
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
            ? text.on(
                nameItems(renewal.items, language),
                nameBureaus(renewal.bureaus, language),
                format.day(renewal.approvedUntil),
              )
            : text.off
        }
        value={renewal !== null}
        disabled={!isOnline || isStarting || stopping.isLoading}
        onChange={(isOn) =>
          isOn ? setApproving(true) : stopRenewal().unwrap().catch(toastFailure)
        }
      />
      {uncovered !== '' && (
        <Button
          variant="secondary"
          compact
          needsNetwork
          label={text.add(uncovered)}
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
        <Disclosure disclosures={disclosuresOf(items)} bureaus={bureaus} />
      </ApprovalSheet>
    </Card>
  );
}
