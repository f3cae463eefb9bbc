import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { baseText } from '@/components/base/words';
import { useText } from '@/hooks/useText';
import { useGoToStart } from './useGoToStart';
import { notFoundText, notOfferedText } from './words';

function DeadEnd({ text }: { text: typeof notFoundText.ko }): ReactElement {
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

export function NotFound(): ReactElement {
  return <DeadEnd text={useText(notFoundText)} />;
}

/** Stands in for a screen that the server cannot serve, when a URL or an old notice leads there. */
export function NotOffered(): ReactElement {
  return <DeadEnd text={useText(notOfferedText)} />;
}
