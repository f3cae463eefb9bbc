import type { Valuation } from '@csf/contract/valuations/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/base/Page';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { EmptyState, QueryState } from '@/components/base/States';
import { Heading, Text } from '@/components/base/Text';
import { Stack } from '@/components/base/Layout';
import { PropertyForm } from '@/components/valuations/PropertyForm';
import { ValuationCard } from '@/components/valuations/ValuationCard';
import { VehicleForm } from '@/components/valuations/VehicleForm';
import { valuationText } from '@/components/valuations/words';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/services/api/endpoints';
import { useValuationsInfiniteQuery } from '@/services/api/valuations';

const KINDS = ['vehicle', 'property'] as const;

export function ValuationScreen(): ReactElement {
  const text = useText(valuationText);
  const [kind, setKind] = useState<Valuation['kind']>('vehicle');
  const query = useValuationsInfiniteQuery();
  const valuations = itemsOf(query.currentData);
  return (
    <Page
      title={text.title}
      query={query}
      list={{
        items: valuations,
        keyOf: (valuation) => valuation.id,
        renderItem: (valuation) => <ValuationCard valuation={valuation} />,
        paging: query,
      }}
    >
      <SegmentedControl
        label={text.subject}
        options={KINDS.map((value) => ({ value, label: text.kinds[value] }))}
        value={kind}
        onChange={setKind}
      />
      {/* Hidden, not removed, so that a look at the other tab loses nothing typed. */}
      <View style={kind !== 'vehicle' && { display: 'none' }}>
        <VehicleForm />
      </View>
      <View style={kind !== 'property' && { display: 'none' }}>
        <PropertyForm />
      </View>
      <QueryState query={query}>
        {() =>
          valuations.length === 0 ? (
            <EmptyState icon="pricetag" title={text.emptyTitle} message={text.emptyMessage} />
          ) : (
            <Stack gap="none">
              <Heading>{text.saved}</Heading>
              <Text variant="small" color="muted">
                {text.estimateNote}
              </Text>
            </Stack>
          )
        }
      </QueryState>
    </Page>
  );
}
