import { channelIn } from './channel-words';

test.each([
  ['en', '체크결제', 'Debit card'],
  ['en', '해외 일시불', 'Paid in full, abroad'],
  ['en', '자동이체(기타)', 'Automatic payment'],
  ['en', '부가세박스 넣기빼기', '부가세박스 넣기빼기'],
  ['ko', '체크결제', '체크결제'],
] as const)('in %s, %s reads %s', (language, channel, shown) => {
  expect(channelIn(language, channel)).toBe(shown);
});
