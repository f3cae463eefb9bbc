import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider, Inline } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { Heading } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { Logo } from './Logo';
import { welcomeText } from './words';

export function ValueCard(): ReactElement {
  const text = useText(welcomeText);
  return (
    <Card>
      <Inline wrap gap="lg">
        <Logo size={60} />
        <Heading>{text.headline}</Heading>
      </Inline>
      <Divider />
      <Row icon="speedometer" title={text.check} subtitle={text.checkNote} />
      <Row icon="trending-up" tone="success" title={text.raise} subtitle={text.raiseNote} />
      <Row icon="wallet" tone="secondary" title={text.link} subtitle={text.linkNote} />
    </Card>
  );
}
