import { isOwnScore } from '@csf/contract/credit/own-score';
import type { BureauName, CreditDetail } from '@csf/contract/credit/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '@/components/base/Banner';
import type { ScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';
import { BureauSwitch } from './BureauSwitch';
import { HistoryCard, OwnHistoryCard } from './HistoryCard';
import { NoScoreCard } from './NoScoreCard';
import { DelayNote } from './ScoreFacts';
import { StandingCard } from './StandingCard';
import { creditText } from './words';

interface BureauCardsProps {
  detail: CreditDetail;
  check: ScoreCheck;
  /** Between the score and its history. */
  children: ReactNode;
}

/** One bureau's score and history, with a switch where there are two. */
export function BureauCards({ detail, check, children }: BureauCardsProps): ReactElement {
  const text = useText(creditText);
  const { bureaus } = detail;
  const [chosen, choose] = useState<BureauName>();
  const shown =
    bureaus.find(({ bureau }) => bureau === (chosen ?? detail.latest?.bureau)) ??
    bureaus.find(({ latest }) => latest) ??
    bureaus[0];
  const { latest, unscored, history } = shown ?? detail;
  const isChecked = latest ? !isOwnScore(latest) : unscored !== null;
  const hasChoice = bureaus.length > 1 && bureaus.some((each) => each.latest);
  return (
    <>
      {shown && hasChoice ? (
        <BureauSwitch bureaus={bureaus} value={shown.bureau} onChange={choose} />
      ) : (
        <DelayNote standing={shown} />
      )}
      {latest ? (
        <StandingCard latest={latest} check={check} />
      ) : (
        <NoScoreCard unscored={unscored} check={check} />
      )}
      {isChecked && <Banner tone="success" icon="shield-checkmark" message={text.noImpact} />}
      {children}
      {shown &&
        latest &&
        (isChecked ? <HistoryCard standing={shown} /> : <OwnHistoryCard history={history} />)}
    </>
  );
}
