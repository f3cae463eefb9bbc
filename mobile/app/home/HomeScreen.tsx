import { isOwnScore } from '@csf/contract/credit/own-score';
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

export function HomeScreen(): ReactElement {
  const text = useText(homeText);
  const { refresh, refreshIn } = useText(scoreText);
  const query = useHome();
  const { credit, notices = [] } = query.currentData ?? {};
  const check = useScoreCheck(credit);
  useFreshScores(query, credit?.bureaus);
  const alerts = notices.filter(isNewHolding);
  const news = notices.filter((notice) => !isNewHolding(notice));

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
            {home.overdueLoans.map((loan) => (
              <OverdueAlert key={loan.id} loan={loan} />
            ))}
            {home.shortfalls.map((alert) => (
              <ShortfallAlert key={alert.account.id} {...alert} />
            ))}
            <ImportInvitation home={home} />
            <ScoreCard home={home} check={check} />
            {home.nextStep && <NextStepCard step={home.nextStep} />}
            {home.openRaise && <RaiseProgressCard openRaise={home.openRaise} />}
            {news.length > 0 && <NoticesCard notices={news} noticeCount={home.noticeCount} />}
            <AssetTotalsCard assets={home.assets} />
            <ShortcutsCard />
          </>
        )}
      </QueryState>
    </Page>
  );
}
