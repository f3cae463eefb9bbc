import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { useState, type ReactElement } from 'react';
import { approvalText } from '@/components/approvals/words';
import { Card } from '@/components/base/Card';
import { Fact } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { Disclosure } from './Disclosure';
import { recordText } from './request-words';
import { Timeline } from './Timeline';

/** When a request did what, and the consent under which it was sent. */
export function RequestRecord({ request }: { request: RaiseRequest }): ReactElement {
  const text = useText(recordText);
  const { appTitle, fileTitle } = useText(approvalText);
  const { consent } = request;
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <Card title={text.title} action={{ label: text.consent, onPress: () => setOpen(true) }}>
      <Timeline request={request} />
      <Sheet visible={isOpen} title={text.consent} onClose={() => setOpen(false)}>
        <Fact
          label={request.automatic ? text.standingSince : text.approvedAt}
          value={format.dateTime(consent.at)}
        />
        <Fact label={text.validUntil} value={format.day(consent.validUntil)} />
        <Fact label={text.method} value={consent.method === 'app' ? appTitle : fileTitle} />
        <Disclosure disclosures={consent.disclosures} bureaus={consent.bureaus} />
      </Sheet>
    </Card>
  );
}
