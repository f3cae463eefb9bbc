import type { ScoreMove, ScoreReason } from './schemas';

/** The reason whose points went furthest the way of the move, between two readings of a file. */
export function reasonForMove(
  points: number,
  sinceMonth: string,
  before: readonly ScoreReason[],
  after: readonly ScoreReason[],
): ScoreReason['code'] {
  const pushes = new Map<ScoreReason['code'], number>();
  for (const [reasons, sign] of [
    [after, 1],
    [before, -1],
  ] as const) {
    for (const { code, month, points: worth } of reasons) {
      if (month < sinceMonth) continue;
      pushes.set(code, (pushes.get(code) ?? 0) + sign * worth * Math.sign(points));
    }
  }
  const [strongest] = [...pushes]
    .filter(([, push]) => push > 0)
    .sort((one, other) => other[1] - one[1]);
  return strongest?.[0] ?? 'other';
}

/** Unread moves add up, one a bureau, under the larger one's reason. Those that cancel are dropped. */
export function withMove(unread: readonly ScoreMove[], move: ScoreMove): ScoreMove[] {
  const earlier = unread.find(({ bureau }) => bureau === move.bureau);
  if (!earlier) return [...unread, move];
  const isLarger = Math.abs(move.to - move.from) >= Math.abs(earlier.to - earlier.from);
  const sum = { ...move, from: earlier.from, reason: (isLarger ? move : earlier).reason };
  return unread
    .map((each) => (each === earlier ? sum : each))
    .filter(({ from, to }) => from !== to);
}
