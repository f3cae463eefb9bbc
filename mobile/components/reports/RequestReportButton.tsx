import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { showToast } from '@/components/base/Toast';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useRequestReportMutation } from '@/services/api/reports';
import { reportText } from './words';

export function RequestReportButton({ disabled }: { disabled: boolean }): ReactElement {
  const text = useText(reportText);
  const toastFailure = useFailureToast();
  const [request, { isLoading }] = useRequestReportMutation();
  return (
    <Button
      label={text.request}
      needsNetwork
      disabled={disabled}
      loading={isLoading}
      onPress={() =>
        request()
          .unwrap()
          .then(() => showToast(text.requested), toastFailure)
      }
    />
  );
}
