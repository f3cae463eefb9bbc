import type { BureauDetail, BureauName, CreditDetail } from '@csf/contract/credit/schemas';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { MonthStepper } from '@/components/base/MonthStepper';
import { ShowMore } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { QueryState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { useSnapshotsInfiniteQuery } from '@/services/api/credit';
import { itemsOf } from '@/services/api/endpoints';
import { useRaiseHistoryInfiniteQuery } from '@/services/api/raise';
import { formatRelative } from '@/utils/relative-time';
import { MonthReasons } from './MonthReasons';
import { ownScoreText } from './own-score-words';
import { raiseMarkers } from './raise-markers';
import { ScoreChart } from './ScoreChart';
import { creditText } from './words';

const CHART_MONTHS = 13;

function SnapshotList({ bureau }: { bureau: BureauName }): ReactElement {
  const text = useText(creditText);
  const language = useLanguage();
  const format = useFormat();
  const query = useSnapshotsInfiniteQuery({ query: { bureau } });
  return (
    <>
      <QueryState query={query}>
        {(pages) =>
          itemsOf(pages).map(({ id, cause, score, fetchedAt }) => (
            <Row
              key={id}
              title={format.dateTime(fetchedAt)}
              subtitle={`${text.causes[cause]} · ${formatRelative(fetchedAt, language)}`}
              value={text.points(score)}
              valueNote={bureau}
            />
          ))
        }
      </QueryState>
      <ShowMore paging={query} />
    </>
  );
}

export function OwnHistoryCard({ history }: Pick<CreditDetail, 'history'>): ReactElement {
  const text = useText(creditText);
  const { historyNote } = useText(ownScoreText);
  return (
    <Card title={text.history}>
      <ScoreChart history={history.slice(-CHART_MONTHS)} />
      <Text variant="caption" color="subtle">
        {history.length > 1 ? historyNote : text.oneMonth}
      </Text>
    </Card>
  );
}

export function HistoryCard({ standing }: { standing: BureauDetail }): ReactElement {
  const { bureau, history, reasons } = standing;
  const text = useText(creditText);
  const [isListShown, setListShown] = useState(false);
  const raises = itemsOf(useRaiseHistoryInfiniteQuery().currentData);
  const markers = raiseMarkers(
    raises.flatMap(({ bureaus }) => bureaus.filter((result) => result.bureau === bureau)),
  );
  const charted = history.slice(-CHART_MONTHS);
  const [first, last] = [charted[0]?.month, charted.at(-1)?.month];
  const [chosen, choose] = useState<string>();
  const explained = charted.findLast((each) => reasons.some(({ month }) => month === each.month));
  const month = chosen ?? explained?.month ?? last;
  const notes = [text.historyNote, ...(Object.keys(markers).length > 0 ? [text.markerNote] : [])];
  return (
    <Card
      title={text.history}
      action={{ label: text.allChecks, onPress: () => setListShown(true) }}
    >
      <ScoreChart history={charted} markers={markers} month={month} onChoose={choose} />
      <Text variant="caption" color="subtle">
        {history.length > 1 ? notes.join(' ') : text.oneMonth}
      </Text>
      {month && (
        <>
          <Divider />
          <MonthStepper month={month} min={first} max={last} onChange={choose} />
          <MonthReasons month={month} history={history} reasons={reasons} />
        </>
      )}
      <Sheet visible={isListShown} title={text.allChecks} onClose={() => setListShown(false)}>
        <SnapshotList bureau={bureau} />
      </Sheet>
    </Card>
  );
}
