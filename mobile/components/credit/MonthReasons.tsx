import type { MonthlyScore, ScoreReason } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Stack } from '@/components/base/Layout';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useText } from '@/hooks/useText';
import { signed } from '@/utils/signed';
import { reasonText } from './reason-words';
import { creditText } from './words';

interface MonthReasonsProps {
  month: string;
  history: MonthlyScore[];
  reasons: ScoreReason[];
}

export function MonthReasons({ month, history, reasons }: MonthReasonsProps): ReactElement {
  const text = useText(creditText);
  const reasonWords = useText(reasonText);
  const index = history.findIndex((each) => each.month === month);
  const [before, after] = [history[index - 1]?.score, history[index]?.score];
  const own = reasons.filter((reason) => reason.month === month);
  const isStill = before !== undefined && before === after;
  const movement = before === undefined || isStill ? '' : `${before} → `;
  return (
    <Stack gap="sm" aria-live="polite">
      {after !== undefined && (
        <Fact label={text.monthScore} value={movement + text.points(after)} />
      )}
      {own.length === 0 && (
        <Text variant="small" color="muted">
          {isStill ? text.noMovement : text.noReasons}
        </Text>
      )}
      {own.map(({ code, points }, place) => {
        const tone = points < 0 ? 'danger' : 'success';
        return (
          <Row
            key={place}
            icon={points < 0 ? 'arrow-down' : 'arrow-up'}
            tone={tone}
            title={reasonWords[code]}
            value={text.points(signed(points))}
            valueColor={tone}
          />
        );
      })}
    </Stack>
  );
}
