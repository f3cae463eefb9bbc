import type { Route } from '@playwright/test';
import { vaultEntry } from './core/storage';
import { expect, expectAccessible, screenshot, ROUTED, test } from './support';
import { DESK } from './support/phone';

const QUESTION = 'Why did my score fall?\n<img src=x onerror=alert(1)> stays text.';
const ANSWER = 'Your card use rose in March. <b>It recovers</b> once the bill is paid.';

test('acceptance 9: Inquiry reply', async ({ page, demo, openAs, openElsewhere }) => {
  await openAs(await demo.newMember(), '/inquiries');
  await expect(page.getByText('No inquiries yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Write an inquiry' }).click();
  await expect(page.getByRole('main').getByText(/weekdays, 09:00–18:00/)).toBeVisible();
  await page.getByLabel('Category').selectOption({ label: 'Credit score' });
  await page.getByLabel('Your message').fill(QUESTION);
  await expectAccessible(page);
  await screenshot(page, 'inquiry-compose');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  const thread = page.getByRole('main');
  await expect(thread.getByText('Awaiting reply')).toBeVisible();

  const desk = await openElsewhere(await demo.agent(), '/agent', DESK);
  await desk.getByRole('button', { name: /Why did my score fall/ }).click();
  await desk.getByLabel('Reply', { exact: true }).fill(ANSWER);
  await expect(desk.getByRole('radio', { name: 'Waiting' })).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'agent-inquiry');
  await desk.getByRole('button', { name: 'Send reply' }).click();
  await expect(desk.getByLabel('Reply', { exact: true })).toBeEmpty();
  await expect(desk.getByRole('button', { name: /Why did my score fall/ })).toBeHidden();

  await expect(thread.getByText(ANSWER)).toBeVisible();
  await expect(thread.getByText(QUESTION)).toBeVisible();
  await expect(thread.getByText('Answered', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'inquiry-thread');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Why did my score fall.*Answered/ })).toBeVisible();
  await screenshot(page, 'inquiries');
});

test.describe(() => {
  test.use(ROUTED);

  test('a message outlives a failed send and a tap on Back, during it or after', async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await demo.newMember();
    await openAs(member, '/inquiries');
    await page.getByRole('button', { name: 'Write an inquiry' }).click();
    await page.getByLabel('Category').selectOption({ label: 'Other' });
    await page.getByLabel('Your message').fill('A long message');
    const held: Route[] = [];
    await page.route('**/api/v1/inquiries', (route) => void held.push(route), { times: 1 });
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect.poll(() => held.length).toBe(1);
    await expect(page.getByLabel('Your message')).not.toBeEditable();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await held[0].abort();
    await expect(page.getByText(/We could not reach the server/)).toBeInViewport({ ratio: 1 });
    const back = await page.getByRole('button', { name: 'Back' }).boundingBox();
    const toastTop = async () => (await page.getByRole('alert').boundingBox())?.y;
    await expect.poll(toastTop).toBeGreaterThan((back?.y ?? 0) + (back?.height ?? 0));
    await screenshot(page, 'toast');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await page.getByRole('button', { name: 'Close inquiry' }).click();
    await page.getByRole('button', { name: 'Yes, close it' }).click();
    await expect(page.getByRole('main').getByText('Closed', { exact: true })).toBeVisible();
    expect((await member.call('GET /inquiries')).items).toMatchObject([{ body: 'A long message' }]);
  });
});

test('a half-written message outlives a restart', async ({ page, demo, openAs }) => {
  await openAs(await demo.newMember(), '/inquiries/new');
  await page.getByLabel('Category').selectOption({ label: 'Other' });
  await page.getByLabel('Your message').fill('Half written');
  await expectAccessible(page);
  await expect
    .poll(() => vaultEntry(page, 'inquiry-draft'))
    .toMatchObject({ inquiry: { body: 'Half written' } });
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByLabel('Your message')).toHaveValue('Half written');
  await expect(page.getByLabel('Category')).toHaveValue('other');
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('more notices than Home holds are all reached, and one that is read goes', async ({
    page,
    demo,
    openAs,
  }) => {
    const [member, agent] = [await demo.newMember(), await demo.agent()];
    for (let count = 0; count < 22; count += 1) {
      const { id } = await member.call('POST /inquiries', {
        body: { category: 'other', body: '문의' },
      });
      await agent.call('POST /agent/inquiries/:id/replies', {
        params: { id },
        body: { body: '답' },
      });
    }
    await openAs(member, '/inquiries');
    await page
      .getByRole('button', { name: /답변 완료/ })
      .first()
      .click();
    await expect.poll(async () => (await member.call('GET /home')).noticeCount).toBe(21);

    await page.goto('/');
    await page.getByRole('button', { name: '알림 21개 모두 보기' }).click();
    await expect(page).toHaveURL('/notices');
    await expect(page.getByRole('button', { name: /^문의에 답변이/ }).first()).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'notices');
  });
});
