import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Steps } from '@/components/base/Steps';
import { FraudServicesCard } from '@/components/credit/FraudServicesCard';
import { notMeText } from '@/components/credit/watch-words';
import { homeText } from '@/components/home/words';
import { useFindingDetails } from '@/hooks/credit/useFindingDetails';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useDismissNoticeMutation, useHomeQuery } from '@/services/api/home';

export function NotMeScreen({ navigation, route }: ScreenProps<'NotMe'>): ReactElement {
  const text = useText(notMeText);
  const titles = useText(homeText).notice;
  const detailsOf = useFindingDetails();
  const toastFailure = useFailureToast();
  const [dismiss, { isLoading }] = useDismissNoticeMutation();
  const notice = useHomeQuery().currentData?.notices.find(({ id }) => id === route.params?.notice);

  // The alert stays on Home until now, so that an interrupted member finds the way back.
  const done = notice && (
    <Button
      label={text.done}
      loading={isLoading}
      needsNetwork
      onPress={() =>
        dismiss({ params: { id: notice.id } })
          .unwrap()
          .then(() => navigation.isFocused() && navigation.goBack(), toastFailure)
      }
    />
  );
  return (
    <Page title={text.title} footer={done}>
      {notice && (
        <Banner tone="warning" title={titles[notice.kind]} message={detailsOf(notice) ?? ''} />
      )}
      <Card title={text.first}>
        <Steps steps={text.steps} />
      </Card>
      <FraudServicesCard group="call" />
      <FraudServicesCard group="block" />
      <FraudServicesCard group="look" />
    </Page>
  );
}
