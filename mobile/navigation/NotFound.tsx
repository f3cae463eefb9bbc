import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { baseText } from '@/components/base/words';
import { useText } from '@/hooks/useText';
import { useGoToStart } from './useGoToStart';
import { notFoundText } from './words';

export function NotFound(): ReactElement {
  const text = useText(notFoundText);
  const base = useText(baseText);
  const goToStart = useGoToStart();
  return (
    <Page title={text.title}>
      <EmptyState
        icon="compass"
        title={text.heading}
        message={text.message}
        action={{ label: base.toStart, onPress: goToStart }}
      />
    </Page>
  );
}
