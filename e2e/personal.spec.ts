import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TestClient } from '@csf/server/testing/client';
import { request } from 'undici';
import { CLI } from '../scripts/paths';
import { button, field } from './core/steps';
import { expect, expectAccessible, OWNER, screenshot, test } from './support/personal';

const WORDS = {
  ko: {
    setUp: '처음 설정하기',
    openLink: '터미널에 나온 링크를 열어 주세요',
    email: '이메일',
    password: '비밀번호',
    create: '계정 만들기',
    home: '홈',
    signIn: '로그인',
    forgot: '비밀번호를 잊었어요',
  },
  en: {
    setUp: 'Set up',
    openLink: 'Open the link in your terminal',
    email: 'Email',
    password: 'Password',
    create: 'Create account',
    home: 'Home',
    signIn: 'Sign in',
    forgot: 'I forgot my password',
  },
};

async function enter(page, words, { email, password }, action) {
  await field(page, words.email).fill(email);
  await field(page, words.password).fill(password);
  await button(page, action).click();
  await expect(page.getByRole('tab', { name: words.home })).toBeVisible();
}

for (const [language, words] of Object.entries(WORDS)) {
  test.describe(language, () => {
    test.use({ language, firstStart: language === 'ko' });

    test('the printed link makes the account, and a command resets its password', async ({
      page,
      personal,
    }) => {
      // A laptop with no network still reaches its own server.
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
      const origins = new Set();
      page.on('request', (sent) => origins.add(new URL(sent.url()).origin));
      async function inspect(name, shown) {
        await expect(shown).toBeVisible();
        await expectAccessible(page);
        await screenshot(page, `personal-${name}-${language}`);
      }

      await page.goto('/');
      await inspect('welcome', button(page, words.setUp));
      await button(page, words.setUp).click();
      await inspect('no-link', page.getByText(words.openLink));
      await page.goto(personal.setupLink());
      await inspect('setup', field(page, words.email));
      await enter(page, words, OWNER, words.create);
      await expect(page).toHaveURL('/');
      await expect(page.getByText(/Demo data|데모 데이터/)).toHaveCount(0);

      const { stdout } = await personal.run('reset-password');
      const [, email, password] = /Email +(\S+)\s+Password +(\S+)/.exec(stdout);
      await page.reload();
      await button(page, words.signIn).click();
      await button(page, words.forgot).click();
      await inspect('reset', page.getByText('npm run personal -- reset-password'));
      await page.goBack();
      await enter(page, words, { email, password }, words.signIn);
      expect([...origins]).toEqual([personal.url]);
    });
  });
}

test('a deleted account is set up again, also from a browser still signed in', async ({
  page,
  personal,
  owner,
  openAs,
}) => {
  await openAs(owner);
  await personal.restart();
  expect(personal.output()).not.toContain('/setup');
  await owner.call('DELETE /me');
  await expect.poll(() => personal.output()).toContain('/setup?code=');
  await page.goto(personal.setupLink());
  await enter(page, WORDS.en, { ...OWNER, email: 'again@example.com' }, WORDS.en.create);
});

test('a kill loses nothing, and a backup made while it runs is restored', async ({
  personal,
  owner,
}, { outputDir }) => {
  const opensWith = async (password) =>
    (
      await new TestClient(personal.url).send('POST /auth/sign-in', {
        body: { ...OWNER, password },
      })
    ).status === 200;
  const refusal = (text) => ({ status: 1, stdout: '', stderr: expect.stringContaining(text) });
  mkdirSync(outputDir, { recursive: true });
  const [backup, damaged] = ['backup.zip', 'damaged.zip'].map((name) => join(outputDir, name));

  expect(await personal.run('backup', backup)).toMatchObject({ status: 0 });
  expect(await personal.run('backup', backup)).toEqual(refusal('exists already'));
  expect(await personal.run('restore', backup)).toEqual(refusal('is in use by process'));
  const later = 'chosen after the backup';
  await owner.call('POST /auth/password', {
    body: { currentPassword: OWNER.password, newPassword: later },
  });

  await personal.restart('SIGKILL', async () => {
    const whole = readFileSync(backup);
    const flipped = whole.map((byte, index) => (index === whole.length >> 1 ? ~byte : byte));
    for (const bytes of [flipped, whole.subarray(0, -100), 'not a backup']) {
      writeFileSync(damaged, bytes);
      expect(await personal.run('restore', damaged)).toEqual(refusal('is damaged'));
    }
  });
  expect(await opensWith(later)).toBe(true);

  let keptIn;
  await personal.restart('SIGTERM', async () => {
    [, keptIn] = /--data (.+)/.exec((await personal.run('restore', backup)).stdout);
  });
  expect([await opensWith(later), await opensWith(OWNER.password)]).toEqual([false, true]);
  expect((await personal.run('reset-password', '--data', keptIn)).stdout).toContain(OWNER.email);

  writeFileSync(join(keptIn, 'personal-store/database/global/pg_control'), Buffer.alloc(8192, 1));
  expect(await personal.run('reset-password', '--data', keptIn)).toEqual(
    refusal('restore a backup'),
  );
});

test.describe('on its first start', () => {
  test.use({ firstStart: true });

  test('it is private: one host name, one owner, and no demo in its folder', async ({
    personal,
  }) => {
    const { port } = new URL(personal.url);
    for (const [host, status] of Object.entries({ localhost: 200, 'other.example': 403 })) {
      for (const path of ['/', '/api/v1/config']) {
        const reply = await request(personal.url + path, { headers: { host: `${host}:${port}` } });
        await reply.body.dump();
        expect(reply.statusCode, host + path).toBe(status);
      }
    }

    const folder = personal.dataFolder;
    const readable = ['', ...readdirSync(folder, { recursive: true })].filter(
      (name) => statSync(join(folder, name), { throwIfNoEntry: false })?.mode & 0o077,
    );
    expect(readable).toEqual([]);

    const demo = spawnSync(process.execPath, [CLI, 'demo', '--port', port, '--data', folder]);
    expect(String(demo.stderr)).toContain("holds a person's own data");
  });
});
