import { expect, test } from 'vitest';
import { typedScore } from './points';

test.each([
  [784, 784],
  [' 784 점', 784],
  ['７８４', 784],
  ['1,000', 1000],
  ['+12 points', 12],
])('reads %s', (input, points) => expect(typedScore.parse(input)).toBe(points));

test.each(['', 0, 1001, -5, 78.4, '3등급', '7,84'])('refuses "%s"', (input) =>
  expect(typedScore.safeParse(input).error?.issues[0]?.message).toBe('score_invalid'),
);
