import type { Coverage } from '@csf/contract/cards/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useText } from '@/hooks/useText';
import { cardsText } from './words';

export function CoverageNotice({ coverage }: { coverage: Coverage }): ReactElement | null {
  const text = useText(cardsText);
  if (coverage === 'complete') return null;
  return <Banner tone={coverage === 'partial' ? 'warning' : 'primary'} message={text[coverage]} />;
}
