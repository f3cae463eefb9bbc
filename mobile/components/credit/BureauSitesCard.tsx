import type { BureauName } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useText } from '@/hooks/useText';
import { bureauSiteText } from './guide-words';

// Home pages, which outlast the addresses of the menus.
const SITES: { bureau: BureauName; host: string }[] = [
  { bureau: 'NICE', host: 'www.credit.co.kr' },
  { bureau: 'KCB', host: 'www.allcredit.co.kr' },
];

interface BureauSitesCardProps {
  title: string;
  /** What to know, or to look for, at each. */
  notes: Record<BureauName, string>;
}

export function BureauSitesCard({ title, notes }: BureauSitesCardProps): ReactElement {
  const text = useText(bureauSiteText);
  const openLink = useOpenLink();
  return (
    <Card title={title} gap="sm">
      {SITES.map(({ bureau, host }) => (
        <Row
          key={bureau}
          icon="business"
          title={text.names[bureau]}
          subtitle={notes[bureau]}
          trailing={<Icon name="open-outline" tone="primary" />}
          onPress={() => openLink(`https://${host}`)}
        >
          <Text variant="caption" color="subtle">
            {host}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="subtle">
        {text.menusMove}
      </Text>
    </Card>
  );
}
