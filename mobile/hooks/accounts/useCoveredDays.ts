import type { Period } from '@csf/contract/ledger/entries';
import { accountText } from '@/components/accounts/words';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

/** The days whose transactions are known, in words. Undefined when there are none. */
export function useCoveredDays(covered: readonly Period[]): string | undefined {
  const text = useText(accountText);
  const format = useFormat();
  const stretches = covered.map(({ from, to }) => text.stretch(format.day(from), format.day(to)));
  return covered.length > 0 ? text.covered(stretches.join('; ')) : undefined;
}
