import { useEffect, useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { ConfirmSheet } from '@/components/base/Sheet';
import { EmptyState, QueryState } from '@/components/base/States';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { formText } from '@/components/form/words';
import { SubmitOnEnter } from '@/components/form/SubmitOnEnter';
import { recordFormText } from '@/components/raise/direct-words';
import { RecordedRaiseFields } from '@/components/raise/RecordedRaiseFields';
import { raiseText } from '@/components/raise/words';
import { useRecordedRaiseForm, type RecordedRaiseStart } from '@/hooks/raise/useRecordedRaiseForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useRecordedRaisesQuery } from '@/services/api/raise';

type Navigation = Pick<ScreenProps<'RecordRaise'>, 'navigation'>;

function FormPage({ navigation, ...start }: RecordedRaiseStart & Navigation): ReactElement {
  const text = useText(recordFormText);
  const formWords = useText(formText);
  const { form, save, remove, isBusy, isDone } = useRecordedRaiseForm(start);
  const [isConfirming, setConfirming] = useState(false);
  useEffect(() => {
    if (isDone) navigation.popTo('Raise');
  }, [isDone, navigation]);
  const { edited } = start;
  return (
    <Page
      title={edited ? text.editTitle : text.title}
      right={
        edited && (
          <IconButton icon="trash" label={text.delete} onPress={() => setConfirming(true)} />
        )
      }
      footer={
        <Button label={formWords.save} needsNetwork loading={form.isSubmitting} onPress={save} />
      }
    >
      <SubmitOnEnter value={save}>
        <RecordedRaiseFields control={form.control} />
      </SubmitOnEnter>
      <ConfirmSheet
        visible={isConfirming && !isDone}
        title={text.deleteTitle}
        message={text.deleteMessage}
        confirmLabel={text.confirmDelete}
        destructive
        needsNetwork
        loading={isBusy}
        onConfirm={remove}
        onClose={() => setConfirming(false)}
      />
      <LeaveGuard when={form.formState.isDirty && !isDone} />
    </Page>
  );
}

export function RecordRaiseScreen({ navigation, route }: ScreenProps<'RecordRaise'>): ReactElement {
  const text = useText(recordFormText);
  const { title } = useText(raiseText);
  const { id, renew } = route.params ?? {};
  const query = useRecordedRaisesQuery(undefined, { skip: !id && !renew });
  const listed = query.currentData?.items.find((raise) => raise.id === (id ?? renew));
  // Kept once seen, so that the form outlives the record's deletion and can close itself.
  const [named, setNamed] = useState(listed);
  if (listed && listed.id !== named?.id) setNamed(listed);

  if (!id && !renew) return <FormPage navigation={navigation} />;
  if (named && id) return <FormPage navigation={navigation} edited={named} />;
  if (named) return <FormPage navigation={navigation} renewed={named} />;
  const back = { label: title, onPress: () => navigation.popTo('Raise') };
  return (
    <Page title={text.editTitle} query={query}>
      <QueryState query={query}>
        {() => <EmptyState icon="trash" title={text.gone} action={back} />}
      </QueryState>
    </Page>
  );
}
