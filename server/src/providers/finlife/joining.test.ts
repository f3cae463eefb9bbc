import { expect, it } from 'vitest';
import { readJoining } from './joining';

it.each([
  ['실명의 개인 및 개인사업자', null, null, false],
  ['제한없음', null, null, false],
  ['만14세이상 개인고객', 14, null, false],
  ['만19세~만34세 개인', 19, 34, false],
  ['만 19~34세 개인', 19, 34, false],
  ['만 19세 이상 만 40세 미만 개인', 19, 39, false],
  ['15세 이하 개인', null, 15, false],
  ['만 18세 이상 여성', 18, null, true],
  ['개인사업자, 법인', null, null, true],
  ['만 12세 이하 자녀를 둔 부모', null, null, true],
  ['만 18세 이하 또는 만 65세 이상', null, null, true],
])('reads "%s"', (who, minAge, maxAge, restricted) => {
  expect(readJoining(who, false)).toEqual({ who, minAge, maxAge, restricted });
});

it("keeps the institution's own mark that joining is restricted", () => {
  expect(readJoining('실명의 개인', true).restricted).toBe(true);
});
