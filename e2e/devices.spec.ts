import { TEST_PASSWORD } from '@csf/server/testing/client';
import { importSample } from '@csf/server/testing/imports';
import { askForCode, button, field } from './core/steps';
import { expect, expectAccessible, screenshot, test } from './support';

const WORDS = {
  ko: {
    email: '이메일',
    password: '비밀번호',
    signIn: '로그인',
    code: '인증번호',
    confirm: '확인',
    notice: /^새 기기에서 로그인했어요/,
    current: '이 기기',
    remove: '이름 없는 기기 해제',
    confirmRemoval: '해제하기',
    lock: '앱 잠금',
    enterPin: '잠금 비밀번호를 입력해 주세요',
    history: '동의 내역',
    given: '동의',
    changeEmail: '이메일 변경',
    newEmail: '새 이메일',
    currentPassword: '현재 비밀번호',
    saveEmail: '변경하기',
    changeNumber: /^휴대폰 번호 변경/,
    newNumber: '새 휴대폰 번호',
    sendCode: '인증번호 받기',
  },
  en: {
    email: 'Email',
    password: 'Password',
    signIn: 'Sign in',
    code: 'Code',
    confirm: 'Confirm',
    notice: /^A new device signed in/,
    current: 'This device',
    remove: 'Remove Unnamed device',
    confirmRemoval: 'Remove device',
    lock: 'App lock',
    enterPin: 'Enter your PIN',
    history: 'Consent history',
    given: 'Given',
    changeEmail: 'Change email',
    newEmail: 'New email',
    currentPassword: 'Current password',
    saveEmail: 'Save new email',
    changeNumber: /^Change number/,
    newNumber: 'New mobile number',
    sendCode: 'Send code',
  },
};

for (const language of ['ko', 'en']) {
  test.describe(language, () => {
    test.use({ language });

    test('a new device gives a code, ends the old one, and secures the account', async ({
      page,
      demo,
    }) => {
      const words = WORDS[language];
      const tap = (name) => page.getByRole('button', { name, exact: true }).click();
      async function inspect(name) {
        await expectAccessible(page);
        await screenshot(page, `${name}-${language}`);
      }
      async function giveCode(phone) {
        await expect(field(page, words.code)).toBeVisible();
        await field(page, words.code).fill(await demo.lastCode(phone));
        await inspect('code');
        await tap(words.confirm);
      }

      const member = await demo.newMember();
      await page.goto('/sign-in');
      await field(page, words.email).fill(member.credentials.email);
      await field(page, words.password).fill(TEST_PASSWORD);
      await tap(words.signIn);
      await giveCode(member.person.phone);

      await tap(words.notice);
      await expect(page.getByText(words.current, { exact: true })).toBeVisible();
      await inspect('devices');
      await tap(words.remove);
      await tap(words.confirmRemoval);
      await expect(button(page, words.remove)).toHaveCount(0);
      const refresh = await demo.stranger.send('POST /auth/refresh', { body: member.session });
      expect(refresh.body.reason).toBe('device_ended');

      await page.goto('/settings');
      await tap(words.changeEmail);
      await field(page, words.newEmail).fill(`${member.person.phone}@members.example`);
      await field(page, words.currentPassword).fill(TEST_PASSWORD);
      await inspect('email');
      await tap(words.saveEmail);
      await expect(page.getByText(`${member.person.phone}@members.example`)).toBeVisible();

      const { phone } = await demo.control(`POST /people/${member.person.phone}/lines`);
      await tap(words.changeNumber);
      await field(page, words.newNumber).fill(phone);
      await field(page, words.currentPassword).fill(TEST_PASSWORD);
      await tap(words.sendCode);
      await giveCode(phone);
      await expect(button(page, words.changeNumber)).toContainText(phone.slice(-4));

      await page.getByRole('switch', { name: words.lock }).click();
      for (const digit of '135790135790') await tap(digit);
      await expect(page.getByRole('switch', { name: words.lock })).toBeChecked();
      await inspect('settings');
      await page.reload();
      await expect(page.getByText(words.enterPin)).toBeVisible();
      await inspect('lock');
      for (const digit of '135790') await tap(digit);

      await tap(words.history);
      await expect(page.getByText(words.given, { exact: true })).toHaveCount(3);
      await inspect('consent-history');
    });
  });
}

test('resetting the password of an account with a file needs the certificate app', async ({
  page,
  demo,
}) => {
  const member = await demo.newMember();
  await importSample(member, 'kb-business.csv');
  await page.goto('/reset-password');
  await askForCode(page, member.person);
  await field(page, 'New password').fill('a brand new passphrase');
  await field(page, 'Code').fill(await demo.lastCode(member.person.phone));
  await button(page, 'Change password').click();
  await button(page, 'I have approved it').click();
  await expect(page.getByText('No approval has arrived yet.')).toBeVisible();
  await screenshot(page, 'reset-approval');
  await demo.approve(member.person.phone);
  await button(page, 'I have approved it').click();
  await expect(page.getByText(member.credentials.email)).toBeVisible();
});
