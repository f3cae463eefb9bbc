import type { Institution } from '@csf/contract/institutions/schemas';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Divider } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { WithAside } from '@/components/base/WithAside';
import { baseText } from '@/components/base/words';
import type { Outcome } from '@/hooks/links/useLinking';
import { useLiveLink } from '@/hooks/links/useLiveLink';
import { useLanguage, useText } from '@/hooks/useText';
import { isRefusal } from '@/services/http/failure';
import { institutionNameIn } from '@/utils/institution';
import { HistoryProgressList } from './HistoryProgressList';
import { Monogram } from '@/components/base/Monogram';
import { outcomeText } from './outcome-words';
import { PendingCards } from './PendingCards';

function LinkedCard({
  institution,
  linkId,
}: {
  institution: Institution;
  linkId: string | null;
}): ReactElement {
  const text = useText(outcomeText);
  const link = useLiveLink(linkId).currentData;
  const name = institutionNameIn(useLanguage(), institution);
  return (
    <Card role="group" aria-label={name}>
      <Row
        leading={<Monogram institution={institution} />}
        title={name}
        subtitle={
          (link && text.held(link.accounts.length, link.cards.length)) || text.status.linked
        }
        trailing={<Icon name="checkmark-circle" tone="success" size={26} />}
      />
      {link && (
        <>
          <PendingCards link={link} />
          <Divider />
          <HistoryProgressList items={[...link.accounts, ...link.cards]} />
        </>
      )}
    </Card>
  );
}

interface OutcomeCardProps {
  institution: Institution;
  outcome: Outcome;
  onSignIn: () => void;
  onRetry: (approvalId: string) => void;
  /** Asks for a new approval. */
  onUseCertificate: () => void;
}

function Failed(props: OutcomeCardProps & { outcome: { status: 'failed' } }): ReactElement {
  const { failure, approvalId } = props.outcome;
  const text = useText(outcomeText);
  const base = useText(baseText);
  // A refused approval will be refused again, so the member is asked for a new one.
  const retryApproved = (id: string): void =>
    isRefusal(failure) ? props.onUseCertificate() : props.onRetry(id);
  return (
    <>
      <Banner tone="danger" message={failure.message} />
      {failure.code !== 'bank_page_unavailable' && (
        <Button
          variant="secondary"
          compact
          needsNetwork
          label={base.retry}
          onPress={() => (approvalId ? retryApproved(approvalId) : props.onSignIn())}
        />
      )}
      {!approvalId && (
        <Button
          variant="text"
          compact
          needsNetwork
          label={text.useCertificate}
          onPress={props.onUseCertificate}
        />
      )}
    </>
  );
}

export function OutcomeCard(props: OutcomeCardProps): ReactElement {
  const { institution, outcome } = props;
  const text = useText(outcomeText);
  const name = institutionNameIn(useLanguage(), institution);
  const { tones } = useTheme();
  if (outcome.status === 'linked')
    return <LinkedCard institution={institution} linkId={outcome.linkId} />;

  const asides = {
    needs_sign_in: <Button compact needsNetwork label={text.signIn} onPress={props.onSignIn} />,
    linking: <ActivityIndicator aria-hidden color={tones.primary.fill} />,
    nothing_held: <Icon name="remove-circle" tone="neutral" size={26} />,
    failed: <Icon name="alert-circle" tone="danger" size={26} />,
  };
  return (
    <Card role="group" aria-label={name}>
      <WithAside aside={asides[outcome.status]}>
        <Row
          leading={<Monogram institution={institution} />}
          title={name}
          subtitle={text.status[outcome.status]}
        />
      </WithAside>
      {outcome.status === 'failed' && <Failed {...props} outcome={outcome} />}
    </Card>
  );
}
