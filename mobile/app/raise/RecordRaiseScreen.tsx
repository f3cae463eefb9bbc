import type { ReactElement } from 'react';
import { StoredEntry } from '@/components/form/StoredEntry';
import { recordFormText } from '@/components/raise/direct-words';
import { RecordedRaiseForm } from '@/components/raise/RecordedRaiseForm';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useRecordedRaisesQuery } from '@/services/api/raise';

export function RecordRaiseScreen({ navigation, route }: ScreenProps<'RecordRaise'>): ReactElement {
  const text = useText(recordFormText);
  const { id, renew } = route.params ?? {};
  const namedId = id ?? renew;
  const query = useRecordedRaisesQuery(undefined, { skip: !namedId });
  const leave = (): void => navigation.popTo('Raise');
  if (!namedId) return <RecordedRaiseForm onDone={leave} />;
  const found = query.currentData?.items.find((raise) => raise.id === namedId);
  return (
    <StoredEntry key={namedId} title={text.editTitle} query={query} found={found}>
      {(raise) => (
        <RecordedRaiseForm {...(id ? { edited: raise } : { renewed: raise })} onDone={leave} />
      )}
    </StoredEntry>
  );
}
