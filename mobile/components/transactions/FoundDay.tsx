import type { Transaction } from '@csf/contract/transactions/schemas';
import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { Heading } from '@/components/base/Text';
import { cardsText } from '@/components/cards/words';
import type { FoundOnDay } from '@/hooks/transactions/useSearch';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { useDetail } from '@/navigation/useDetail';
import { formatTime } from '@/utils/dates';
import { amountWords, kindOf, looksOf } from './looks';
import { transactionText } from './words';

const FoundRow = memo(function FoundRow({ row }: { row: Transaction }): ReactElement {
  const { roles } = useText(transactionText);
  const { statuses } = useText(cardsText);
  const language = useLanguage();
  const detail = useDetail('Transaction', { id: row.id });
  const status = row.purchase?.status ?? 'approved';
  return (
    <Row
      {...looksOf(row)}
      title={row.memo ?? roles[kindOf(row)]}
      subtitle={[row.hasTime && formatTime(row.postedAt), row.account.name]
        .filter(Boolean)
        .join(' · ')}
      value={amountWords(row, language)}
      valueColor={row.role === 'income' ? 'primary' : 'text'}
      trailing={false}
      {...detail}
    >
      {status !== 'approved' && <Badge label={statuses[status]} />}
    </Row>
  );
});

export function FoundDay({ day, rows }: FoundOnDay): ReactElement {
  return (
    <Card gap="sm">
      <Heading variant="small" weight="600" color="muted" aria-level={2}>
        {useFormat().day(day)}
      </Heading>
      {rows.map((row) => (
        <FoundRow key={row.id} row={row} />
      ))}
    </Card>
  );
}
