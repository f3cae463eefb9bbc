import { useState, type ReactElement } from 'react';
import { ApprovalSheet } from '@/components/approvals/ApprovalSheet';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/base/Toast';
import { consentText } from '@/components/links/consent-words';
import { ConsentSummary } from '@/components/links/ConsentSummary';
import { MydataConsentCard } from '@/components/links/MydataConsentCard';
import { outcomeText } from '@/components/links/outcome-words';
import { OutcomeCard } from '@/components/links/OutcomeCard';
import { OutcomeHeading } from '@/components/links/OutcomeHeading';
import { TermsCard } from '@/components/links/TermsCard';
import { WayCard, type Way } from '@/components/links/WayCard';
import { useLinking } from '@/hooks/links/useLinking';
import { useLinkTerms } from '@/hooks/links/useLinkTerms';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useInstitutionsQuery } from '@/services/api/links';

/** A way of authenticating and its terms, then what became of each institution. */
export function LinkConsentScreen({ navigation, route }: ScreenProps<'LinkConsent'>): ReactElement {
  const text = useText(consentText);
  const outcomeWords = useText(outcomeText);
  const query = useInstitutionsQuery();
  const hasMydata = useSession().user?.consents.mydata === true;
  const askedFor = route.params?.institutions?.split(',') ?? [];
  const institutions = query.currentData?.filter(({ id }) => askedFor.includes(id)) ?? [];
  const ids = institutions.map(({ id }) => id);
  const [terms, changeTerms] = useLinkTerms(ids);
  const [way, setWay] = useState<Way>('certificate');
  const [toApprove, setToApprove] = useState<string[]>([]);
  const linking = useLinking();
  const outcomes = ids.flatMap((id) => linking.outcomes[id] ?? []);

  async function signInAtBanks(chosen: string[]): Promise<void> {
    const [only] = chosen;
    if (!only || chosen.length > 1) return linking.awaitSignIns(chosen);
    const wentThrough = await linking.signIn(only);
    if (wentThrough || ids.length > 1) return;
    linking.reset();
    showToast(outcomeWords.cancelled, 'neutral');
  }

  const termsCard = <TermsCard terms={terms} onChange={changeTerms} />;
  const approvalSheet = (
    <ApprovalSheet
      visible={toApprove.length > 0}
      request={{ purpose: 'link', institutionIds: toApprove, consent: terms }}
      onClose={() => setToApprove([])}
      onApproved={(approvalId) => {
        setToApprove([]);
        void linking.follow(toApprove, approvalId);
      }}
    >
      {/* After a failure at the institution's page, the terms have yet to be asked. */}
      {way === 'bankPage' ? termsCard : <Text color="muted">{text.ways(toApprove.length)}</Text>}
    </ApprovalSheet>
  );

  if (outcomes.length > 0) {
    // Linked ones are long and need nothing, so they would push the others out of sight.
    const isLinked = (id: string): number => Number(linking.outcomes[id]?.status === 'linked');
    const ordered = [...institutions].sort((one, other) => isLinked(one.id) - isLinked(other.id));
    const seeAssets = (): void => navigation.popTo('Tabs', { screen: 'Assets' });
    return (
      <Page
        key="outcomes"
        title={outcomeWords.title}
        footer={<Button label={outcomeWords.done} onPress={seeAssets} />}
      >
        <OutcomeHeading outcomes={outcomes} />
        {ordered.map((institution) => (
          <OutcomeCard
            key={institution.id}
            institution={institution}
            outcome={linking.outcomes[institution.id] ?? { status: 'needs_sign_in' }}
            onSignIn={() => linking.signIn(institution.id)}
            onRetry={(approvalId) => linking.retry(institution.id, approvalId)}
            onUseCertificate={() => setToApprove([institution.id])}
          />
        ))}
        {approvalSheet}
      </Page>
    );
  }

  const footer = ids.length > 0 && (
    <Button
      label={way === 'certificate' ? text.agree : text.withBankPage}
      needsNetwork
      disabled={!hasMydata}
      onPress={() => (way === 'certificate' ? setToApprove(ids) : signInAtBanks(ids))}
    />
  );
  const choose = { label: text.choose, onPress: () => navigation.replace('LinkInstitution') };
  return (
    <Page title={text.title} footer={footer}>
      <QueryState query={query}>
        {() =>
          ids.length === 0 ? (
            <EmptyState icon="business" title={text.nothingChosen} action={choose} />
          ) : (
            <>
              {!hasMydata && <MydataConsentCard />}
              <ConsentSummary institutions={institutions} />
              <WayCard way={way} institutionCount={ids.length} onChange={setWay} />
              {way === 'certificate' && termsCard}
            </>
          )
        }
      </QueryState>
      {approvalSheet}
    </Page>
  );
}
