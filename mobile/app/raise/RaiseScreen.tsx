import { RAISE_NEEDS } from '@csf/contract/config/offering';
import { helpfulAnywhere } from '@csf/contract/raise/by-bureau';
import { disclosuresOf } from '@csf/contract/raise/disclosure';
import type { ReactElement } from 'react';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { Button, IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState, shownData } from '@/components/base/States';
import { PlanEntry } from '@/components/plan/PlanEntry';
import { chooseText } from '@/components/raise/choose-words';
import { Disclosure } from '@/components/raise/Disclosure';
import { ItemCard } from '@/components/raise/ItemCard';
import { LapseNote } from '@/components/raise/LapseNote';
import { RaiseIntro } from '@/components/raise/RaiseIntro';
import { RenewalCard } from '@/components/raise/RenewalCard';
import { UnsentNote } from '@/components/raise/UnsentNote';
import { raiseText } from '@/components/raise/words';
import { useFollowedRaise } from '@/hooks/raise/useFollowedRaise';
import { useRaiseChoice } from '@/hooks/raise/useRaiseChoice';
import { useRaiseSending } from '@/hooks/raise/useRaiseSending';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useRaiseOverviewQuery } from '@/services/api/raise';
import { DirectRaiseScreen } from './DirectRaiseScreen';

export function RaiseScreen(props: ScreenProps<'Raise'>): ReactElement {
  const canSend = useOffering().has(...RAISE_NEEDS);
  return canSend ? <SendRecordsScreen {...props} /> : <DirectRaiseScreen {...props} />;
}

function SendRecordsScreen({ navigation, route }: ScreenProps<'Raise'>): ReactElement {
  const text = useText(chooseText);
  const { title, history } = useText(raiseText);
  const query = useRaiseOverviewQuery();
  const overview = shownData(query);
  const bureaus = overview?.bureaus ?? [];
  const { selected, earlier, choose, toggle } = useRaiseChoice(overview, route.params);
  const sending = useRaiseSending((id) => {
    // Otherwise it would replace whichever screen the member has gone to meanwhile.
    if (navigation.isFocused()) navigation.replace('RaiseRequest', { id });
  });
  const openId = overview?.openRequestId ?? null;
  useFollowedRaise(bureaus.find(({ openRequestId }) => openRequestId)?.openRequestId ?? null);
  const hasAction = Boolean(
    overview && (openId || selected.length > 0 || helpfulAnywhere(bureaus).length > 0),
  );
  const approving = sending.approving ?? [];

  function send(): void {
    // The choice must outlast whatever another device's request does to the standings.
    choose(selected);
    sending.begin(selected);
  }

  const action = openId ? (
    <Button
      label={text.follow}
      onPress={() => navigation.navigate('RaiseRequest', { id: openId })}
    />
  ) : (
    <Button
      label={text.send(selected.length)}
      needsNetwork
      disabled={selected.length === 0}
      loading={sending.isSending}
      onPress={send}
    />
  );
  const footer = (
    <>
      {sending.unsent && <UnsentNote unsent={sending.unsent} isAnotherOpen={openId !== null} />}
      {action}
    </>
  );

  return (
    <Page
      title={title}
      query={query}
      right={
        <IconButton
          icon="time-outline"
          label={history}
          onPress={() => navigation.navigate('RaiseHistory')}
        />
      }
      footer={hasAction && footer}
    >
      <QueryState query={query}>
        {(shown) => (
          <>
            {earlier && <LapseNote request={earlier} />}
            <RaiseIntro overview={shown} />
            {shown.items.map(({ item }) => (
              <ItemCard
                key={item}
                item={item}
                bureaus={bureaus}
                checked={!openId && selected.includes(item)}
                disabled={Boolean(openId)}
                onToggle={() => toggle(item)}
              />
            ))}
            <RenewalCard overview={shown} />
            <PlanEntry besides="send_records" />
            <ApprovalSheet
              visible={sending.approving !== undefined}
              title={text.sheetTitle}
              request={{ purpose: 'raise', items: approving }}
              onApproved={sending.onApproved}
              onClose={sending.close}
            >
              <Disclosure
                disclosures={disclosuresOf(approving)}
                bureaus={bureaus.map(({ bureau }) => bureau)}
              />
            </ApprovalSheet>
          </>
        )}
      </QueryState>
    </Page>
  );
}
