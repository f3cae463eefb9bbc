import { signInFully } from '@csf/server/testing/client';
import { importSample } from '@csf/server/testing/imports';
import {
  fullMember,
  OWN_RAISE,
  TYPED_ACCOUNT,
  TYPED_CARD,
  TYPED_LOAN,
  TYPED_SCORE,
} from '@csf/server/testing/whole/full-member';
import { tourAsAgent, tourAsGuest, tourOwnMoney, tourProviders } from './screens/stops';
import { Tour } from './screens/tour';
import { VIEWS } from './screens/views';
import { expect, test } from './support';
import { test as personalTest } from './support/personal';

// A tour opens screens far faster than a person can.
const ROOMY = { MEMBER_REQUESTS_PER_MINUTE: '100000' };
const LIMIT_MS = 600_000;
/** Always the same life, with a card so full that the plan has a step with its working. */
const PERSON = { seed: 'tour', cards: [{ limit: 5_000_000, usualUse: 4_000_000 }] };

async function signOut(tour) {
  const name = tour.words('settings/words', 'settingsText.signOut');
  await tour.go('Settings');
  await tour.button(name).click();
  await tour.page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(tour.page).toHaveURL('/welcome');
}

for (const view of VIEWS.filter(({ isPersonal }) => !isPersonal)) {
  test.describe(view.name, () => {
    test.use({ ...view.options, ownDemo: ROOMY });

    test('every screen and sheet speaks the language, fits and passes axe', async ({
      page,
      demo,
      openAs,
    }) => {
      test.setTimeout(LIMIT_MS);
      const agent = await demo.agent();
      const { member, ids } = await fullMember(demo, agent, {
        ...PERSON,
        language: view.options.language,
      });
      // A second device, for the list of them.
      const { email, password } = member.credentials;
      await signInFully(demo.url, { email, password }, () => demo.lastCode(member.person.phone));
      const tour = new Tour(page, view);
      await tour.start();
      await tourAsGuest(tour, member);

      await openAs(await demo.newAccount());
      await tour.screen('Verify');
      await signOut(tour);

      await openAs(agent);
      await tourAsAgent(tour, ids);
      await signOut(tour);
      const params = { id: ids.report };
      const { revision } = await agent.call('GET /agent/reports/:id', { params });
      await agent.call('POST /agent/reports/:id/publish', { params, body: { revision } });

      await openAs(member);
      await tourProviders(tour, ids);
      await tourOwnMoney(tour, member, ids);
      // Only `personal` shows Setup, and its own journey looks at it.
      expect(tour.unvisited()).toEqual({ screens: ['Setup'], sheets: [] });
    });
  });
}

for (const view of VIEWS.filter(({ isPersonal }) => isPersonal)) {
  personalTest.describe(view.name, () => {
    personalTest.use({ ...view.options, personalSettings: ROOMY });

    personalTest('so does each that needs no provider', async ({ page, owner, openAs }) => {
      personalTest.setTimeout(LIMIT_MS);
      const tour = new Tour(page, view);
      await tour.start();
      await tour.screen('Welcome');
      await openAs(owner);
      for (const name of ['Home', 'Credit', 'Assets', 'Search', 'Spending', 'Plan', 'Upcoming'])
        await tour.screen(name, {}, `${name}-empty`);

      const { accounts } = await importSample(owner, 'kbank.xlsx');
      await importSample(owner, 'shinhan-card.xls');
      await owner.call('POST /credit/scores', { body: TYPED_SCORE });
      await owner.call('POST /accounts', { body: TYPED_ACCOUNT });
      await owner.call('POST /cards', { body: TYPED_CARD });
      const { items } = await owner.call('GET /transactions');
      const transaction = items.find(({ category }) => category).id;
      const edit = { params: { id: transaction }, body: { category: 'travel' } };
      await owner.call('PUT /transactions/:id/category', edit);
      const ids = {
        account: accounts[0].id,
        transaction,
        typedLoan: (await owner.call('POST /loans', { body: TYPED_LOAN })).id,
        recordedRaise: (await owner.call('POST /raise/recorded', { body: OWN_RAISE })).id,
      };
      await page.reload();
      await tourOwnMoney(tour, owner, ids);
    });
  });
}
