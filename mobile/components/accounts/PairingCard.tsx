import type { PairingQuestion, PairingSide } from '@csf/contract/accounts/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { useAnswerPairingMutation } from '@/services/api/accounts';
import { institutionNameIn } from '@/utils/institution';
import { assetsText } from './assets-words';

function Side({ side }: { side: PairingSide }): ReactElement {
  const format = useFormat();
  const language = useLanguage();
  const { type, name, maskedNumber, balance, source, asOf } = side;
  const institution = findInstitution(side.institutionId ?? '');
  const details = [institution && institutionNameIn(language, institution), maskedNumber];
  return (
    <Row
      icon={type === 'card' ? 'card' : 'wallet'}
      title={name}
      subtitle={details.filter(Boolean).join(' · ') || undefined}
      value={balance === null ? undefined : format.won(balance)}
      footnote={<AsOf freshness={{ sources: [source], asOf, gaps: [] }} brief="all" />}
    />
  );
}

/** Key it by the pair, so that an answered one stays disabled until the next takes its place. */
export function PairingCard({ first, second }: PairingQuestion): ReactElement {
  const text = useText(assetsText).pairing;
  const toastFailure = useFailureToast();
  const [answer, { isLoading, isSuccess }] = useAnswerPairingMutation();
  const choice = (isSame: boolean): ReactElement => (
    <Stack style={{ flexGrow: 1 }}>
      <Button
        variant={isSame ? 'primary' : 'secondary'}
        compact
        needsNetwork
        label={isSame ? text.same : text.different}
        disabled={isLoading || isSuccess}
        onPress={() =>
          answer({ body: { firstId: first.id, secondId: second.id, isSame } })
            .unwrap()
            .catch(toastFailure)
        }
      />
    </Stack>
  );
  return (
    <Card title={text.questions[first.type]} gap="sm">
      <Text variant="small" color="muted">
        {text.help}
      </Text>
      <Side side={first} />
      <Side side={second} />
      <Inline wrap>
        {choice(false)}
        {choice(true)}
      </Inline>
    </Card>
  );
}
