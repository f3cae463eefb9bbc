import { issueCertificate, type TestCertificate } from '@csf/server/testing/approvals/approve';
import { STEADY_WORKER } from '@csf/server/testing/raise/helpers';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, test } from './support';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function choose(page: Page, label: string | RegExp, name: string, { file }: TestCertificate) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const buffer = Buffer.from(file, 'base64');
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await expect(page.getByText(name, { exact: true })).toBeVisible();
}

test('a member opts in, and then signs in with their certificate file', async ({
  demo,
  page,
  openElsewhere,
}) => {
  const member = await demo.newMember();
  const certificate = await issueCertificate(demo, member.person.phone);
  const expired = await issueCertificate(demo, member.person.phone, 'expired');
  async function signIn(password: string) {
    await page.getByLabel('Certificate password').fill(password);
    await button(page, 'Sign in').click();
  }

  await page.goto('/welcome');
  await button(page, /certificate/i).click();
  await expect(page.getByText('Allow file access?')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Allow and choose a file', 'signCert.der', certificate);
  await expect(page.getByText(/are both needed/)).toBeVisible();
  await screenshot(page, 'certificate-half');

  await choose(page, /Now choose signPri.key/, 'old.pfx', expired);
  await signIn(expired.password);
  await expect(page.getByText(/This certificate has expired/)).toBeVisible();

  await choose(page, /Choose another file/, 'mine.pfx', certificate);
  await signIn('a guess');
  await expect(page.getByText('The certificate’s password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await signIn(certificate.password);
  await expect(page.getByText(/turn on certificate sign-in in Settings/)).toBeVisible();

  const settings = await openElsewhere(member, '/settings');
  await settings.getByRole('switch', { name: 'Certificate sign-in' }).click();
  await expect.poll(() => member.call('GET /auth/cert/sign-in')).toEqual({ enabled: true });

  await signIn(certificate.password);
  await expect(button(page, 'Check my score')).toBeVisible();
});

test('a request is declined, asked again and approved on the demo phone', async ({
  demo,
  page,
  context,
  openAs,
}) => {
  const member = await demo.newMember();
  await member.call('POST /credit/refresh');
  await openAs(member, '/raise');
  await button(page, /^Send/).click();
  await button(page, 'Approve in certificate app').click();
  await expect(page.getByRole('timer')).toHaveText(/^[45]:\d\d$/);
  await expectAccessible(page);
  await screenshot(page, 'approval-waiting');

  const opening = context.waitForEvent('page');
  await button(page, 'Open the demo phone').click();
  const phone = await opening;
  await expect(button(phone, 'Decline')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Decline').click();
  await expect(page.getByText('The request was declined')).toBeVisible();
  await screenshot(page, 'approval-declined');

  await button(page, 'Ask again').click();
  await button(phone, 'Approve').click();
  await expect(page).toHaveURL(/\/raise\/[\w-]+$/);
});

test('a raise that is approved after the app was closed goes ahead', async ({
  demo,
  page,
  openAs,
  openElsewhere,
}) => {
  const member = await demo.newMember({ choices: STEADY_WORKER });
  await member.call('POST /credit/refresh');
  await openAs(member, '/raise');
  await button(page, /^Send/).click();
  await button(page, 'Approve in certificate app').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.close();

  await demo.approve(member.person.phone);
  await expect
    .poll(async () => (await member.call('GET /raise')).items, { timeout: 60_000 })
    .toMatchObject([{ status: 'applied' }]);
  const reopened = await openElsewhere(member, '/');
  await button(reopened, /^Your credit-raising result is in/).click();
  await expect(reopened.getByRole('heading', { name: 'You gained 17 points' })).toBeVisible();
});
