import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { Steps } from '@/components/base/Steps';
import { Text } from '@/components/base/Text';
import { BureauSitesCard } from '@/components/credit/BureauSitesCard';
import { freeScoreText } from '@/components/credit/guide-words';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';

export function FreeScoreScreen({ navigation }: ScreenProps<'FreeScore'>): ReactElement {
  const text = useText(freeScoreText);
  // Saving goes back, and should land on the screen that shows the score.
  const record = <Button label={text.record} onPress={() => navigation.replace('RecordScore')} />;
  return (
    <Page title={text.title} footer={record}>
      <Card title={text.heading}>
        <Text variant="small" color="muted">
          {text.why}
        </Text>
        <Steps steps={text.steps} />
      </Card>
      <BureauSitesCard title={text.sites} notes={text.notes} />
      <Banner message={text.apps} />
    </Page>
  );
}
