import { NEWCOMER } from '@csf/sandbox/mydata/organisations';
import { issueCertificate } from '@csf/server/testing/approvals/approve';
import type { Page } from '@playwright/test';
import { agree, atBank, button, heading, look, shown, signInAtBank } from './links/steps';
import { expect, screenshot, test } from './support';

async function pick(page: Page, label: RegExp, name: string, base64: string): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  const buffer = Buffer.from(base64, 'base64');
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test("a relayed bank's page returns through the server's callback", async ({
  page,
  context,
  demo,
  openAs,
}) => {
  const member = await demo.newMember();
  await atBank(demo, member, 'busan-bank')('PUT /holdings', { accounts: [{ opening: 340_000 }] });
  await openAs(member, '/link');
  await page.getByRole('checkbox', { name: /Busan Bank/ }).click();
  await page.getByRole('button', { name: /^Link 1/ }).click();
  const callback = context.waitForEvent('request', (request) =>
    request.url().includes('/link/callback'),
  );
  await signInAtBank(page);
  await callback;
  await expect
    .poll(async () => (await member.call('GET /links')).items)
    .toMatchObject([{ institutionId: 'busan-bank' }]);
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('two relayed savings banks, one known only to the portal, link with signCert.der and signPri.key', async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await demo.newMember();
    const { signCert, signPri, password } = await issueCertificate(demo, member.person.phone);
    for (const id of ['sbi-savings-bank', NEWCOMER.id]) {
      await atBank(demo, member, id)('PUT /holdings', { accounts: [{ opening: 1_250_000 }] });
    }
    await openAs(member, '/link');
    for (const name of ['SBI', '새봄']) {
      await page.getByRole('textbox').fill(name);
      await page.getByRole('checkbox', { name: new RegExp(name) }).click();
    }
    await screenshot(page, 'relayed-ko-1-choose');
    await button(page, '2곳 연결하기').click();
    await agree(page);
    await button(page, '인증서 파일로 인증하기').click();
    await pick(page, /허용하고 파일 선택/, 'signCert.der', signCert);
    await expect(shown(page, /둘 다 있어야 해요/)).toBeVisible();
    await look(page, 'relayed-ko-2-half');
    await pick(page, /signPri.key도 선택해 주세요/, 'signPri.key', signPri);
    await page.getByLabel('인증서 비밀번호', { exact: true }).fill(password);
    await screenshot(page, 'relayed-ko-3-pair');
    await button(page, '서명하고 계속하기').click();

    await expect(heading(page, '2곳을 연결했어요')).toBeVisible({ timeout: 60_000 });
    await button(page, '내 자산 보기').click();
    await shown(page, '가상새봄저축은행').last().scrollIntoViewIfNeeded();
    await expect(shown(page, '2,500,000원').first()).toBeVisible();
    await screenshot(page, 'relayed-ko-4-assets');
  });
});
