import { expect, test } from 'vitest';
import { restsOnOwnDetails } from './guessable';

const MEMBER = {
  email: 'mina.kim77@example.com',
  identity: { name: '김민아', birthDate: '1990-03-14', phone: '01023456789' },
};
const isCommon = (password: string) => password === 'password';

test.each([
  'mina.kim77@example.com',
  'MinaKim77!',
  'mina1234!',
  '김민아900314',
  'abc90.03.14',
  'qw2345-6789!',
  'Credit Score Finance1',
  '내신용점수1000',
  'password900314',
])('%s rests on the member or the product', (password) => {
  expect(restsOnOwnDetails(password, MEMBER, isCommon)).toBe(true);
});

test.each(['010-9876-5432', 'a01098765432!', '19851231', 'jin1985-12-31'])(
  '%s is refused by its shape, before anyone is verified',
  (password) => {
    expect(restsOnOwnDetails(password, {}, isCommon)).toBe(true);
  },
);

test.each([
  'tangerines in january',
  'mina likes tangerines',
  'kim&fjord',
  '48203957',
  'tangerine900314',
])('%s has enough of its own', (password) => {
  expect(restsOnOwnDetails(password, MEMBER, isCommon)).toBe(false);
});
