import { savingOf } from '@csf/contract/compare/refinance/saving';
import type { Position } from '@csf/contract/compare/refinance/schemas';
import type { Offer } from '@csf/contract/compare/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Divider } from '@/components/base/Layout';
import { Fact } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useFormat } from '@/hooks/useFormat';
import { useOfferExpired } from '@/hooks/compare/useOfferExpiry';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useLanguage, useText } from '@/hooks/useText';
import { useHandOffMutation } from '@/services/api/compare';
import { institutionNameIn } from '@/utils/institution';
import { offeredBy } from '@/utils/offered-by';
import { SavingWorking } from './SavingLine';
import { compareText } from './words';

interface OfferSheetProps {
  offer: Offer;
  /** The loan that it would replace. */
  position: Position | null;
  onClose: () => void;
  onCompareAgain: () => void;
}

export function OfferSheet({
  offer,
  position,
  onClose,
  onCompareAgain,
}: OfferSheetProps): ReactElement {
  const text = useText(compareText);
  const format = useFormat();
  const institutionName = institutionNameIn(useLanguage(), offeredBy(offer));
  const isExpired = useOfferExpired(offer);
  const openLink = useOpenLink();
  const toastFailure = useFailureToast();
  const [handOff, { data: page, isLoading }] = useHandOffMutation();

  function apply(): void {
    // A browser may block a tab that opens after a wait. A second tap then opens it at once.
    if (page) return openLink(page.url);
    handOff({ params: { id: offer.comparisonId }, body: { offerId: offer.id } })
      .unwrap()
      .then(({ url }) => openLink(url), toastFailure);
  }

  const footer = isExpired ? (
    <Button label={text.compareAgain} onPress={onCompareAgain} />
  ) : (
    <Button label={text.handOff} icon="open" needsNetwork loading={isLoading} onPress={apply} />
  );
  return (
    <Sheet visible title={`${institutionName} ${offer.product}`} onClose={onClose} footer={footer}>
      <Text variant="figure" color={isExpired ? 'subtle' : 'primary'}>
        {format.rate(offer.rate)}
      </Text>
      <Fact label={text.limitLabel} value={format.wonSummary(offer.limit)} />
      <Fact
        label={text.validUntil}
        value={isExpired ? text.expired : format.dateTime(offer.expiresAt)}
      />
      <Divider />
      {position && (
        <>
          <SavingWorking
            position={position}
            saving={savingOf(position, offer.rate, offer.principal)}
          />
          <Divider />
        </>
      )}
      <Fact label={text.principal} value={format.wonSummary(offer.principal)} />
      <Fact
        label={text.repayment}
        value={`${text.repayments[offer.repayment]} · ${text.months(offer.termMonths)}`}
      />
      <Fact label={text.payment} value={format.won(offer.monthlyPayment)} />
      <Fact label={text.totalInterest} value={format.won(offer.totalInterest)} />
      <Text variant="caption" color="muted">
        {text.handOffNote}
      </Text>
    </Sheet>
  );
}
