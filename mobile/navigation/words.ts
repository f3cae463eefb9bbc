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
