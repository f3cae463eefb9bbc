import { defineText } from '@/utils/text';

/** Apart from the rest, since Home is in the first script. */
export const progressText = defineText({
  ko: {
    title: '점수 올리기를 진행하고 있어요',
    count: (done: number, all: number) => `${all}개 중 ${done}개 끝났어요`,
  },
  en: {
    title: 'Your raise is in progress',
    count: (done, all) => `${done} of ${all} finished`,
  },
});
