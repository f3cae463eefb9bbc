import type { ImportOutcome } from '@csf/contract/imports/schemas';
import type { ReactElement } from 'react';
import { Divider, Stack } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { EmptyState } from '@/components/base/States';
import { useFileLabels } from '@/hooks/imports/useFileLabels';
import { totalAdded } from '@/hooks/imports/usePreview';
import { useText } from '@/hooks/useText';
import { CreditFacts } from './FileContents';
import { SourceMark } from './SourceMark';
import { importText } from './words';

export function Saved({ outcomes }: { outcomes: ImportOutcome[] }): ReactElement {
  const text = useText(importText);
  const labels = useFileLabels();
  const added = totalAdded(outcomes);
  return (
    <EmptyState icon="checkmark" tone="success" title={text.saved(added)} message={text.savedHelp}>
      <Divider />
      {outcomes.map((outcome, index) => (
        <Stack key={index} gap="xs">
          <Row
            leading={
              <SourceMark institutionId={outcome.institutionId} isApp={outcome.kind === 'app'} />
            }
            title={labels.source(outcome)}
            subtitle={text.added(outcome.added)}
          />
          <CreditFacts outcome={outcome} />
        </Stack>
      ))}
    </EmptyState>
  );
}
