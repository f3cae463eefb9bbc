import type { TestMember } from '@csf/server/testing/client';
import { STEADY_WORKER } from '@csf/server/testing/raise/helpers';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, screenshot } from '../support';
import type { DemoSystem } from '../support/demo';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name });
export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name });
export const shown = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words).filter({ visible: true });

export async function newMember(
  demo: DemoSystem,
  changes: { life?: object; traits?: object } = {},
): Promise<TestMember> {
  const life = { ...STEADY_WORKER.life, ...changes.life };
  const traits = { ...STEADY_WORKER.traits, ...changes.traits };
  const member = await demo.newMember({ choices: { ...STEADY_WORKER, life, traits } });
  await member.call('POST /credit/refresh');
  return member;
}

export async function look(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await screenshot(page, `raise-${name}`);
}

export async function approveInApp(
  page: Page,
  demo: DemoSystem,
  member: TestMember,
): Promise<void> {
  await button(page, /^(Approve in certificate app|인증서 앱으로 인증하기)$/).click();
  await expect(shown(page, /Time left|남은 시간/)).toBeVisible();
  await demo.approve(member.person.phone);
}

export async function send(page: Page, demo: DemoSystem, member: TestMember): Promise<void> {
  await button(page, /^(Send \d record|내역 \d개 제출하기)/).click();
  await approveInApp(page, demo, member);
}
