import { defaultFilter, queryOf, type ProductFilter } from '@csf/contract/products/filter';
import { LONGEST_SEARCH } from '@csf/contract/products/rules';
import type { ProductKind } from '@csf/contract/products/schemas';
import type { RequestOf } from '@csf/contract/client';
import { useState } from 'react';
import { useSettledText } from '@/hooks/useSettledText';

const PAGE_SIZE = 20;

interface ProductSearch {
  kind: ProductKind;
  setKind: (kind: ProductKind) => void;
  typed: string;
  setTyped: (text: string) => void;
  /** Such text is not searched for. */
  isTooLong: boolean;
  /** Each kind keeps its own. */
  filter: ProductFilter;
  setFilter: (filter: ProductFilter) => void;
  clear: () => void;
  request: RequestOf<'GET /products'>;
}

export function useProductSearch(): ProductSearch {
  const [kind, setKind] = useState<ProductKind>('deposit');
  const [filters, setFilters] = useState<Partial<Record<ProductKind, ProductFilter>>>({});
  const [typed, setTyped] = useState('');
  const isTooLong = typed.trim().length > LONGEST_SEARCH;
  const searched = useSettledText(isTooLong ? null : typed);

  const filter = filters[kind] ?? defaultFilter(kind);
  const setFilter = (chosen: ProductFilter): void => setFilters({ ...filters, [kind]: chosen });
  return {
    kind,
    setKind,
    typed,
    setTyped,
    isTooLong,
    filter,
    setFilter,
    clear() {
      setTyped('');
      setFilter(defaultFilter(kind));
    },
    request: { query: { ...queryOf(kind, filter), q: searched || undefined, limit: PAGE_SIZE } },
  };
}
