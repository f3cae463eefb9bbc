import { breakEvenRate, savingOf, wonPerPoint } from '@csf/contract/compare/refinance/saving';
import type { Position, Refinancing } from '@csf/contract/compare/refinance/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { TextField } from '@/components/form/TextField';
import { useTermsForm } from '@/hooks/compare/useTermsForm';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { refinanceText } from './refinance-words';
import { SavingWorking } from './SavingLine';

interface CalculatorProps {
  refinancing: Refinancing;
  position: Position;
}

function OwnOfferCard({ refinancing, position }: CalculatorProps): ReactElement {
  const text = useText(refinanceText);
  const { form, save } = useTermsForm(refinancing, ['offerRate']);
  const offerRate = refinancing.ownTerms.offerRate ?? null;
  return (
    <Card title={text.offer}>
      <TextField
        control={form.control}
        name="offerRate"
        label={text.offerRate}
        hint={text.offerHelp}
        inputMode="decimal"
        onSubmitEditing={save}
      />
      <Button
        variant="secondary"
        label={text.calculate}
        needsNetwork
        loading={form.isSubmitting}
        onPress={save}
      />
      {offerRate !== null && (
        <SavingWorking position={position} saving={savingOf(position, offerRate)} />
      )}
    </Card>
  );
}

/** What can be said of moving a loan without asking any lender. */
export function RefinanceCalculator({ refinancing, position }: CalculatorProps): ReactElement {
  const text = useText(refinanceText);
  const format = useFormat();
  const average = refinancing.obstacle ? null : refinancing.average;
  const limit = breakEvenRate(position);
  return (
    <>
      {average && (
        <Card title={text.average} gap="sm">
          <Text variant="small" color="muted">
            {text.averageNote(average.band, format.month(average.asOf))}
          </Text>
          <SavingWorking position={position} saving={savingOf(position, average.rate)} />
        </Card>
      )}
      <Card title={text.breakEven} gap="sm">
        {limit === null ? (
          <Text variant="small">{text.neverPays}</Text>
        ) : (
          <Fact label={text.paysAt} value={format.rate(limit)} />
        )}
        <Fact label={text.perPoint} value={format.won(wonPerPoint(position))} />
      </Card>
      <OwnOfferCard refinancing={refinancing} position={position} />
    </>
  );
}
