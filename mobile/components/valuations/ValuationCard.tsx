import type { Valuation } from '@csf/contract/valuations/schemas';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Fact, Row } from '@/components/base/Row';
import { ConfirmSheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useDeleteValuationMutation } from '@/services/api/valuations';
import { valuationText } from './words';

export function ValuationCard({ valuation }: { valuation: Valuation }): ReactElement | null {
  const { id, kind, query, description, estimate, low, high, asOf } = valuation;
  const text = useText(valuationText);
  const format = useFormat();
  const toastFailure = useFailureToast();
  const [deleteValuation, deletion] = useDeleteValuationMutation();
  const [isDeleting, setDeleting] = useState(false);
  if (deletion.isSuccess) return null;
  return (
    <Card gap="sm">
      <Row
        icon={kind === 'vehicle' ? 'car' : 'home'}
        title={query}
        subtitle={description}
        trailing={
          <IconButton
            icon="trash"
            tone="neutral"
            label={text.delete(query)}
            needsNetwork
            onPress={() => setDeleting(true)}
          />
        }
      />
      <Text variant="figure">{format.wonSummary(estimate)}</Text>
      <Fact label={text.range} value={`${format.wonSummary(low)} – ${format.wonSummary(high)}`} />
      <Fact label={text.asOf} value={format.day(asOf)} />
      <ConfirmSheet
        visible={isDeleting}
        title={text.deleteTitle}
        message={text.deleteMessage(query)}
        confirmLabel={text.confirmDelete}
        destructive
        needsNetwork
        loading={deletion.isLoading}
        onConfirm={() => deleteValuation({ params: { id } }).unwrap().catch(toastFailure)}
        onClose={() => setDeleting(false)}
      />
    </Card>
  );
}
