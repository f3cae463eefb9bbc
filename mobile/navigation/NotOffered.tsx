import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import { defineText } from '@/utils/text';
import { useGoToStart } from './useGoToStart';

const notOfferedText = defineText({
  ko: {
    title: '지원하지 않는 기능',
    heading: '여기서는 쓸 수 없는 기능이에요',
    message: '이 기능에 필요한 외부 기관이나 자료가 아직 준비되지 않았어요.',
    start: '처음으로',
  },
  en: {
    title: 'Not available',
    heading: 'This is not offered here',
    message: 'It needs an outside service, or data, that has not been set up.',
    start: 'Go to the start',
  },
});

/** Stands in for a screen that the server cannot serve, when a URL or an old notice leads there. */
export function NotOffered(): ReactElement {
  const text = useText(notOfferedText);
  const goToStart = useGoToStart();
  return (
    <Page title={text.title}>
      <EmptyState
        icon="compass"
        title={text.heading}
        message={text.message}
        action={{ label: text.start, onPress: goToStart }}
      />
    </Page>
  );
}
