import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Steps } from '@/components/base/Steps';
import { DisputesCard } from '@/components/credit/DisputesCard';
import { FraudServicesCard } from '@/components/credit/FraudServicesCard';
import { notMeText } from '@/components/credit/watch-words';
import { useDisputes } from '@/hooks/credit/useDisputes';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useGoBack } from '@/navigation/useGoBack';

export function NotMeScreen({ navigation }: ScreenProps<'NotMe'>): ReactElement {
  const text = useText(notMeText);
  const goBack = useGoBack();
  const disputes = useDisputes();
  const done = disputes.listed.some(({ dispute }) => dispute === 'open') && (
    <Button
      label={text.done}
      loading={disputes.isSaving}
      needsNetwork
      onPress={() => disputes.markReported(() => navigation.isFocused() && goBack())}
    />
  );
  return (
    <Page title={text.title} footer={done}>
      {disputes.listed.length > 0 && <DisputesCard disputes={disputes} />}
      <Card title={text.first}>
        <Steps steps={text.steps} />
      </Card>
      <FraudServicesCard group="call" />
      <FraudServicesCard group="block" />
      <FraudServicesCard group="look" />
    </Page>
  );
}
