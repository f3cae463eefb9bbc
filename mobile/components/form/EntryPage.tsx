import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { ConfirmSheet } from '@/components/base/Sheet';
import { useText } from '@/hooks/useText';
import { useGoBack } from '@/navigation/useGoBack';
import { LeaveGuard } from './LeaveGuard';
import { SubmitOnEnter } from './SubmitOnEnter';
import { formText } from './words';

/** What a form's hook gives for something that the member types in, changes and deletes. */
export interface Entry {
  /** Left out where it can only be deleted. */
  save?: () => void;
  remove: () => void;
  isBusy: boolean;
  isDirty: boolean;
  /** Saved or deleted. */
  isDone: boolean;
}

interface EntryPageProps {
  title: string;
  entry: Entry;
  /** Left out for a new entry. */
  removal?: { label: string; question: string; message: string; confirm?: string };
  /** In place of going back, where the screen before shows what was deleted. */
  onDone?: () => void;
  children: ReactNode;
}

/** Saves from its footer, asks before deleting or dropping typed text, and goes back when done. */
export function EntryPage({
  title,
  entry,
  removal,
  onDone,
  children,
}: EntryPageProps): ReactElement {
  const text = useText(formText);
  const [isAsking, setAsking] = useState(false);
  const { save, isBusy, isDone } = entry;
  const goBack = useGoBack();
  const leave = useEffectEvent(onDone ?? goBack);
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);
  return (
    <Page
      title={title}
      footer={save && <Button label={text.save} needsNetwork loading={isBusy} onPress={save} />}
    >
      <SubmitOnEnter value={save}>{children}</SubmitOnEnter>
      {removal && (
        <>
          <Button
            variant="text"
            icon="trash"
            label={removal.label}
            onPress={() => setAsking(true)}
          />
          <ConfirmSheet
            visible={isAsking && !isDone}
            title={removal.question}
            message={removal.message}
            confirmLabel={removal.confirm ?? text.delete}
            destructive
            needsNetwork
            loading={isBusy}
            onConfirm={entry.remove}
            onClose={() => setAsking(false)}
          />
        </>
      )}
      <LeaveGuard when={entry.isDirty && !isDone} />
    </Page>
  );
}
