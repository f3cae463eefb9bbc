import { OPEN_ITEM_STATUSES, isItemOpen } from '@csf/contract/raise/outcomes';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { sumOf } from '@csf/contract/sums';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { ProgressBar } from '@/components/base/ProgressBar';
import { Heading, Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { ItemRow } from './ItemRow';
import { waitText } from './request-words';
import { RequestRecord } from './RequestRecord';

/** Each item has its three stages, and the request one step at each end. */
function shareDone({ progress }: RaiseRequest): number {
  const stages = OPEN_ITEM_STATUSES.length;
  const done = sumOf(progress, ({ status }) =>
    isItemOpen(status) ? OPEN_ITEM_STATUSES.indexOf(status) : stages,
  );
  return (done + 1) / (progress.length * stages + 2);
}

function headingOf({ progress, consent }: RaiseRequest, text: typeof waitText.ko): string {
  if (progress.some(({ submittedAt }) => submittedAt)) return text.reviewing(consent.bureau);
  const isSending = progress.some(({ status }) => status === 'submitting');
  return isSending ? text.submitting(consent.bureau) : text.collecting;
}

export function RequestProgress({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(waitText);
  return (
    <>
      <Card gap="lg">
        <Stack gap="xs">
          <Heading aria-live="polite">{headingOf(request, text)}</Heading>
          <Text variant="small" color="muted">
            {text.wait}
          </Text>
        </Stack>
        <ProgressBar value={shareDone(request)} label={text.progress} />
      </Card>
      <RequestRecord request={request} />
      <Card gap="sm">
        {request.progress.map((progress) => (
          <ItemRow key={progress.item} progress={progress} />
        ))}
      </Card>
    </>
  );
}
