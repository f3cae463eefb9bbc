import type { ProductPage } from '@csf/contract/products/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { productsText } from './words';

/** Says whose rates the loans show, since a disclosed average is not an offer. */
export function LoanMatchNote({
  matchedTo,
  items,
}: Pick<ProductPage, 'matchedTo' | 'items'>): ReactElement {
  const text = useText(productsText);
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  if (matchedTo === null) {
    const onPress = (): void => navigation.navigate('Tabs', { screen: 'Credit' });
    return <Banner message={text.unmatched} action={{ label: text.checkScore, onPress }} />;
  }
  // Rates for the member's band are ranked first.
  const hasBand = items.some((item) => item.kind === 'loan' && item.rateBasis === 'band');
  return (
    <Banner
      message={(hasBand ? text.matched : text.noBandRates)(matchedTo.score, matchedTo.band)}
      action={
        canOpen('Compare')
          ? { label: text.compare, onPress: () => navigation.navigate('Compare') }
          : undefined
      }
    />
  );
}
