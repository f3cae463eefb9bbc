import type { ProductPage } from '@csf/contract/products/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { productsText } from './words';

/** Says whose rates the loans show, since a disclosed average is not an offer. */
export function LoanMatchNote({ matchedTo }: Pick<ProductPage, 'matchedTo'>): ReactElement {
  const text = useText(productsText);
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  if (matchedTo === null) {
    const onPress = (): void => navigation.navigate('Tabs', { screen: 'Credit' });
    return <Banner message={text.unmatched} action={{ label: text.checkScore, onPress }} />;
  }
  return (
    <Banner
      message={text.matched(matchedTo.score, matchedTo.band)}
      action={
        canOpen('Compare')
          ? { label: text.compare, onPress: () => navigation.navigate('Compare') }
          : undefined
      }
    />
  );
}
