import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useText } from '@/hooks/useText';
import { notMeText } from './watch-words';

interface Service {
  name: keyof typeof notMeText.ko.services;
  phone?: string;
  host?: string;
}

const SERVICES: Record<'call' | 'block' | 'look', Service[]> = {
  call: [
    { name: 'police', phone: '112' },
    { name: 'regulator', phone: '1332' },
  ],
  block: [
    { name: 'loans' },
    { name: 'accounts', host: 'www.payinfo.or.kr' },
    { name: 'exposed', host: 'pd.fss.or.kr' },
    { name: 'phones', host: 'www.msafer.or.kr' },
  ],
  look: [{ name: 'debts', host: 'www.credit4u.or.kr' }],
};

function ServiceRow({ name, phone, host }: Service): ReactElement {
  const [title = '', subtitle] = useText(notMeText).services[name];
  const openLink = useOpenLink();
  const url = phone ? `tel:${phone}` : host && `https://${host}`;
  return (
    <Row
      title={title}
      subtitle={subtitle}
      value={phone}
      valueColor="primary"
      trailing={url && <Icon name={phone ? 'call' : 'open-outline'} tone="primary" />}
      onPress={url ? () => openLink(url) : undefined}
    >
      {host && (
        <Text variant="caption" color="subtle">
          {host}
        </Text>
      )}
    </Row>
  );
}

export function FraudServicesCard({ group }: { group: keyof typeof SERVICES }): ReactElement {
  return (
    <Card title={useText(notMeText)[group]} gap="sm">
      {SERVICES[group].map((service) => (
        <ServiceRow key={service.name} {...service} />
      ))}
    </Card>
  );
}
