import type { BureauName } from '@csf/contract/credit/schemas';
import { atEachBureau } from '@csf/contract/raise/by-bureau';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { useText } from '@/hooks/useText';
import { tabText } from './result-words';
import { useVerdicts } from './verdict';
import { raiseText } from './words';

interface BureauTabsProps {
  request: RaiseRequest;
  shown: BureauName;
  onChange: (bureau: BureauName) => void;
}

/** Each tab holds its bureau's result in a word, so that the one not chosen is never hidden. */
export function BureauTabs({ request, shown, onChange }: BureauTabsProps): ReactElement | null {
  const text = useText(tabText);
  const { plus } = useText(raiseText);
  const verdictOf = useVerdicts();
  if (request.consent.bureaus.length < 2) return null;
  const options = atEachBureau(request).map((each) => {
    const { kind } = verdictOf(each);
    const result = kind === 'gain' ? plus(each.pointsGained ?? 0) : text.results[kind];
    return { value: each.consent.bureau, label: `${each.consent.bureau} · ${result}` };
  });
  return (
    <SegmentedControl label={text.label} options={options} value={shown} onChange={onChange} />
  );
}
