import { defineText } from '@/utils/text';
import { englishPoints } from './words';

interface Points {
  gained: number;
  /** Those that a renewal carried on. */
  kept: number;
}

export const headlineText = defineText({
  ko: {
    open: () => '진행 중이에요',
    first_score: () => '첫 신용점수가 생겼어요',
    gain: ({ gained, kept }: Points) =>
      kept > 0 ? `${kept}점을 지키고 ${gained}점 더 올랐어요` : `${gained}점 올랐어요`,
    kept: ({ kept }: Points) => `가점 ${kept}점을 지켰어요`,
    no_gain: () => '이번에는 점수가 그대로예요',
    rejected: () => '이번에는 반영되지 않았어요',
    failed: () => '제출을 마치지 못했어요',
    unconfirmed: () => '결과를 확인하지 못했어요',
  },
  en: {
    open: () => 'In progress',
    first_score: () => 'You have your first score',
    gain: ({ gained, kept }) =>
      kept > 0
        ? `You kept ${englishPoints(kept)} and gained ${gained} more`
        : `You gained ${englishPoints(gained)}`,
    kept: ({ kept }) => `You kept ${englishPoints(kept)}`,
    no_gain: () => 'No change this time',
    rejected: () => 'Not counted this time',
    failed: () => 'We could not finish this',
    unconfirmed: () => 'We could not confirm the result',
  },
});

export const tabText = defineText({
  ko: {
    label: '신용평가사',
    results: {
      open: '진행 중',
      first_score: '첫 점수',
      kept: '가점 연장',
      no_gain: '변동 없음',
      rejected: '미반영',
      failed: '제출 실패',
      unconfirmed: '결과 미확인',
    },
  },
  en: {
    label: 'Credit bureau',
    results: {
      open: 'In progress',
      first_score: 'First score',
      kept: 'Renewed',
      no_gain: 'No change',
      rejected: 'Not counted',
      failed: 'Not sent',
      unconfirmed: 'Unconfirmed',
    },
  },
});

export const resultText = defineText({
  ko: {
    notes: {
      no_gain: '흔히 있는 결과이고, 점수에 불이익은 없어요. 이유는 아래에 있어요.',
      rejected: '점수에 불이익은 없어요. 이유와 할 수 있는 일을 아래에 정리했어요.',
      failed: '점수에 불이익은 없어요. 다시 제출할 수 있어요.',
      unconfirmed: '신용평가사에 도착한 내역은 반영됐을 수도 있어요. 점수에 불이익은 없어요.',
    },
    firstScore:
      '제출한 내역으로 매긴 점수예요. 다른 신용 이력이 없으면 가점이 만료될 때 함께 없어질 수 있어요.',
    partial: (counted: number, all: number) => `선택한 내역 ${all}개 중 ${counted}개가 반영됐어요.`,
    move: (before: number, after: number) => `${before}점 → ${after}점`,
    standing: (score: number, grade: number) => `${score}점 · ${grade}등급`,
    grade: (grade: number) => `${grade}등급`,
    newGrade: (before: number, after: number) => `${before}등급 → ${after}등급`,
    other: (points: number) =>
      `이와 별개로, 신청 전 마지막 조회 이후 다른 이유로 ${Math.abs(points)}점 ${points > 0 ? '올랐어요' : '내려갔어요'}.`,
  },
  en: {
    notes: {
      no_gain: 'This is a common result, and it does your score no harm. The reasons are below.',
      rejected: 'This does your score no harm. The reasons, and what you can do, are below.',
      failed: 'This does your score no harm, and you can send it again.',
      unconfirmed:
        'A record that reached the bureau may still count. This does your score no harm.',
    },
    firstScore:
      'It rests on these records. With no other credit history, it may end when their bonus does.',
    partial: (counted, all) => `${counted} of your ${all} records counted.`,
    move: (before, after) => `${before} → ${after}`,
    standing: (score, grade) => `Score ${score} · Grade ${grade}`,
    grade: (grade) => `Grade ${grade}`,
    newGrade: (before, after) => `Grade ${before} → ${after}`,
    other: (points) =>
      `Separately, your score ${points > 0 ? 'rose' : 'fell'} ${englishPoints(Math.abs(points))} for other reasons since your last check before this request.`,
  },
});

export const outcomeText = defineText({
  ko: {
    retryOn: (day: string) => `${day}부터 다시 제출하면 도움이 될 수 있어요`,
    replaced: '이후 신청으로 연장됐어요',
    lapsed: (day: string) => `${day}에 만료됐어요`,
  },
  en: {
    retryOn: (day) => `Trying again can help from ${day}`,
    replaced: 'Extended by a later request',
    lapsed: (day) => `Expired after ${day}`,
  },
});

export const rateCutText = defineText({
  ko: {
    title: '대출 금리를 낮출 수 있을까요?',
    description: '점수나 소득이 올랐다면 금리 인하를 요구할 수 있어요',
  },
  en: {
    title: 'Could your loan rate be cut?',
    description: 'A better score or income gives you the right to ask',
  },
});
