import type { MonthlyScore } from '@csf/contract/credit/schemas';
import { shiftMonth } from '@csf/contract/time/seoul';
import type { ReactElement } from 'react';
import { LineChart } from '@/components/base/LineChart';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { scoreText } from './score-words';

interface ScoreChartProps {
  history: MonthlyScore[];
  /** By month. */
  markers?: Record<string, string>;
  /** The month to pick out. */
  month?: string;
  onChoose?: (month: string) => void;
}

/** One month makes no line, so it draws nothing. */
export function ScoreChart(props: ScoreChartProps): ReactElement | null {
  const { history, markers, month: chosen, onChoose } = props;
  const text = useText(scoreText);
  const format = useFormat();
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last || first === last) return null;
  // Recorded scores may skip months, and a month's name alone would then hide the years.
  const hasGaps = shiftMonth(first.month, history.length - 1) !== last.month;
  return (
    <LineChart
      height={200}
      summary={text.trend(
        format.month(first.month),
        first.score,
        format.month(last.month),
        last.score,
      )}
      points={history.map(({ month, score }) => ({
        label: hasGaps ? month.slice(2).replace('-', '.') : format.monthName(month),
        value: score,
        marker: markers?.[month],
        isChosen: month === chosen,
        onChoose: onChoose && (() => onChoose(month)),
      }))}
    />
  );
}
