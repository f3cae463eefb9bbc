import type { LoanProduct, Product, SavingProduct } from '@csf/contract/products/schemas';
import type { ReactElement } from 'react';
import { Divider, Stack } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';
import { offeredBy } from '@/utils/offered-by';
import { productsText } from './words';

function Passage({ label, words }: { label: string; words: string }): ReactElement | null {
  if (words === '') return null;
  return (
    <Stack gap="none">
      <Text variant="small" weight="600">
        {label}
      </Text>
      <Text variant="small" color="muted">
        {words}
      </Text>
    </Stack>
  );
}

function SavingFacts({ product }: { product: SavingProduct }): ReactElement {
  const text = useText(productsText);
  const format = useFormat();
  const { kind, termMonths, bestRate, compound, maxAmount, interest } = product;
  const paidIn = interest && format.wonSummary(interest.amount);
  return (
    <>
      {bestRate !== null && <Fact label={text.bestRate} value={format.rate(bestRate)} />}
      {termMonths !== null && <Fact label={text.term} value={text.months(termMonths)} />}
      <Fact label={text.method} value={text.methods[compound ? 'compound' : 'simple']} />
      {maxAmount !== null && <Fact label={text.maxAmount} value={format.wonSummary(maxAmount)} />}
      {interest && paidIn && (
        <>
          <Fact label={text.paidIn} value={kind === 'savings' ? text.monthly(paidIn) : paidIn} />
          <Fact label={text.beforeTax} value={format.won(interest.beforeTax)} />
          <Fact label={text.afterTaxLabel} value={format.won(interest.afterTax)} color="primary" />
        </>
      )}
    </>
  );
}

function LoanFacts({ product }: { product: LoanProduct }): ReactElement {
  const text = useText(productsText);
  const { loanKind, rateBasis, bureaus } = product;
  return (
    <>
      {rateBasis && <Fact label={text.rate} value={text.rateBases[rateBasis]} />}
      <Fact label={text.loanKind} value={text.loanKinds[loanKind]} />
      {bureaus.length > 0 && <Fact label={text.bureaus} value={bureaus.join(', ')} />}
    </>
  );
}

interface ProductSheetProps {
  product: Product;
  onClose: () => void;
}

export function ProductSheet({ product, onClose }: ProductSheetProps): ReactElement {
  const text = useText(productsText);
  const format = useFormat();
  const institutionName = institutionNameIn(useLanguage(), offeredBy(product));
  return (
    <Sheet visible title={`${institutionName} ${product.name}`} onClose={onClose}>
      <Text variant="figure" color={product.rate === null ? 'subtle' : 'primary'}>
        {product.rate === null ? text.noRate : format.rate(product.rate)}
      </Text>
      {product.kind === 'loan' ? (
        <LoanFacts product={product} />
      ) : (
        <SavingFacts product={product} />
      )}
      <Divider />
      <Passage label={text.who} words={product.joining.who} />
      <Passage label={text.channels} words={product.channels.join(', ')} />
      {product.kind !== 'loan' && (
        <>
          <Passage label={text.bonusConditions} words={product.bonusConditions} />
          <Passage label={text.notes} words={product.notes} />
        </>
      )}
      <Text variant="caption" color="subtle">
        {product.demo ? text.demoSource : text.source(format.month(product.asOf))}
      </Text>
    </Sheet>
  );
}
