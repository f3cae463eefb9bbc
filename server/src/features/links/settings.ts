import { defineSettings, wholeNumber } from '../../platform/settings-group';

export const linkSettings = defineSettings({
  LINKS_PER_MEMBER: wholeNumber(100),
  TRANSACTIONS_PER_LINK: wholeNumber(200_000),
  HISTORY_BATCH_ROWS: wholeNumber(1_200),
  /** MyData's rules: background syncs stop after six months away, and the data goes after a year. */
  LINK_PAUSE_AFTER_DAYS_AWAY: wholeNumber(183),
  LINK_DELETE_AFTER_DAYS_AWAY: wholeNumber(365),
});
