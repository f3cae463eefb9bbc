import { formatWonRoughly } from '@csf/contract/money/format';
import type { Direction, Points, Step } from '@csf/contract/plan/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Inline } from '@/components/base/Layout';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { serverToday } from '@/services/clock';
import { signed } from '@/utils/signed';
import { stepText } from './step-words';

const LOOKS = {
  up: { tone: 'primary', icon: 'trending-up' },
  down: { tone: 'danger', icon: 'trending-down' },
  steady: { tone: 'neutral', icon: 'remove' },
} as const;

/** `+48~66` */
export function rangeOf({ low, high }: Points, to: string): string {
  if (low === high) return signed(low);
  return low < 0
    ? `${low}${to}${signed(high)}`
    : `${signed(low)}${to}${low === 0 ? '+' : ''}${high}`;
}

/** The bureau's estimate outranks our own sense of the direction. */
function directionOf(points: Points): Direction {
  const middle = points.low + points.high;
  if (middle === 0) return 'steady';
  return middle > 0 ? 'up' : 'down';
}

type WorthProps = Pick<Step, 'points' | 'wonPerYear'> &
  Partial<Pick<Step, 'direction' | 'from' | 'by'>>;

function DateBadge({ from, by }: { from?: string | null; by: string }): ReactElement {
  const text = useText(stepText);
  const format = useFormat();
  const today = serverToday();
  const dayOf = (day: string): string =>
    day.slice(0, 4) === today.slice(0, 4) ? format.shortDay(day) : format.day(day);
  if (by === today) return <Badge tone="warning" label={text.today} />;
  return (
    <Badge
      label={from && from > today ? text.between(dayOf(from), dayOf(by)) : text.by(dayOf(by))}
    />
  );
}

/** Points or a direction, won a year, and a date. */
export function Worth({ points, direction, wonPerYear, from, by }: WorthProps): ReactElement {
  const text = useText(stepText);
  const won = formatWonRoughly(Math.abs(wonPerYear ?? 0), useLanguage());
  const way = points ? directionOf(points) : direction;

  function wordPoints(): string | null {
    if (!points || (points.low === 0 && points.high === 0)) return null;
    if (points.high > 0) return text.points(rangeOf(points, text.to));
    return text.falls([...new Set([points.high, points.low])].map(Math.abs).join(text.to));
  }

  return (
    <Inline wrap gap="xs">
      {way && <Badge {...LOOKS[way]} label={wordPoints() ?? text.directions[way]} />}
      {wonPerYear !== null && wonPerYear > 0 && <Badge tone="success" label={text.saves(won)} />}
      {wonPerYear !== null && wonPerYear < 0 && <Badge tone="warning" label={text.costs(won)} />}
      {by !== undefined && <DateBadge from={from} by={by} />}
    </Inline>
  );
}
