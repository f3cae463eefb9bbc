import { isScheduleKnown, prepaymentFee } from '@csf/contract/compare/refinance/saving';
import type { Position, Refinancing } from '@csf/contract/compare/refinance/schemas';
import { shortRate } from '@csf/contract/compare/refinance/working';
import { type ReactElement, useState } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { Stack } from '@/components/base/Layout';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { useText } from '@/hooks/useText';
import { refinanceText } from './refinance-words';
import { TermsSheet } from './TermsSheet';

function Assumptions({
  position,
  isOverdraft,
}: {
  position: Position;
  isOverdraft: boolean;
}): ReactElement {
  const text = useText(refinanceText);
  const format = useFormat();
  const charged = (position.isFeeAssumed ? text.feeAssumed : text.feeOwn)(
    shortRate(position.feeRate),
  );
  const notes = [position.feeShare === 0 ? text.feeOver : charged];
  if (!isScheduleKnown(position) && !isOverdraft) notes.push(text.held);
  return (
    <Stack gap="none">
      <Fact label={text.fee} value={format.won(prepaymentFee(position, position.outstanding))} />
      <Text variant="caption" color="muted">
        {notes.join(' ')}
      </Text>
    </Stack>
  );
}

/** The loan that would be replaced, and what the savings assume of it. */
export function CurrentLoanCard({ refinancing }: { refinancing: Refinancing }): ReactElement {
  const text = useText(refinanceText);
  const format = useFormat();
  const nameOf = useInstitutionName();
  const [isEditing, setEditing] = useState(false);
  const { loan, position, obstacle, mayWaitUntil } = refinancing;
  const action = { label: position ? text.change : text.addRate, onPress: () => setEditing(true) };

  return (
    <Card title={text.current} action={action} gap="sm">
      <Row
        title={loan.name}
        subtitle={nameOf(loan.institutionName) || undefined}
        value={format.won(loan.outstanding)}
        valueNote={position ? format.rate(position.rate) : undefined}
      />
      {position ? (
        <Assumptions position={position} isOverdraft={loan.kind === 'overdraft'} />
      ) : (
        <Banner tone="warning" message={text.needsRate} />
      )}
      {obstacle && <Banner tone="warning" message={text.obstacles[obstacle]} />}
      {!obstacle && mayWaitUntil && <Banner message={text.mayWait(format.day(mayWaitUntil))} />}
      <AsOf freshness={loan.freshness} />
      {isEditing && <TermsSheet refinancing={refinancing} onClose={() => setEditing(false)} />}
    </Card>
  );
}
