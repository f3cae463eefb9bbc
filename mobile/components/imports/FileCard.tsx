import { wordError } from '@csf/contract/errors';
import type { ImportOutcome } from '@csf/contract/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { baseText } from '@/components/base/words';
import type { ChosenFile } from '@/hooks/imports/chosen-files';
import { useFileLabels } from '@/hooks/imports/useFileLabels';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { isRefusal } from '@/services/http/failure';
import { CreditFacts, FileContents } from './FileContents';
import { Findings } from './Findings';
import { SourceMark } from './SourceMark';
import { importText } from './words';

interface ReadFileCardProps {
  outcome: ImportOutcome;
  /** False until the files have been compared with each other, when `added` may still be too high. */
  isSettled: boolean;
  isAlone: boolean;
  removal: ReactElement;
}

export function ReadFileCard(props: ReadFileCardProps): ReactElement {
  const { outcome, isSettled, isAlone, removal } = props;
  const text = useText(importText);
  const format = useFormat();
  const { space } = useTheme();
  const labels = useFileLabels();
  const [isOpen = isAlone, setOpen] = useState<boolean>();
  const isCard = outcome.accounts.length === 0 && outcome.cards.length > 0;
  const rows = text.rowCount(outcome.rows);
  const news =
    outcome.added === outcome.rows
      ? text.allNew(rows)
      : text.someNew(rows, text.rowCount(outcome.added));
  return (
    <Card gap="sm" role="group" aria-label={outcome.fileName} style={{ paddingBottom: space.xs }}>
      <Row
        leading={
          <SourceMark institutionId={outcome.institutionId} isApp={outcome.kind === 'app'} />
        }
        title={labels.source(outcome)}
        subtitle={labels.period(outcome.period)}
        trailing={removal}
      />
      <Fact label={text.rows} value={isSettled && outcome.rows > 0 ? news : rows} />
      <Fact label={isCard ? text.cardIn : text.moneyIn} value={format.won(outcome.moneyIn)} />
      <Fact label={isCard ? text.cardOut : text.moneyOut} value={format.won(outcome.moneyOut)} />
      <CreditFacts outcome={outcome} />
      <Findings findings={outcome.findings} />
      {isOpen && (
        <>
          <FileContents outcome={outcome} />
          <Text variant="caption" color="subtle">
            {outcome.fileName}
          </Text>
        </>
      )}
      <Button
        variant="text"
        compact
        label={isOpen ? text.fewerDetails : text.details}
        onPress={() => setOpen(!isOpen)}
      />
    </Card>
  );
}

interface UnreadFileCardProps {
  file: ChosenFile;
  removal: ReactElement;
  onAsk: () => void;
  onRetry: () => void;
}

/** A file that is being read, waits for an answer, or was refused. */
export function UnreadFileCard({
  file,
  removal,
  onAsk,
  onRetry,
}: UnreadFileCardProps): ReactElement {
  const { fileName, failure, problem } = file;
  const text = useText(importText);
  const { retry } = useText(baseText);
  const language = useLanguage();
  const question = failure && file.question && text.questions[file.question];
  const unpickable =
    problem === 'unreadable' ? text.unreadable : problem && wordError(problem, language);
  const trouble = question ? undefined : (failure?.message ?? unpickable);
  const retrying = { label: retry, needsNetwork: true, onPress: onRetry };
  return (
    <Card gap="sm" role="group" aria-label={fileName}>
      <Row
        icon={question && file.question === 'password' ? 'lock-closed' : 'document-text'}
        tone={trouble ? 'danger' : question ? 'warning' : 'neutral'}
        title={fileName}
        subtitle={trouble ? undefined : (question?.status ?? text.waiting)}
        trailing={removal}
      />
      {question && <Button variant="secondary" compact label={question.action} onPress={onAsk} />}
      {trouble !== undefined && (
        <Banner
          tone="danger"
          message={trouble}
          action={failure && !isRefusal(failure) ? retrying : undefined}
        />
      )}
    </Card>
  );
}
