import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { scoreText } from './score-words';

export function CheckButton({
  check,
  isFirst,
}: {
  check: ScoreCheck;
  isFirst?: boolean;
}): ReactElement {
  const text = useText(scoreText);

  function label(): string {
    if (check.isRunning) return text.checking;
    if (check.secondsLeft > 0) return text.refreshIn(check.secondsLeft);
    return isFirst ? text.check : text.refresh;
  }

  return (
    <Button
      label={label()}
      variant={isFirst ? 'primary' : 'secondary'}
      icon={isFirst ? undefined : 'refresh'}
      compact={!isFirst}
      disabled={check.secondsLeft > 0}
      loading={check.isRunning}
      needsNetwork
      onPress={check.run}
    />
  );
}
