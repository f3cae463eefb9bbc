import { agentRoutes } from '@csf/contract/agent/routes';
import { expect, expectAccessible, screenshot, test } from './support';
import { DESK } from './support/phone';

test('acceptance 10: Access control', async ({ page, demo, openAs }) => {
  const member = await demo.newMember();
  const { id } = await member.call('POST /inquiries', {
    body: { category: 'other', body: 'Mine' },
  });
  await openAs(member);

  for (const path of ['/agent', `/agent/inquiries/${id}`, `/agent/reports/${id}`]) {
    await page.goto(path);
    await expect(page.getByText('Only support agents can open this.')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(0);
  }
  await expectAccessible(page);
  await screenshot(page, 'agent-refused');

  const replies = await Promise.all(
    Object.keys(agentRoutes).map((route) => member.send(route, { params: { id } })),
  );
  expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403, 403, 403, 403, 403]);
});

test('moving to another item asks before dropping a typed reply', async ({
  demo,
  openElsewhere,
}) => {
  const member = await demo.newMember();
  for (const body of ['First question', 'Second question']) {
    await member.call('POST /inquiries', { body: { category: 'other', body } });
  }
  const desk = await openElsewhere(await demo.agent(), '/agent', DESK);
  await desk.getByRole('button', { name: /First question/ }).click();
  const reply = desk.getByLabel('Reply', { exact: true });
  await reply.fill('Half an answer');

  await desk.getByRole('button', { name: /Second question/ }).click();
  await desk.getByRole('button', { name: 'Keep editing' }).click();
  await expect(reply).toHaveValue('Half an answer');

  await desk.getByRole('button', { name: /Second question/ }).click();
  await desk.getByRole('button', { name: 'Discard' }).click();
  await expect(reply).toBeEmpty();
});
