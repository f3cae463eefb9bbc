import type { MonthlyScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { LineChart } from '@/components/base/LineChart';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { scoreText } from './score-words';

interface ScoreChartProps {
  history: MonthlyScore[];
  /** By month. */
  markers?: Record<string, string>;
  height?: number;
}

/** One month makes no line, so it draws nothing. */
export function ScoreChart({ history, markers, height }: ScoreChartProps): ReactElement | null {
  const text = useText(scoreText);
  const format = useFormat();
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last || first === last) return null;
  return (
    <LineChart
      height={height}
      summary={text.trend(
        format.month(first.month),
        first.score,
        format.month(last.month),
        last.score,
      )}
      points={history.map(({ month, score }) => ({
        label: format.monthName(month),
        value: score,
        marker: markers?.[month],
      }))}
    />
  );
}
