import type { Dispute } from '@csf/contract/credit/disputes';
import { recentReasons } from '@csf/contract/credit/reasons';
import type { BureauName, CreditOverview, CreditStanding } from '@csf/contract/credit/schemas';
import { standingsOf } from '@csf/contract/credit/standing';
import { defineSummary, type Summaries } from '../../platform/summaries';
import { loadDisputes } from './disputes/repository';
import type { BureauFile, CreditFile } from './files/file';
import { loadFiles } from './files/repository';
import { shownFiles, shownSettings } from './files/shown';
import { loadOwnScores } from './own-scores/repository';

const TREND_MONTHS = 12;

const NEVER_CHECKED: CreditFile = {
  latest: null,
  unscored: null,
  history: [],
  reasons: [],
  loans: [],
  cards: [],
};

export const creditSummary = defineSummary<BureauFile[]>({
  name: 'credit',
  version: 3,
  settings: shownSettings,
  async build(context, db, member) {
    const files = shownFiles(context, await loadFiles(db, member));
    return files.map((file) => ({ ...file, reasons: recentReasons(file) }));
  },
});

export const standingSummary = defineSummary<CreditOverview>({
  name: 'standing',
  version: 2,
  settings: shownSettings,
  async build(context, db, member) {
    const files = shownFiles(context, await loadFiles(db, member));
    const { main, bureaus } = standingsOf(files, await loadOwnScores(db, member), member.id);
    return {
      ...main,
      history: main.history.slice(-TREND_MONTHS),
      bureaus: bureaus.map(({ bureau, latest, unscored, delay }) => ({
        bureau,
        latest,
        unscored,
        delay,
      })),
    };
  },
});

export const disputesSummary = defineSummary<Dispute[]>({
  name: 'disputes',
  version: 1,
  build: (_context, db, member) => loadDisputes(db, member),
});

export function disputesOf(summaries: Summaries): Dispute[] {
  return summaries.get(disputesSummary) ?? [];
}

/** Main first. */
export function creditFilesOf(summaries: Summaries): BureauFile[] {
  return summaries.get(creditSummary) ?? [];
}

/**
 * One bureau's word alone, which is all that raising acts on and that an agent may see. It is the
 * main bureau's unless another is named.
 */
export function creditFileOf(summaries: Summaries, bureau?: BureauName): CreditFile {
  const files = creditFilesOf(summaries);
  return (bureau ? files.find((file) => file.bureau === bureau) : files[0]) ?? NEVER_CHECKED;
}

/** The scores to show the member, which may be ones that they typed or imported. */
export function standingOf(summaries: Summaries): CreditOverview {
  return (
    summaries.get(standingSummary) ?? { latest: null, unscored: null, history: [], bureaus: [] }
  );
}

/** The main bureau's, or the other's while the main one has given no score. */
export function leadingStandingOf(summaries: Summaries): CreditStanding {
  const main = standingOf(summaries);
  const other = main.latest ? undefined : main.bureaus.find(({ latest }) => latest);
  return other ? { ...other, history: creditFileOf(summaries, other.bureau).history } : main;
}
