import type { Watch } from '@csf/contract/credit/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Toggle } from '@/components/form/Toggle';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { useSetWatchMutation } from '@/services/api/credit';
import { watchText } from './watch-words';

function WatchToggle({ watch }: { watch: Watch }): ReactElement {
  const text = useText(watchText);
  const format = useFormat();
  const isOnline = useOnline();
  const toastFailure = useFailureToast();
  const [setWatch, { isLoading }] = useSetWatchMutation();
  return (
    <Toggle
      label={text.label}
      description={watch.nextCheckAt ? text.on(format.dateTime(watch.nextCheckAt)) : text.off}
      value={watch.enabled}
      disabled={isLoading || !isOnline}
      onChange={(enabled) => void setWatch({ body: { enabled } }).unwrap().catch(toastFailure)}
    />
  );
}

export function WatchCard({ watch }: { watch: Watch }): ReactElement {
  const text = useText(watchText);
  const { navigate } = useNavigation();
  return (
    <Card gap="xs">
      {useOffering().has('bureau') && <WatchToggle watch={watch} />}
      <Button variant="text" compact label={text.unknown} onPress={() => navigate('NotMe')} />
    </Card>
  );
}
