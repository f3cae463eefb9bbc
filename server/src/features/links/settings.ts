import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const linkSettings = defineSettings({
  LINKS_PER_MEMBER: wholeNumber(100).describe('Institutions'),
  TRANSACTIONS_PER_LINK: wholeNumber(200_000).describe(
    'Past it, history stops and balances still update',
  ),
  HISTORY_BATCH_ROWS: wholeNumber(4_000).describe(
    'Rows in one commit, unless a second passes first',
  ),
  LINK_PAUSE_AFTER_DAYS_AWAY: wholeNumber(183).describe("Background syncs stop, by MyData's rules"),
  LINK_DELETE_AFTER_DAYS_AWAY: wholeNumber(365).describe(
    'Links are removed and revoked. In `demo`, 3650',
  ),
});
