import type { Notice } from '@csf/contract/notices/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import { useFindingDetails } from '@/hooks/credit/useFindingDetails';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useDisputeMutation } from '@/services/api/credit';
import { useDismissNoticeMutation } from '@/services/api/home';
import { isFailure } from '@/services/http/failure';
import { homeText } from './words';

/** Someone else may have taken it in the member's name. */
export function isNewHolding({ kind }: Notice): boolean {
  return kind === 'new_loan' || kind === 'new_card';
}

export function HoldingAlert({ notice }: { notice: Notice }): ReactElement {
  const text = useText(homeText);
  const { space } = useTheme();
  const { navigate } = useNavigation();
  const detailsOf = useFindingDetails();
  const toastFailure = useFailureToast();
  const [dismiss, { isLoading }] = useDismissNoticeMutation();
  const [dispute] = useDisputeMutation();
  const { id, kind, holding } = notice;

  function close(): void {
    dismiss({ params: { id } }).unwrap().catch(toastFailure);
  }

  // What to do is shown at once, offline too. The alert stays until the server has the answer.
  function disown(): void {
    navigate('NotMe');
    if (!holding?.id) return close();
    dispute({ params: { id: holding.id }, body: { state: 'open' } })
      .unwrap()
      .catch((error: unknown) => {
        const isNoLongerListed = isFailure(error) && error.code === 'not_found';
        if (isNoLongerListed) close();
        else toastFailure(error);
      });
  }

  return (
    <Banner tone="warning" title={text.notice[kind]} message={detailsOf(notice) ?? ''}>
      <Inline wrap style={{ marginLeft: -space.xs, marginVertical: -space.sm }}>
        <Button variant="text" compact label={text.notMe} onPress={disown} />
        <Button
          variant="text"
          compact
          label={text.wasMe}
          loading={isLoading}
          needsNetwork
          onPress={close}
        />
      </Inline>
    </Banner>
  );
}
