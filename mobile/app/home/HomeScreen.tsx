import { isOwnScore } from '@csf/contract/credit/own-score';
import type { ReactElement } from 'react';
import { AssetTotalsCard } from '@/components/accounts/AssetTotalsCard';
import { IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { scoreText } from '@/components/credit/score-words';
import { NoticesCard } from '@/components/home/NoticesCard';
import { OverdueAlert } from '@/components/home/OverdueAlert';
import { ScoreCard } from '@/components/home/ScoreCard';
import { ShortcutsCard } from '@/components/home/ShortcutsCard';
import { homeText } from '@/components/home/words';
import { ImportInvitation } from '@/components/imports/ImportInvitation';
import { RaiseProgressCard } from '@/components/raise/RaiseProgressCard';
import { useHome } from '@/hooks/home/useHome';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useText } from '@/hooks/useText';

export function HomeScreen(): ReactElement {
  const text = useText(homeText);
  const { refresh, refreshIn } = useText(scoreText);
  const query = useHome();
  const check = useScoreCheck(query.currentData?.credit);

  const latest = query.currentData?.credit.latest;
  const refreshButton = latest && !isOwnScore(latest) && (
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
            <ImportInvitation home={home} />
            <ScoreCard home={home} check={check} />
            {home.overdueLoans.map((loan) => (
              <OverdueAlert key={loan.id} loan={loan} />
            ))}
            {home.openRaise && <RaiseProgressCard openRaise={home.openRaise} />}
            {home.notices.length > 0 && (
              <NoticesCard notices={home.notices} noticeCount={home.noticeCount} />
            )}
            <AssetTotalsCard assets={home.assets} />
            <ShortcutsCard />
          </>
        )}
      </QueryState>
    </Page>
  );
}
