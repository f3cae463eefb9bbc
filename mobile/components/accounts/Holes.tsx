import type { Period } from '@csf/contract/ledger/entries';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { accountText } from './words';

const MOST_LISTED = 3;

/** Where a file's balances show rows to be missing. Many are told as one stretch. */
export function Holes({ holes }: { holes: Period[] }): ReactElement | null {
  const text = useText(accountText);
  const format = useFormat();
  const navigation = useNavigation();
  const [first, last] = [holes.at(0), holes.at(-1)];
  if (!first || !last) return null;
  const listed = holes.length > MOST_LISTED ? [{ from: first.from, to: last.to }] : holes;
  const stretches = listed.map(({ from, to }) =>
    from === to ? format.day(from) : text.stretch(format.day(from), format.day(to)),
  );
  return (
    <Banner
      tone="warning"
      message={text.holes(stretches.join('; '))}
      action={{ label: text.addFile, onPress: () => navigation.navigate('Import') }}
    />
  );
}
