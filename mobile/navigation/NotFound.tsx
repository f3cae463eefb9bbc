import type { ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import { useGoToStart } from './useGoToStart';
import { defineText } from '@/utils/text';

const text = defineText({
  ko: {
    title: '없는 페이지',
    heading: '페이지를 찾을 수 없어요',
    message: '주소가 바뀌었거나 잘못 입력된 것 같아요.',
    start: '처음으로',
  },
  en: {
    title: 'Not found',
    heading: 'There is no screen at this address',
    message: 'It may have moved, or been mistyped.',
    start: 'Go to the start',
  },
});

export function NotFound(): ReactElement {
  const words = useText(text);
  const goToStart = useGoToStart();
  return (
    <Page title={words.title}>
      <EmptyState
        icon="compass"
        title={words.heading}
        message={words.message}
        action={{ label: words.start, onPress: goToStart }}
      />
    </Page>
  );
}
