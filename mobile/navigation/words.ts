import { defineText } from '@/utils/text';

export const notFoundText = defineText({
  ko: {
    title: '없는 페이지',
    heading: '페이지를 찾을 수 없어요',
    message: '주소가 바뀌었거나 잘못 입력된 것 같아요.',
  },
  en: {
    title: 'Not found',
    heading: 'There is no screen at this address',
    message: 'It may have moved, or been mistyped.',
  },
});

export const notOfferedText = defineText({
  ko: {
    title: '지원하지 않는 기능',
    heading: '여기서는 쓸 수 없는 기능이에요',
    message: '이 기능에 필요한 외부 기관이나 자료가 아직 준비되지 않았어요.',
  },
  en: {
    title: 'Not available',
    heading: 'This is not offered here',
    message: 'It needs an outside service, or data, that has not been set up.',
  },
});

export const notFetchedText = defineText({
  ko: {
    title: '연결이 필요해요',
    heading: '이 화면을 아직 내려받지 못했어요',
    offline: '앱을 다 내려받기 전에 인터넷이 끊겼어요. 다시 연결되면 바로 열려요.',
    failed: '인터넷 연결을 확인하고 다시 시도해 주세요.',
  },
  en: {
    title: 'Connection needed',
    heading: 'This screen has not been downloaded yet',
    offline:
      'You went offline before the whole app had arrived. It opens as soon as you are back online.',
    failed: 'Check your connection and try again.',
  },
});
