import { askForCode, button, dial, enterCode, field, readyForOffline, signOut } from './core/steps';
import { filesHolding, readBrowserStorage } from './core/storage';
import { expect, expectAccessible, screenshot, test } from './support';

test.describe('with a demo that restarts', () => {
  test.use({ ownDemo: true, firstStart: true });

  test('a newcomer reaches a score that outlives a restart and leaves nothing readable', async ({
    page,
    demo,
  }) => {
    await page.goto('/');
    await expect(page.getByText('Demo data')).toBeVisible();
    await expect(button(page, /김하늘/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'welcome');

    await button(page, 'Sign up').click();
    await field(page, 'Email').fill(' Seorin.Han@Example.com ');
    await field(page, 'Password').fill('password');
    await button(page, 'Create account').click();
    await expect(page.getByRole('alert')).toHaveText(
      'That password is too common. Choose another.',
    );
    await expectAccessible(page);
    await screenshot(page, 'sign-up');
    await field(page, 'Password').fill('tangerines in january');
    await button(page, 'Create account').click();

    await expect(button(page, 'Fill in sample details')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'verify');
    await askForCode(page, {
      name: '한 서린',
      birthDate: '1991년 8월 27일',
      phone: '+82 10-7345-9182',
    });
    await expect(page.getByText('We sent it to 010-7345-9182.')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'code');
    const opening = page.context().waitForEvent('page');
    await button(page, 'Open the message').click();
    const code = await demo.lastCode('01073459182');
    await expect((await opening).getByText(code).first()).toBeVisible();
    await page.bringToFront();
    await enterCode(page, code);

    await expect(button(page, 'Continue')).toBeDisabled();
    await page.getByRole('checkbox', { name: 'Agree to the required ones' }).click();
    await expectAccessible(page);
    await screenshot(page, 'consents');
    await button(page, 'Privacy policy').click();
    await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await button(page, 'Continue').click();

    await button(page, 'Check my score').click();
    const score = await dial(page).getAttribute('aria-label');
    const log = demo.process.output();
    await demo.process.restart();
    await page.reload();
    await page.getByRole('tab', { name: 'Credit' }).click();
    await expect(page.getByRole('heading', { name: 'Score history' })).toBeVisible();
    await expect(dial(page)).toHaveAttribute('aria-label', String(score));

    const secrets = ['한서린', '73459182', '7345-9182', '1991-08-27', '19910827', 'seorin.han'];
    const stored = await readBrowserStorage(page);
    expect(stored).toMatchObject({ vaultEntries: 3, hasExtractableKey: false });
    expect(secrets.filter((secret) => (stored.text + log).includes(secret))).toEqual([]);
    expect(await filesHolding(demo.process.dataFolder, secrets)).toEqual([]);
  });

  test('five wrong codes lock the step for 10 minutes, across a reload and a restart', async ({
    page,
    demo,
    openAs,
  }) => {
    const person = await demo.newPerson();
    await openAs(await demo.newAccount());
    await askForCode(page, person);
    await expect(field(page, 'Code')).toBeVisible();
    const wrong = (await demo.lastCode(person.phone)) === '000000' ? '111111' : '000000';
    for (const triesLeft of [4, 3, 2, 1]) {
      await enterCode(page, wrong);
      await expect(page.getByText(`Tries left: ${triesLeft}.`)).toBeVisible();
    }
    await enterCode(page, wrong);
    await expect(page.getByRole('timer')).toHaveText(/^(10:0\d|9:\d\d)$/);
    await expectAccessible(page);
    await screenshot(page, 'locked');

    await demo.process.restart();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Five wrong codes' })).toBeVisible();
    await demo.advanceClock(10 * 60_000);
    await page.reload();
    await expect(button(page, 'Send code')).toBeEnabled();
  });

  test('two tabs that meet an expired token refresh it once', async ({
    page,
    context,
    demo,
    openAs,
  }) => {
    await openAs(await demo.newMember());
    const other = await context.newPage();
    await other.goto('/');
    await expect(button(other, 'Check my score')).toBeVisible();
    const seen: string[] = [];
    context.on('response', (response) => {
      if (response.status() === 401) seen.push('refusal');
      if (response.url().endsWith('/auth/refresh')) seen.push('refresh');
    });
    async function returnLater(deviceTime: number): Promise<string[]> {
      // An open tab reads ahead, and would begin a refresh that the next page then cuts short.
      await Promise.all([page, other].map((tab) => tab.goto('about:blank')));
      await demo.advanceClock(16 * 60_000);
      await context.clock.setSystemTime(deviceTime);
      const served = [page, other].map((tab) =>
        tab.waitForResponse((reply) => reply.url().endsWith('/v1/credit') && reply.ok()),
      );
      await Promise.all([...served, page.goto('/credit'), other.goto('/credit')]);
      for (const tab of [page, other]) await expect(button(tab, 'Check my score')).toBeVisible();
      return seen.splice(0);
    }

    expect((await returnLater(Date.now())).filter((it) => it !== 'refusal')).toEqual(['refresh']);
    // The new token's age is known, so when the device's clock has moved too, nothing is refused.
    expect(await returnLater(Date.now() + 20 * 60_000)).toEqual(['refresh']);
  });
});

test('acceptance 6: Phone permission denied', async ({ page, demo, openAs }) => {
  await page.addInitScript(() => localStorage.setItem('preferences', '{"phone":"denied"}'));
  const person = await demo.newPerson();
  await openAs(await demo.newAccount());

  await expect(field(page, 'Mobile number')).toBeEmpty();
  await expect(field(page, 'Mobile number')).toBeEditable();
  await askForCode(page, person);
  await expect(field(page, 'Code')).toBeVisible();
  await enterCode(page, await demo.lastCode(person.phone));
  await expect(page).toHaveURL('/consents');
});

test("a line in someone else's name gets the reason and a contact", async ({
  page,
  demo,
  openAs,
}) => {
  const person = await demo.newPerson();
  const { operator } = await demo.stranger.call('GET /config');
  await openAs(await demo.newAccount());
  await askForCode(page, { ...person, name: '남의이름' });
  await expect(page.getByRole('alert')).toContainText('do not match this line’s subscriber');
  await expect(page.getByRole('alert')).toContainText(operator.contact);
  await expect(field(page, 'Name')).toHaveValue('남의이름');
});

test('a forgotten password is reset by phone', async ({ page, demo }) => {
  const member = await demo.newMember();
  const { email } = member.session.user;
  await page.goto('/sign-in');
  await button(page, 'I forgot my password').click();
  await askForCode(page, member.person);
  await field(page, 'New password').fill('a brand new passphrase');
  await field(page, 'Code').fill(await demo.lastCode(member.person.phone));
  await expectAccessible(page);
  await button(page, 'Change password').click();
  await expect(page.getByText(email)).toBeVisible();

  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('a brand new passphrase');
  await expectAccessible(page);
  await field(page, 'Password').press('Enter');
  await expect(field(page, 'Code')).toBeVisible();
  await enterCode(page, await demo.lastCode(member.person.phone));
  await expect(button(page, 'Check my score')).toBeVisible();
});

test('signing out offline wipes the device, and the next member sees nothing of the last', async ({
  page,
  context,
  demo,
  openAs,
}) => {
  const first = await demo.newMember({ choices: { life: { score: 777, frozen: true } } });
  await first.call('POST /credit/refresh');
  await openAs(first);
  await expect(dial(page)).toHaveAccessibleName('Credit score 777');
  await readyForOffline(page);

  await context.setOffline(true);
  await signOut(page);
  expect((await readBrowserStorage(page)).vaultEntries).toBe(0);
  const serverIsTold = page.waitForResponse('**/auth/sign-out');
  await context.setOffline(false);
  expect((await serverIsTold).ok()).toBe(true);

  await page.evaluate(() => {
    const watch = () => {
      if (document.querySelector('[aria-label="Credit score 777"]'))
        document.body.dataset.leaked = 'true';
    };
    new MutationObserver(watch).observe(document.body, { childList: true, subtree: true });
  });
  await button(page, /이새봄/).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Shortcuts' })).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-leaked');
});

test('a member who withdraws a required consent still reaches Settings', async ({
  page,
  demo,
  openAs,
}) => {
  await openAs(await demo.newMember(), '/consents');
  await page.getByRole('switch', { name: 'Credit inquiry' }).press('Space');
  await button(page, 'Save').click();
  await expectAccessible(page);
  await button(page, 'Withdraw').click();
  await button(page, 'Settings').click();
  await expect(button(page, /^Sign out/)).toBeVisible();
});
