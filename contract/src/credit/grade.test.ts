import { expect, test } from 'vitest';
import { gradeOf, nextGrade } from './grade';

test.each([
  [1, [900, 1000], [942, 1000]],
  [2, [870, 899], [891, 941]],
  [3, [840, 869], [832, 890]],
  [4, [805, 839], [768, 831]],
  [5, [750, 804], [698, 767]],
  [6, [665, 749], [630, 697]],
  [7, [600, 664], [530, 629]],
  [8, [515, 599], [454, 529]],
  [9, [445, 514], [335, 453]],
  [10, [0, 444], [0, 334]],
])('grade %d spans %j at NICE and %j at KCB', (grade, nice, kcb) => {
  expect(nice.map((score) => gradeOf(score, 'NICE'))).toEqual([grade, grade]);
  expect(kcb.map((score) => gradeOf(score, 'KCB'))).toEqual([grade, grade]);
});

test('the next grade is as far as its lowest score, and grade 1 has none', () => {
  expect(nextGrade(941, 'KCB')).toEqual({ grade: 1, points: 1 });
  expect(nextGrade(0, 'NICE')).toEqual({ grade: 9, points: 445 });
  expect(nextGrade(942, 'KCB')).toBeNull();
});
