import type { Offer } from '@csf/contract/compare/schemas';
import type { Institution } from '@csf/contract/institutions/schemas';
import type { Product } from '@csf/contract/products/schemas';

/** Enough of an offer's or a product's institution for its name and its monogram. */
export function offeredBy(record: Offer | Product): Institution {
  return {
    id: record.institutionId,
    name: record.institutionName,
    nameEn: record.institutionNameEn ?? undefined,
    kind: record.institutionKind,
    internetOnly: false,
  };
}
