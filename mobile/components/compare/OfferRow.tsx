import type { Offer } from '@csf/contract/compare/schemas';
import { formatPercent } from '@csf/contract/money/format';
import type { ReactElement } from 'react';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useInstitutionLabel } from '@/hooks/useInstitutionLabel';
import { useOfferExpired } from '@/hooks/useOfferExpired';
import { useText } from '@/hooks/useText';
import { compareText } from './words';

/** The lender, the rate, the limit and the payment. All of it turns grey at the expiry. */
export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const text = useText(compareText);
  const format = useFormat();
  const labelOf = useInstitutionLabel();
  const isExpired = useOfferExpired(offer);
  const detailColor = isExpired ? 'subtle' : 'muted';
  const payment = offer.repayment === 'equal_principal' ? text.firstMonth : text.monthly;
  return (
    <Stack gap="xs">
      <Inline justify="space-between" align="flex-start">
        <Stack gap="none" grow>
          <Text variant="label" color={isExpired ? 'subtle' : 'text'}>
            {labelOf(offer)}
          </Text>
          <Text variant="small" color="subtle">
            {offer.product}
          </Text>
        </Stack>
        <Text variant="heading" color={isExpired ? 'subtle' : 'primary'}>
          {formatPercent(offer.rate, 2)}
        </Text>
      </Inline>
      <Inline wrap justify="space-between" gap="xs">
        <Text variant="small" weight="600" color={detailColor}>
          {text.limit(format.wonSummary(offer.limit))}
        </Text>
        <Text variant="small" color={detailColor}>
          {payment(format.won(offer.monthlyPayment))}
        </Text>
      </Inline>
    </Stack>
  );
}
