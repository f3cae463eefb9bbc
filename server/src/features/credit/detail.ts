import { recentReasons } from '@csf/contract/credit/reasons';
import type { CreditDetail } from '@csf/contract/credit/schemas';
import { standingsOf } from '@csf/contract/credit/standing';
import type { ReadCall } from '../../platform/http/call';
import { loadFiles } from './files/repository';
import { shownFiles } from './files/shown';
import { heldCardsOf, heldLoansOf } from './held';
import { loadOwnScores } from './own-scores/repository';
import { listSnapshots } from './snapshots/repository';
import { watchOf } from './watch/switch';

export async function creditDetail(call: ReadCall): Promise<CreditDetail> {
  const { context, member } = call;
  const summaries = await call.summaries();
  const files = shownFiles(context, await loadFiles(context.db, member));
  const ownScores = await loadOwnScores(context.db, member);
  const standings = standingsOf(files, ownScores, member.id);
  const bureaus = await Promise.all(
    standings.bureaus.map(async (standing) => ({
      ...standing,
      reasons: files.find(({ bureau }) => bureau === standing.bureau)?.reasons ?? [],
      snapshots: (await listSnapshots(context, member, { bureau: standing.bureau })).items,
    })),
  );
  const [main] = files;
  return {
    ...standings.main,
    bureaus,
    snapshots: bureaus.find(({ bureau }) => bureau === main?.bureau)?.snapshots ?? [],
    ownScores,
    watch: await watchOf(context.db, member),
    reasons: main ? recentReasons(main) : [],
    loans: heldLoansOf(context, summaries),
    cards: heldCardsOf(summaries),
  };
}
