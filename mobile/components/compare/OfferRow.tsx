import type { Offer } from '@csf/contract/compare/schemas';
import { formatPercent } from '@csf/contract/money/format';
import type { ReactElement } from 'react';
import { RoundIcon } from '@/components/base/Icon';
import { Inline, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { WithAside } from '@/components/base/WithAside';
import { Monogram } from '@/components/base/Monogram';
import { useFormat } from '@/hooks/useFormat';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useOfferExpired } from '@/hooks/compare/useOfferExpiry';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';
import { offeredBy } from '@/utils/offered-by';
import { compareText } from './words';

/** The lender, the rate, the limit and the payment. All of it turns grey at the expiry. */
export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const text = useText(compareText);
  const format = useFormat();
  const institutionName = institutionNameIn(useLanguage(), offeredBy(offer));
  const isExpired = useOfferExpired(offer);
  const isCramped = useIsCramped();
  const mark = isExpired ? (
    <RoundIcon name="time" tone="neutral" />
  ) : (
    <Monogram institution={offeredBy(offer)} size={40} />
  );
  const detailColor = isExpired ? 'subtle' : 'muted';
  const payment = offer.repayment === 'equal_principal' ? text.firstMonth : text.monthly;
  return (
    <Stack gap="sm">
      <WithAside
        align="flex-start"
        aside={
          <Text variant="heading" color={isExpired ? 'subtle' : 'primary'}>
            {formatPercent(offer.rate, 2)}
          </Text>
        }
      >
        <Inline gap="md" align="flex-start">
          {!isCramped && mark}
          <Stack gap="none" grow>
            <Text variant="label" color={isExpired ? 'subtle' : 'text'}>
              {institutionName}
            </Text>
            <Text variant="small" color="subtle">
              {offer.product}
            </Text>
          </Stack>
        </Inline>
      </WithAside>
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
