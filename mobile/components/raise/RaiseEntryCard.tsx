import type { ReactElement } from 'react';

export function RaiseEntryCard(): ReactElement | null {
  return null;
}
