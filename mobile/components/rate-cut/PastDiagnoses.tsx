import type { Diagnosis } from '@csf/contract/rate-cut/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { ShowMore } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/services/api/endpoints';
import { useDiagnosesInfiniteQuery } from '@/services/api/rate-cut';
import { RESULT_LOOKS } from './DiagnosisResult';
import { resultText } from './result-words';
import { rateCutText } from './words';

const PAGE = { query: { limit: 5 } };

interface PastDiagnosesProps {
  onOpen: (diagnosis: Diagnosis) => void;
}

export function PastDiagnoses({ onOpen }: PastDiagnosesProps): ReactElement | null {
  const text = useText(rateCutText);
  const { results } = useText(resultText);
  const format = useFormat();
  const query = useDiagnosesInfiniteQuery(PAGE);
  const diagnoses = itemsOf(query.currentData);
  if (diagnoses.length === 0) return null;
  return (
    <Card title={text.past} gap="sm">
      {diagnoses.map((diagnosis) => (
        <Row
          key={diagnosis.id}
          {...RESULT_LOOKS[diagnosis.result]}
          title={results[diagnosis.result]}
          subtitle={`${diagnosis.loanName} · ${format.day(diagnosis.createdAt)}`}
          onPress={() => onOpen(diagnosis)}
        />
      ))}
      <ShowMore paging={query} />
    </Card>
  );
}
