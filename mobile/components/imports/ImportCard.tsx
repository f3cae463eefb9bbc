import type { ImportRecord } from '@csf/contract/imports/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline, Stack } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { ConfirmSheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/base/Toast';
import { useFileLabels } from '@/hooks/imports/useFileLabels';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useUndoImportMutation } from '@/services/api/imports';
import { Findings } from './Findings';
import { SourceMark } from './SourceMark';
import { importText } from './words';

/** A past import, which can be undone. */
export function ImportCard({ record }: { record: ImportRecord }): ReactElement | null {
  const text = useText(importText);
  const format = useFormat();
  const labels = useFileLabels();
  const toastFailure = useFailureToast();
  const [undoImport, undoing] = useUndoImportMutation();
  const [isAsking, setAsking] = useState(false);
  if (undoing.isSuccess) return null;

  function undo(): void {
    // Closed first, since a toast shown in the sheet would go with it.
    setAsking(false);
    undoImport({ params: { id: record.id } })
      .unwrap()
      .then(() => showToast(text.undone), toastFailure);
  }
  const heading = (
    <Row
      leading={<SourceMark institutionId={record.institutionId} isApp={record.kind === 'app'} />}
      title={labels.source(record)}
      subtitle={labels.period(record.period)}
    />
  );
  return (
    <Card gap="sm">
      {heading}
      <Findings findings={record.findings} />
      <Inline>
        <Stack gap="none" grow>
          <Text variant="caption" color="muted">
            {record.fileName}
          </Text>
          <Text variant="caption" color="subtle">
            {text.importedAt(record.rows, format.dateTime(record.createdAt))}
          </Text>
        </Stack>
        <Button
          variant="text"
          compact
          label={text.undo}
          aria-label={text.undoNamed(record.fileName)}
          needsNetwork
          loading={undoing.isLoading}
          onPress={() => setAsking(true)}
        />
      </Inline>
      <ConfirmSheet
        visible={isAsking}
        title={text.undoTitle}
        message={text.undoMessage}
        confirmLabel={text.confirmUndo}
        destructive
        needsNetwork
        onConfirm={undo}
        onClose={() => setAsking(false)}
      >
        {heading}
      </ConfirmSheet>
    </Card>
  );
}
