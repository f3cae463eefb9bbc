import { DAY_MS } from '@csf/contract/time/seoul';
import { approveInApp, button, heading, look, newMember, send, shown } from './raise/steps';
import { expect, test } from './support';

test.describe('with the clock moved', () => {
  test.use({ ownDemo: { SESSION_IDLE_DAYS: '365', SESSION_MAX_DAYS: '730' } });

  test('a lapse notice opens a prefilled request, and the history explains what did lapse', async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await newMember(demo);
    await openAs(member, '/raise?items=pension,telecom');
    await send(page, demo, member);
    await expect(heading(page, 'You gained 10 points')).toBeVisible();
    await page.goto('about:blank');

    await demo.advanceClock(175 * DAY_MS);
    await page.goto('/');
    await button(page, /^Your bonus points expire soon/).click();
    await expect(button(page, 'Send 2 records')).toBeVisible();
    await look(page, 'renew');
    await page.getByRole('checkbox', { name: /Telecom bills/ }).click();
    await send(page, demo, member);
    await expect(heading(page, 'You kept 6 points')).toBeVisible();

    await demo.advanceClock(12 * DAY_MS);
    await page.goto('/raise-history');
    await expect(shown(page, /which took 4 points off your score/)).toBeVisible();
    await expect(shown(page, '+6 points')).toBeVisible();
    const renewal = page.getByRole('switch', { name: 'Automatic renewal' });
    await renewal.click();
    await approveInApp(page, demo, member);
    await expect(renewal).toBeChecked();
    await look(page, 'history');
  });
});
