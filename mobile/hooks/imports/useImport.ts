import type { ImportOutcome, ImportReply } from '@csf/contract/imports/schemas';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useMemo, useReducer, useState } from 'react';
import { showToast } from '@/components/base/Toast';
import { importText } from '@/components/imports/words';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLanguage, useText } from '@/hooks/useText';
import { useSaveImportMutation, type Upload } from '@/services/api/imports';
import { pickStatements, readStatements } from '@/services/device/statement-picker';
import { isRefusal, toFailure, type Failure } from '@/services/http/failure';
import { applyChange, isWaiting, uploadOf, type Answer, type ChosenFile } from './chosen-files';
import { outcomesOf, totalAdded, usePreview, type Preview } from './usePreview';

export interface ImportFlow {
  files: ChosenFile[];
  /** What saving would do, in the files' order. Known once every file has been read. */
  outcomes: ImportOutcome[] | undefined;
  /** Why the files, each readable alone, could not be previewed together. */
  previewFailure: Failure | undefined;
  saveFailure: Failure | undefined;
  isSaving: boolean;
  saved: ImportOutcome[] | undefined;
  pick: () => Promise<void>;
  add: (assets: DocumentPickerAsset[]) => Promise<void>;
  remove: (id: string) => void;
  /** Reads the file again. An empty answer is a plain retry. */
  answer: (id: string, answer: Answer) => void;
  previewAgain: () => void;
  save: () => void;
  startOver: () => void;
}

function uploadOfAll([first, ...others]: ChosenFile[]): Upload | undefined {
  return first && [uploadOf(first), ...others.map(uploadOf)];
}

/** The files and their passwords live in this hook alone, and go when it does. */
export function useImport(): ImportFlow {
  const language = useLanguage();
  const text = useText(importText);
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const [files, change] = useReducer(applyChange, []);
  const [together, setTogether] = useState<Preview & { files: ChosenFile[] }>();
  const [saveImport, saving] = useSaveImportMutation();

  // One at a time, so that each file gets a verdict of its own.
  const next = files.find(isWaiting);
  const nextUpload = useMemo(() => next && uploadOfAll([next]), [next]);
  usePreview(nextUpload, (preview) => {
    if (!next) return;
    if ('failure' in preview) change({ type: 'stopped', id: next.id, failure: preview.failure });
    else change({ type: 'read', id: next.id, outcome: preview.outcomes[0] });
  });

  // Then all at once, since a row that two of them hold is new only once.
  const alone = files.flatMap(({ outcome }) => outcome ?? []);
  const areAllRead = files.length > 0 && alone.length === files.length;
  const joint = together?.files === files ? together : undefined;
  const upload = useMemo(() => uploadOfAll(files), [files]);
  usePreview(areAllRead && files.length > 1 && !joint ? upload : undefined, (preview) =>
    setTogether({ ...preview, files }),
  );
  const jointOutcomes = joint && 'outcomes' in joint ? joint.outcomes : undefined;

  function startOver(): void {
    change({ type: 'cleared' });
    setTogether(undefined);
    saving.reset();
  }

  async function add(assets: DocumentPickerAsset[]): Promise<void> {
    if (assets.length === 0) return;
    const picked = await readStatements(assets, files);
    saving.reset();
    const added = picked.map((file) => ({ ...file, id: nanoid(), wrongPasswords: [] }));
    change({ type: 'added', files: added });
  }

  /** For a member who left while it was saving. */
  function tellOutcome(reply: ImportReply | undefined, error: unknown): void {
    if (reply) return showToast(text.saved(totalAdded(outcomesOf(reply))), 'success');
    const failure = toFailure(error, language);
    showToast(isRefusal(failure) ? failure.message : text.saveUnknown, 'danger');
  }

  async function save(): Promise<void> {
    if (!upload) return;
    // The same files give the same key, so a retry after a lost reply stores them once.
    const key = files.map(({ id }) => id).join('');
    const { data, error } = await saveImport({ files: upload, key });
    if (!navigation.isFocused()) tellOutcome(data, error);
    if (!data) return;
    change({ type: 'cleared' });
    setTogether(undefined);
  }

  return {
    files,
    outcomes: areAllRead && files.length === 1 ? alone : jointOutcomes,
    previewFailure: joint && 'failure' in joint ? joint.failure : undefined,
    saveFailure: saving.error && toFailure(saving.error, language),
    isSaving: saving.isLoading,
    saved: saving.data && outcomesOf(saving.data),
    pick: () => pickStatements().then(add).catch(toastFailure),
    add,
    remove(id) {
      saving.reset();
      change({ type: 'removed', id });
    },
    answer: (id, answer) => change({ type: 'answered', id, answer }),
    previewAgain: () => setTogether(undefined),
    save,
    startOver,
  };
}
