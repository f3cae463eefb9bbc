import { type BureauName, bureauName } from '@csf/contract/credit/schemas';
import type { SourceKind } from '@csf/contract/freshness/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { defineExport, everyPage, SOURCE_WORDS } from '../../platform/export-part';
import { loadDisputes } from './disputes/repository';
import { loadFiles } from './files/repository';
import { loadOwnScores } from './own-scores/repository';
import { listSnapshots } from './snapshots/repository';
import { creditFiles, disputes, ownScores, snapshots, watches } from './tables';
import { watchOf } from './watch/switch';

interface DatedScore {
  date: string;
  bureau: BureauName;
  score: number;
  source: SourceKind;
}

export const creditExports = [
  defineExport<DatedScore>({
    name: 'scores',
    tables: [snapshots, ownScores],
    async *rows(call) {
      const { context, member } = call;
      for (const bureau of bureauName.options) {
        const pages = everyPage(call, (query) =>
          listSnapshots(context, member, { ...query, bureau }),
        );
        for await (const page of pages) {
          yield page.map((each) => ({ ...each, date: seoulDay(each.fetchedAt), source: 'bureau' }));
        }
      }
      yield await loadOwnScores(context.db, member);
    },
    columns: [
      { ko: '날짜', en: 'Date', holds: 'day', cell: (row) => row.date },
      { ko: '신용평가사', en: 'Bureau', cell: (row) => row.bureau },
      { ko: '점수', en: 'Score', cell: (row) => row.score },
      { ko: '출처', en: 'Source', cell: (row) => SOURCE_WORDS[row.source] },
    ],
  }),
  defineExport({
    name: 'bureauFiles',
    tables: [creditFiles],
    rows: ({ context, member }) => loadFiles(context.db, member),
  }),
  defineExport({
    name: 'disputes',
    tables: [disputes],
    rows: ({ context, member }) => loadDisputes(context.db, member),
  }),
  defineExport({
    name: 'watch',
    tables: [watches],
    rows: async ({ context, member }) => [await watchOf(context.db, member)],
  }),
];
