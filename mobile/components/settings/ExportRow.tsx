import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Row } from '@/components/base/Row';
import { showToast } from '@/components/base/Toast';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useExportDataMutation, type ExportOutcome } from '@/services/api/export';
import { exportText } from './words';

export function ExportRow(): ReactElement {
  const text = useText(exportText);
  const toastFailure = useFailureToast();
  const [exportData, { isLoading }] = useExportDataMutation();

  function tell(outcome: ExportOutcome): void {
    if (outcome === 'saved') showToast(text.saved);
    if (outcome === 'unwritable') showToast(text.unwritable, 'danger');
  }

  return (
    <Row
      icon="download"
      tone="neutral"
      title={text.title}
      subtitle={isLoading ? text.preparing : text.about}
      trailing={isLoading ? <ActivityIndicator aria-label={text.preparing} /> : undefined}
      disabled={isLoading}
      onPress={() => exportData().unwrap().then(tell, toastFailure)}
    />
  );
}
