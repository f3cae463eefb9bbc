import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { ShowMore } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { Skeleton } from '@/components/base/States';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage, useText } from '@/hooks/useText';
import { useValuation } from '@/hooks/valuations/useValuation';
import { itemsOf } from '@/services/api/endpoints';
import { useAddressesInfiniteQuery } from '@/services/api/valuations';
import { toFailure } from '@/services/http/failure';
import { valuationText } from './words';

const PAGE_SIZE = 10;

interface AddressResultsProps {
  search: string;
  onValued: () => void;
}

export function AddressResults({ search, onValued }: AddressResultsProps): ReactElement {
  const text = useText(valuationText);
  const language = useLanguage();
  const isOnline = useOnline();
  const toastFailure = useFailureToast();
  const { value, isValuing } = useValuation();
  const query = useAddressesInfiniteQuery({ query: { q: search, limit: PAGE_SIZE } });
  const addresses = itemsOf(query.currentData);

  if (addresses.length === 0) {
    if (query.isFetching) return <Skeleton cards={1} />;
    if (!query.error) return <Banner tone="neutral" icon="search" message={text.noAddress} />;
    return <Banner tone="danger" message={toFailure(query.error, language).message} />;
  }
  return (
    <Card title={text.pick} aria-busy={isValuing}>
      {addresses.map((address) => (
        <Row
          key={address.id}
          title={address.road}
          subtitle={address.lot}
          disabled={isValuing || !isOnline}
          onPress={() => value({ addressId: address.id }).then(onValued, toastFailure)}
        />
      ))}
      <ShowMore paging={query} />
    </Card>
  );
}
