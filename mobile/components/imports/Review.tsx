import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button, IconButton } from '@/components/base/Button';
import { isWaiting, type ChosenFile } from '@/hooks/imports/chosen-files';
import type { ImportFlow } from '@/hooks/imports/useImport';
import { useText } from '@/hooks/useText';
import { isRefusal } from '@/services/http/failure';
import { ReadFileCard, UnreadFileCard } from './FileCard';
import { QuestionSheet } from './QuestionSheet';
import { ReviewHeading } from './ReviewHeading';
import { importText } from './words';

/** One question at a time, and none while another file's password may yet answer it. */
function fileToAskAbout(files: ChosenFile[], putOff: string[]): ChosenFile | undefined {
  const open = files.filter(({ id, question }) => question && !putOff.includes(id));
  return files.some(isWaiting) ? open.find(isWaiting) : open[0];
}

/** The chosen files, each with what was found in it or what it still needs. */
export function Review({ flow }: { flow: ImportFlow }): ReactElement {
  const { files, outcomes, isSaving } = flow;
  const text = useText(importText);
  const [putOff, setPutOff] = useState<string[]>([]);
  const asked = fileToAskAbout(files, putOff);
  const allBut = (id?: string): string[] => files.map((it) => it.id).filter((it) => it !== id);

  const cardOf = (file: ChosenFile, index: number): ReactElement => {
    const outcome = outcomes?.[index] ?? file.outcome;
    const removal = (
      <IconButton
        icon="close"
        tone="neutral"
        label={text.remove(file.fileName)}
        disabled={isSaving}
        onPress={() => flow.remove(file.id)}
      />
    );
    return outcome ? (
      <ReadFileCard
        key={file.id}
        outcome={outcome}
        isSettled={outcomes !== undefined}
        isAlone={files.length === 1}
        removal={removal}
      />
    ) : (
      <UnreadFileCard
        key={file.id}
        file={file}
        removal={removal}
        onAsk={() => setPutOff(allBut(file.id))}
        onRetry={() => flow.answer(file.id, {})}
      />
    );
  };

  return (
    <>
      <ReviewHeading flow={flow} />
      {files.map(cardOf)}
      <Button
        variant="text"
        icon="add"
        label={text.pickMore}
        disabled={isSaving}
        onPress={flow.pick}
      />
      {asked && (
        <QuestionSheet
          key={asked.id}
          file={asked}
          onAnswer={(answer) => flow.answer(asked.id, answer)}
          onClose={() => setPutOff(allBut())}
        />
      )}
    </>
  );
}

export function ReviewFooter({ flow }: { flow: ImportFlow }): ReactElement {
  const { files, outcomes, saveFailure, isSaving } = flow;
  const text = useText(importText);
  return (
    <>
      {saveFailure &&
        (isRefusal(saveFailure) ? (
          <Banner tone="danger" title={text.saveRefused} message={saveFailure.message} />
        ) : (
          <Banner
            tone="danger"
            title={text.saveUnknown}
            message={`${saveFailure.message} ${text.saveAgainIsSafe}`}
          />
        ))}
      <Button
        label={text.save(files.length)}
        disabled={!outcomes}
        loading={isSaving}
        needsNetwork
        onPress={flow.save}
      />
    </>
  );
}
