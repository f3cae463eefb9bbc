import type { Watch } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Toggle } from '@/components/form/Toggle';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { useSetWatchMutation } from '@/services/api/credit';
import { watchText } from './watch-words';

export function WatchCard({ watch }: { watch: Watch }): ReactElement {
  const text = useText(watchText);
  const format = useFormat();
  const isOnline = useOnline();
  const toastFailure = useFailureToast();
  const [setWatch, { isLoading }] = useSetWatchMutation();
  return (
    <Card>
      <Toggle
        label={text.label}
        description={watch.nextCheckAt ? text.on(format.dateTime(watch.nextCheckAt)) : text.off}
        value={watch.enabled}
        disabled={isLoading || !isOnline}
        onChange={(enabled) => void setWatch({ body: { enabled } }).unwrap().catch(toastFailure)}
      />
    </Card>
  );
}
