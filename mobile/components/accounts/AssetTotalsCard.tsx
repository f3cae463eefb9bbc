import type { ReactElement } from 'react';
import type { AssetTotals } from '@csf/contract/home/schemas';

export function AssetTotalsCard(_props: { assets: AssetTotals | null }): ReactElement | null {
  return null;
}
