import { withOwnScores } from '@csf/contract/credit/standing';
import type { CreditStanding } from '@csf/contract/credit/schemas';
import { defineSummary, type Summaries } from '../../platform/summaries';
import type { CreditFile } from './files/file';
import { loadFiles } from './files/repository';
import { loadOwnScores } from './own-scores/repository';

const NEVER_CHECKED: CreditFile = {
  latest: null,
  unscored: null,
  history: [],
  reasons: [],
  loans: [],
  cards: [],
};

export const creditSummary = defineSummary<CreditFile>({
  name: 'credit',
  version: 2,
  build: async (_context, db, member) => (await loadFiles(db, member)).at(0) ?? null,
});

export const standingSummary = defineSummary<CreditStanding>({
  name: 'standing',
  version: 1,
  async build(_context, db, member) {
    const [file = NEVER_CHECKED] = await loadFiles(db, member);
    return withOwnScores(file, await loadOwnScores(db, member), member.id);
  },
});

/** The bureau's word alone, which is all that raising acts on and that an agent may see. */
export function creditFileOf(summaries: Summaries): CreditFile {
  return summaries.get(creditSummary) ?? NEVER_CHECKED;
}

/** The score to show the member, which may be one that they typed or imported. */
export function standingOf(summaries: Summaries): CreditStanding {
  return summaries.get(standingSummary) ?? { latest: null, unscored: null, history: [] };
}
