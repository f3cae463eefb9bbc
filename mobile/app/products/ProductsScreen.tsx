import { formatNumber } from '@csf/contract/money/format';
import { PRODUCT_KINDS } from '@csf/contract/products/rules';
import type { Product } from '@csf/contract/products/schemas';
import { useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { EmptyState, QueryState } from '@/components/base/States';
import { Text } from '@/components/base/Text';
import { Input } from '@/components/form/Input';
import { FilterSheet } from '@/components/products/FilterSheet';
import { FilterSummary } from '@/components/products/FilterSummary';
import { LoanMatchNote } from '@/components/products/LoanMatchNote';
import { ProductCard } from '@/components/products/ProductCard';
import { ProductSheet } from '@/components/products/ProductSheet';
import { productsText } from '@/components/products/words';
import { useProductSearch } from '@/hooks/products/useProductSearch';
import { useText } from '@/hooks/useText';
import { itemsOf } from '@/services/api/endpoints';
import { useProductsInfiniteQuery } from '@/services/api/products';

export function ProductsScreen(): ReactElement {
  const text = useText(productsText);
  const { space } = useTheme();
  const search = useProductSearch();
  const { kind, filter } = search;
  const query = useProductsInfiniteQuery(search.request);
  const [isFiltering, setFiltering] = useState(false);
  const [opened, setOpened] = useState<Product>();

  return (
    <Page
      title={text.title}
      query={query}
      below={
        <SegmentedControl
          label={text.kind}
          options={PRODUCT_KINDS.map((value) => ({ value, label: text.kinds[value] }))}
          value={kind}
          onChange={search.setKind}
        />
      }
      list={{
        items: itemsOf(query.currentData),
        keyOf: (product) => product.id,
        renderItem: (product) => (
          <ProductCard
            product={product}
            askedAmount={filter.amount}
            onOpen={() => setOpened(product)}
          />
        ),
        paging: query,
      }}
    >
      <Card gap="xs" style={{ paddingBottom: space.xs }}>
        <Input
          label={text.search}
          placeholder={text.searchExample}
          error={search.isTooLong ? text.searchTooLong : undefined}
          returnKeyType="search"
          value={search.typed}
          onChangeText={search.setTyped}
        />
        <FilterSummary kind={kind} filter={filter} onEdit={() => setFiltering(true)} />
      </Card>
      <QueryState query={query}>
        {({ pages: [first] }) =>
          first?.total ? (
            <>
              {kind === 'loan' && <LoanMatchNote matchedTo={first.matchedTo} items={first.items} />}
              <Text variant="small" weight="600" color="muted">
                {text.count(formatNumber(first.total))} ·{' '}
                {kind === 'loan' ? text.loanOrder : text.savingOrder}
              </Text>
            </>
          ) : (
            <EmptyState
              icon="search"
              title={text.emptyTitle}
              message={text.emptyMessage}
              action={{ label: text.clear, variant: 'secondary', onPress: search.clear }}
            />
          )
        }
      </QueryState>
      {isFiltering && (
        <FilterSheet
          kind={kind}
          filter={filter}
          onApply={search.setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
      {opened && <ProductSheet product={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
