import type { SourceKind } from '../freshness/schemas';
import { seoulInstant } from '../time/seoul';
import { gradeOf } from './grade';
import type {
  BureauName,
  BureauStanding,
  CheckDelay,
  CreditStanding,
  LatestScore,
  MonthlyScore,
  OwnScore,
} from './schemas';

const HISTORY_MONTHS = 60;

function causeOf(source: SourceKind): LatestScore['cause'] {
  return source === 'typed' ? 'typed' : 'imported';
}

/** On one day, the member's word goes before a file's, and a later entry before an earlier. */
export function newestScoreFirst(first: OwnScore, second: OwnScore): number {
  return (
    second.date.localeCompare(first.date) ||
    Number(second.source === 'typed') - Number(first.source === 'typed') ||
    second.id.localeCompare(first.id)
  );
}

function asLatest(newest: OwnScore, scores: readonly OwnScore[], userId: string): LatestScore {
  const { id, score, bureau, date, source } = newest;
  const previous = scores.find(
    (each) => each.bureau === bureau && (each.date !== date || each.score !== score),
  );
  const asOf = seoulInstant(date).toISOString();
  return {
    id,
    userId,
    score,
    grade: gradeOf(score, bureau),
    bureau,
    cause: causeOf(source),
    fetchedAt: asOf,
    change: previous ? score - previous.score : null,
    freshness: { sources: [source], asOf, gaps: [] },
  };
}

/** A month's score is its last one. The bureaus' scales differ, so a chart holds only one. */
function monthsOf(scores: readonly OwnScore[], bureau: BureauName): MonthlyScore[] {
  const oldestFirst = scores.filter((each) => each.bureau === bureau).reverse();
  const byMonth = new Map(oldestFirst.map(({ date, score }) => [date.slice(0, 7), score]));
  return [...byMonth].map(([month, score]) => ({ month, score }));
}

/**
 * The bureau's standing or, where it has no score, one made of the scores that the member typed or
 * imported. The two are never mixed, so that neither passes for the other. `scores` are newest first.
 */
function withOwnScores(
  checked: CreditStanding,
  scores: readonly OwnScore[],
  userId: string,
): CreditStanding {
  const { latest, unscored, history } = checked;
  const [newest] = scores;
  if (latest || !newest) return { latest, unscored, history };
  return {
    latest: asLatest(newest, scores, userId),
    unscored,
    history: monthsOf(scores, newest.bureau).slice(-HISTORY_MONTHS),
  };
}

interface CheckedStanding extends CreditStanding {
  bureau: BureauName;
  delay?: CheckDelay;
}

const NOTHING: CreditStanding = { latest: null, unscored: null, history: [] };

/** A score whose last check got no answer says so itself, wherever it is shown. */
function withDelay(file: CheckedStanding): CreditStanding {
  const { latest, delay } = file;
  if (!latest || !delay) return file;
  const gaps = [{ kind: delay.kind, linkId: null, institutionId: null }];
  return { ...file, latest: { ...latest, freshness: { ...latest.freshness, gaps } } };
}

/**
 * Each bureau's standing, and the one that leads: the main bureau's, whose file is the first. Until
 * some bureau has given a score, the member's own newest score leads, whichever bureau it is of.
 */
export function standingsOf(
  files: readonly CheckedStanding[],
  scores: readonly OwnScore[],
  userId: string,
): { main: CreditStanding; bureaus: BureauStanding[] } {
  const ownBureaus = scores.map(({ bureau }) => bureau).sort();
  const names = new Set([...files.map(({ bureau }) => bureau), ...ownBureaus]);
  const bureaus = [...names].map((bureau) => {
    const file = files.find((each) => each.bureau === bureau);
    const own = scores.filter((each) => each.bureau === bureau);
    const standing = withOwnScores(file ? withDelay(file) : NOTHING, own, userId);
    return { ...standing, bureau, delay: file?.delay ?? null };
  });
  const isAnyChecked = files.some(({ latest }) => latest);
  const main = isAnyChecked
    ? withOwnScores(bureaus[0] ?? NOTHING, [], userId)
    : withOwnScores(files[0] ?? NOTHING, scores, userId);
  return { main, bureaus };
}
