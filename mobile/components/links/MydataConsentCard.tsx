import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useSaveConsentsMutation } from '@/services/api/members';
import { consentText } from './consent-words';

/** Offers the missing consent where it is needed, so that the choice of banks is not lost. */
export function MydataConsentCard(): ReactElement {
  const text = useText(consentText);
  const toastFailure = useFailureToast();
  const [save, { isLoading }] = useSaveConsentsMutation();
  return (
    <Card>
      <Row icon="key" title={text.mydata} subtitle={text.mydataHelp} />
      <Button
        label={text.agreeToMydata}
        loading={isLoading}
        needsNetwork
        onPress={() =>
          save({ body: { mydata: true } })
            .unwrap()
            .catch(toastFailure)
        }
      />
    </Card>
  );
}
