import { receivedByBureau } from '@csf/server/testing/raise/helpers';
import { approveInApp, button, heading, look, newMember, send, shown } from './raise/steps';
import { expect, screenshot, test } from './support';

test('a gain takes three taps and one approval from Credit detail', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await newMember(demo);
  await openAs(member, '/credit');
  await page.evaluate(() => {
    addEventListener(
      'pointerdown',
      () => (document.body.dataset.taps = `${document.body.dataset.taps ?? ''}|`),
      true,
    );
  });

  await button(page, /Raise my score/).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
  await look(page, 'choose');
  await button(page, 'Send 4 records').click();
  await expect(shown(page, 'National Pension Service to KCB')).toBeVisible();
  await look(page, 'consent');
  await approveInApp(page, demo, member);

  await expect(heading(page, 'You gained 17 points')).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-taps', '|||');
  await expect(shown(page, '760 → 777')).toBeVisible();
  await expect(shown(page, 'Grade 5 → 4')).toBeVisible();
  await expect(button(page, /Could your loan rate be cut/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'NICE · +17 points' })).toBeVisible();
  await look(page, 'gain');

  await button(page, 'See my score').click();
  await expect(page.getByRole('img', { name: 'Credit score 777' })).toBeVisible();
});

test('no gain is explained, with the day when sending again can help', async ({
  page,
  demo,
  openAs,
}) => {
  const countedElsewhere = ['health_insurance', 'pension', 'telecom', 'income'];
  const member = await newMember(demo, { traits: { raising: { countedElsewhere } } });
  await openAs(member, '/raise');
  await send(page, demo, member);

  await expect(heading(page, 'No change this time')).toBeVisible();
  await expect(shown(page, /It counts once, whichever app sent it/)).toBeVisible();
  await expect(shown(page, /^Trying again can help from/)).toBeVisible();
  await look(page, 'no-gain');
});

test('an overdue member is warned first, and the rejection says what to do', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await newMember(demo, { life: { loans: [{ daysPastDue: 3 }] } });
  await openAs(member, '/raise');
  await expect(shown(page, 'A bonus is unlikely while you are overdue')).toBeVisible();
  await look(page, 'overdue');
  await page.getByRole('checkbox', { name: /Telecom bills/ }).click();
  await send(page, demo, member);

  await expect(heading(page, 'Not counted this time')).toBeVisible();
  await expect(shown(page, 'The bureau gives no bonus while a debt is overdue.')).toBeVisible();
  await expect(button(page, /^Clear the arrears on/)).toBeVisible();
  await expect(shown(page, /^Trying again can help/)).toHaveCount(0);
  await look(page, 'rejected');
});

test('a certificate file approves a raise, after a wrong password', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await newMember(demo);
  const { file, password } = await demo.control<{ file: string; password: string }>(
    'POST /certificates',
    { phone: member.person.phone },
  );
  await openAs(member, '/raise');
  await button(page, 'Send 4 records').click();
  await button(page, 'Use a certificate file').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Allow and choose a file').click();
  await (
    await choosing
  ).setFiles({
    name: 'mine.pfx',
    mimeType: 'application/x-pkcs12',
    buffer: Buffer.from(file, 'base64'),
  });

  const field = page.getByLabel('Certificate password', { exact: true });
  await field.fill('not the password');
  await button(page, 'Sign and continue').click();
  await expect(shown(page, 'The certificate’s password is wrong.')).toBeVisible();
  await field.fill(password);
  await button(page, 'Sign and continue').click();

  await expect(heading(page, 'You gained 17 points')).toBeVisible();
});

test('with storage denied the certificate file is hidden, and the app still approves', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await newMember(demo);
  await openAs(member, '/raise');
  await button(page, 'Send 4 records').click();
  await button(page, 'Use a certificate file').click();
  await button(page, 'Don’t allow').click();

  await expect(button(page, 'Approve in certificate app')).toBeVisible();
  await expect(button(page, 'Use a certificate file')).toHaveCount(0);
  await approveInApp(page, demo, member);
  await expect(heading(page, 'You gained 17 points')).toBeVisible();
});

test('a member who leaves mid-way finds progress on Home, and then a notice', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await newMember(demo);
  await demo.setFault('records', { mode: 'down' });
  await openAs(member, '/raise');
  await send(page, demo, member);
  await expect(shown(page, /No answer yet. We try again at/)).toHaveCount(4);
  await look(page, 'outage');

  await page.goto('/');
  await expect(button(page, /Your raise is in progress/)).toBeVisible();
  await look(page, 'home');
  await page.goto('about:blank');
  await demo.clearFaults();
  await expect
    .poll(async () => (await member.call('GET /home')).openRaise, { timeout: 60_000 })
    .toBeNull();

  await page.goto('/');
  await button(page, /^Your credit-raising result is in/).click();
  await expect(heading(page, 'You gained 17 points')).toBeVisible();
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test("one bureau's outage does not hold up the other's result", async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await newMember(demo);
    await demo.setFault('bureau', { mode: 'down', only: '"bureau":"NICE"' });
    await openAs(member, '/raise');
    await send(page, demo, member);
    await expect(heading(page, '17점 올랐어요')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'NICE · 진행 중' })).toBeVisible();
    await look(page, 'one-bureau-ko');

    await page.goto('/raise');
    await expect(shown(page, 'NICE: 진행 중')).toHaveCount(4);
    await look(page, 'one-bureau-standing-ko');
    await demo.clearFaults();
    await expect(shown(page, 'NICE: 진행 중')).toHaveCount(0, { timeout: 60_000 });
  });
});

test.describe('in Korean, with a decision that waits for the clock', () => {
  test.use({ language: 'ko', ownDemo: true });

  test('a partial result explains each item, and leaves the hopeless ones unselected', async ({
    page,
    demo,
    openAs,
  }) => {
    const records = { telecom: { absent: 'budget_carrier' }, pension: { lateMonthsAgo: 2 } };
    const decisionMs = 5 * 60_000;
    const member = await newMember(demo, { traits: { records, raising: { decisionMs } } });
    await openAs(member, '/raise');
    await expect(page.getByRole('checkbox')).toHaveCount(4);
    await look(page, 'choose-ko');
    await send(page, demo, member);
    await expect(heading(page, 'KCB가 심사하고 있어요')).toBeVisible();
    await screenshot(page, 'raise-progress-ko');

    for (const bureau of ['KCB', 'NICE'] as const)
      await expect.poll(() => receivedByBureau(demo, member, bureau)).toHaveLength(3);
    await demo.advanceClock(decisionMs);
    await expect(heading(page, '7점 올랐어요')).toBeVisible();
    await expect(shown(page, '선택한 내역 4개 중 2개가 반영됐어요.')).toBeVisible();
    await expect(shown(page, /부터 다시 제출하면 도움이 될 수 있어요/)).toHaveCount(1);
    await look(page, 'partial-ko');
    await shown(page, /납부확인서를 받아/).scrollIntoViewIfNeeded();
    await screenshot(page, 'raise-partial-items-ko');
    await button(page, '동의한 내용').scrollIntoViewIfNeeded();
    await screenshot(page, 'raise-partial-next-ko');

    await page.goto('/raise');
    await expect(page.getByRole('checkbox', { name: /알뜰폰/ })).not.toBeChecked();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    await look(page, 'standing-ko');
  });
});

test.describe('on a small dark screen with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

  test('a raise still goes through, and nothing runs off the side', async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await newMember(demo, {
      traits: { records: { pension: { months: 4 }, telecom: { months: 60 } } },
    });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const cutOff = (): Promise<unknown[]> =>
      page
        .locator('[dir="auto"]')
        .evaluateAll((texts) =>
          texts
            .filter((text) => text.getBoundingClientRect().right > innerWidth)
            .map((text) => text.textContent),
        );

    await openAs(member, '/raise');
    await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
    await expect.poll(cutOff).toEqual([]);
    await look(page, 'large-choose');
    await send(page, demo, member);

    await expect(heading(page, 'You gained 11 points')).toBeVisible();
    await expect.poll(cutOff).toEqual([]);
    await look(page, 'large-result');
    await shown(page, /^Trying again can help/).scrollIntoViewIfNeeded();
    await screenshot(page, 'raise-large-reason');
  });
});
