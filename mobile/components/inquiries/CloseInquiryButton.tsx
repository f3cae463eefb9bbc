import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { ConfirmSheet } from '@/components/base/Sheet';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useCloseInquiryMutation } from '@/services/api/inquiries';
import { inquiryText } from './words';

export function CloseInquiryButton({ id }: { id: string }): ReactElement {
  const text = useText(inquiryText);
  const toastFailure = useFailureToast();
  const [isAsking, setAsking] = useState(false);
  const [close, { isLoading }] = useCloseInquiryMutation();
  return (
    <>
      <Button variant="secondary" label={text.close} needsNetwork onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={text.closeTitle}
        message={text.closeMessage}
        confirmLabel={text.closeConfirm}
        loading={isLoading}
        needsNetwork
        onConfirm={() =>
          close({ params: { id } })
            .unwrap()
            .then(() => setAsking(false), toastFailure)
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
