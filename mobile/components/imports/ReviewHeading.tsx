import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Heading, Text } from '@/components/base/Text';
import { baseText } from '@/components/base/words';
import { isWaiting } from '@/hooks/imports/chosen-files';
import type { ImportFlow } from '@/hooks/imports/useImport';
import { totalAdded } from '@/hooks/imports/usePreview';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { CreditFacts } from './FileContents';
import { importText } from './words';

const LARGE_BYTES = 2 * 1024 * 1024;

interface StatusProps {
  title: string;
  lines: (string | false)[];
  children?: ReactNode;
}

function Status({ title, lines, children }: StatusProps): ReactElement {
  const message = lines.filter(Boolean).join(' ');
  return (
    <Card gap="sm" aria-live="polite">
      <Heading>{title}</Heading>
      {message !== '' && (
        <Text variant="small" color="muted">
          {message}
        </Text>
      )}
      {children}
    </Card>
  );
}

/** How far the reading is, what holds it up, or what saving would add. */
export function ReviewHeading({ flow }: { flow: ImportFlow }): ReactElement {
  const { files, outcomes, previewFailure } = flow;
  const text = useText(importText);
  const { retry } = useText(baseText);
  const isOnline = useOnline();
  const isLarge = files.some(({ size }) => size > LARGE_BYTES);

  if (flow.isSaving) return <Status title={text.saving} lines={[isLarge && text.large]} />;
  if (outcomes) {
    const added = totalAdded(outcomes);
    const known = outcomes.reduce((sum, file) => sum + file.rows, 0) - added;
    const [withCredit] = outcomes
      .filter(({ score, loans }) => score || loans.length > 0)
      .sort((one, other) => other.period.to.localeCompare(one.period.to));
    return (
      <Status
        title={added > 0 ? text.found(added) : text.nothingNew}
        lines={[known > 0 && text.known(known), !flow.saveFailure && text.notSavedYet]}
      >
        {outcomes.length > 1 && withCredit && <CreditFacts outcome={withCredit} />}
      </Status>
    );
  }
  if (previewFailure) {
    return (
      <Status title={text.notCompared} lines={[previewFailure.message]}>
        <Button
          variant="secondary"
          compact
          label={retry}
          needsNetwork
          onPress={flow.previewAgain}
        />
      </Status>
    );
  }

  const waiting = files.filter(isWaiting).length;
  const unread = files.filter(({ outcome }) => !outcome).length;
  if (waiting === 0 && unread > 0) {
    return <Status title={text.needsAttention(unread)} lines={[text.needsAttentionHelp]} />;
  }
  const done = files.length - unread;
  const doing = waiting > 0 ? text.reading : text.comparing;
  return (
    <Status title={isOnline ? doing : text.offline} lines={[isLarge && text.large]}>
      <ProgressBar
        value={(done + 0.5) / (files.length + 1)}
        label={text.readCount(done, files.length)}
      />
    </Status>
  );
}
