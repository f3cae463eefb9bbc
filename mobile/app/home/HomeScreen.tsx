import { offers } from '@csf/contract/config/offering';
import { isOwnScore } from '@csf/contract/credit/own-score';
import type { Home } from '@csf/contract/home/schemas';
import type { ReactElement } from 'react';
import { AssetTotalsCard } from '@/components/accounts/AssetTotalsCard';
import { IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { scoreText } from '@/components/credit/score-words';
import { HoldingAlert, isNewHolding } from '@/components/home/HoldingAlert';
import { NoticesCard } from '@/components/home/NoticesCard';
import { OverdueAlert } from '@/components/home/OverdueAlert';
import { ScoreCard } from '@/components/home/ScoreCard';
import { ShortcutsCard } from '@/components/home/ShortcutsCard';
import { ShortfallAlert } from '@/components/home/ShortfallAlert';
import { homeText } from '@/components/home/words';
import { ImportInvitation } from '@/components/imports/ImportInvitation';
import { NextStepCard } from '@/components/plan/NextStepCard';
import { RaiseProgressCard } from '@/components/raise/RaiseProgressCard';
import { useHome } from '@/hooks/home/useHome';
import { useFreshScores } from '@/hooks/credit/useFreshScores';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';

/** Nothing is known, and with no provider to ask, a file is the way to start. */
function isBlank(home: Home): boolean {
  return !home.assets && !home.credit.latest && !offers(home, 'bureau') && !offers(home, 'mydata');
}

export function HomeScreen(): ReactElement {
  const text = useText(homeText);
  const { refresh, refreshIn } = useText(scoreText);
  const query = useHome();
  const { credit, nextStep, notices = [] } = query.currentData ?? {};
  const check = useScoreCheck(credit);
  useFreshScores(query, credit?.bureaus);
  const alerts = notices.filter(isNewHolding);
  const news = notices.filter((notice) => !isNewHolding(notice));
  // Arrears have an alert of their own, and fraud has only its step.
  const isStepUrgent = nextStep?.kind === 'report_fraud';

  const refreshButton = credit?.bureaus.some(({ latest }) => latest && !isOwnScore(latest)) && (
    <IconButton
      icon="refresh"
      label={check.secondsLeft > 0 ? refreshIn(check.secondsLeft) : refresh}
      disabled={check.secondsLeft > 0}
      loading={check.isRunning}
      needsNetwork
      onPress={check.run}
    />
  );
  return (
    <Page title={text.title} query={query} right={refreshButton}>
      <QueryState query={query}>
        {(home) => (
          <>
            {alerts.map((notice) => (
              <HoldingAlert key={notice.id} notice={notice} />
            ))}
            {isStepUrgent && <NextStepCard step={nextStep} />}
            {home.overdueLoans.map((loan) => (
              <OverdueAlert key={loan.id} loan={loan} />
            ))}
            {home.shortfalls.map((alert) => (
              <ShortfallAlert key={alert.account.id} {...alert} />
            ))}
            {isBlank(home) && <ImportInvitation />}
            <ScoreCard home={home} check={check} />
            {!isStepUrgent && nextStep && <NextStepCard step={nextStep} />}
            {home.openRaise && <RaiseProgressCard openRaise={home.openRaise} />}
            {news.length > 0 && <NoticesCard notices={news} noticeCount={home.noticeCount} />}
            {!isBlank(home) && <AssetTotalsCard assets={home.assets} />}
            <ShortcutsCard />
          </>
        )}
      </QueryState>
    </Page>
  );
}
