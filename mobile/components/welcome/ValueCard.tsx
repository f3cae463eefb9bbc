import { RAISE_NEEDS } from '@csf/contract/config/offering';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider, Inline } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { Heading } from '@/components/base/Text';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { Logo } from './Logo';
import { Mark } from './Mark';
import { welcomeText } from './words';

export function ValueCard(): ReactElement {
  const text = useText(welcomeText);
  const { has } = useOffering();
  const check = has('bureau') ? text.check : text.record;
  const raise = has(...RAISE_NEEDS) ? text.raise : text.guide;
  const link = has('mydata') ? text.link : text.files;
  return (
    <Card>
      <Inline wrap gap="lg">
        <Logo size={60} />
        <Heading>{text.headline}</Heading>
      </Inline>
      <Divider />
      <Row leading={<Mark tone="primary" />} {...check} />
      <Row leading={<Mark tone="success" />} {...raise} />
      <Row leading={<Mark tone="secondary" />} {...link} />
    </Card>
  );
}
