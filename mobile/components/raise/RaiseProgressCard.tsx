import type { ReactElement } from 'react';
import type { OpenRaise } from '@csf/contract/home/schemas';

export function RaiseProgressCard(_props: { openRaise: OpenRaise }): ReactElement | null {
  return null;
}
