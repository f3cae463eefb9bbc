import { defineText } from '@/utils/text';
import { englishPoints } from './words';

export const historyText = defineText({
  ko: {
    inForce: '지금 반영 중인 가점',
    none: '없음',
    empty: '아직 제출한 내역이 없어요',
    emptyHelp: '납부 내역을 제출하면 여기서 결과를 볼 수 있어요.',
  },
  en: {
    inForce: 'Points now in force',
    none: 'None',
    empty: 'Nothing sent yet',
    emptyHelp: 'Send your payment records, and the results appear here.',
  },
});

export const lapseText = defineText({
  ko: {
    lapsed: (items: string, points: number, day: string) =>
      `${items} 가점이 ${day}에 만료돼 ${points}점이 내려갔어요. 신용이 나빠진 건 아니에요.`,
    scoreLapsed: (items: string, day: string) =>
      `${items} 가점이 ${day}에 만료됐어요. 이 내역만으로 매긴 점수는 가점과 함께 없어져요. 신용이 나빠진 건 아니에요.`,
  },
  en: {
    lapsed: (items, points, day) =>
      `${items}: the bonus expired after ${day}, which took ${englishPoints(points)} off your score. Your credit did not get worse.`,
    scoreLapsed: (items, day) =>
      `${items}: the bonus expired after ${day}. A score that rests on these records alone ends with it. Your credit did not get worse.`,
  },
});
