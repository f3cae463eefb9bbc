import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { deletionText, settingsText } from '@/components/settings/words';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';

export function DeleteAccountScreen(): ReactElement {
  const text = useText(deletionText);
  const { has } = useOffering();
  return (
    <Page title={useText(settingsText).deleteAccount} footer={<DeleteAccountButton />}>
      <Card title={text.heading}>
        <Row icon="trash" tone="danger" title={text.records} subtitle={text.recordsAbout} />
        {has('mydata') && (
          <Row icon="unlink" tone="warning" title={text.links} subtitle={text.linksAbout} />
        )}
        {has('records') && (
          <Row icon="stop-circle" tone="neutral" title={text.work} subtitle={text.workAbout} />
        )}
      </Card>
      <Banner message={text.unaffected} />
    </Page>
  );
}
