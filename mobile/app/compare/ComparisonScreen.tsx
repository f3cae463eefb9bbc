import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { ConfirmSheet } from '@/components/base/Sheet';
import { QueryState, shownData } from '@/components/base/States';
import { showToast } from '@/components/base/Toast';
import { BestPick } from '@/components/compare/BestPick';
import { BestSaving } from '@/components/compare/BestSaving';
import { ComparisonOverview } from '@/components/compare/ComparisonOverview';
import { CurrentLoanCard } from '@/components/compare/CurrentLoanCard';
import { DeclineHelp } from '@/components/compare/DeclineHelp';
import { OfferCard } from '@/components/compare/OfferCard';
import { OfferSheet } from '@/components/compare/OfferSheet';
import { OffersHeading } from '@/components/compare/OffersHeading';
import { compareText } from '@/components/compare/words';
import { useRefinancing } from '@/hooks/compare/useRefinancing';
import { useShownOffers } from '@/hooks/compare/useShownOffers';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useComparisonQuery, useDeleteComparisonMutation } from '@/services/api/compare';

export function ComparisonScreen({ route, navigation }: ScreenProps<'Comparison'>): ReactElement {
  const text = useText(compareText);
  const toastFailure = useFailureToast();
  const params = { id: route.params.id };
  const [deleteComparison, deletion] = useDeleteComparisonMutation();
  // With nobody reading it, a deleted comparison is dropped from the device's cache too.
  const query = useComparisonQuery({ params }, { skip: deletion.isLoading || deletion.isSuccess });
  const [openOfferId, setOpenOfferId] = useState<string>();
  const [isDeleting, setDeleting] = useState(false);
  const comparison = shownData(query);
  const refinancing = useRefinancing(comparison?.loanId);
  const position = refinancing?.position ?? null;
  const offers = useShownOffers(comparison, position);
  const openOffer = comparison?.offers.find((offer) => offer.id === openOfferId);

  function compareAgain(): void {
    setOpenOfferId(undefined);
    navigation.popTo('Compare', { again: params.id });
  }

  function leaveDeleted(): void {
    setDeleting(false);
    showToast(text.deleted);
    if (navigation.isFocused()) navigation.popTo('Compare');
  }

  return (
    <Page
      title={text.resultTitle}
      query={query}
      right={
        comparison && (
          <IconButton
            icon="trash"
            label={text.delete}
            needsNetwork
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={
        comparison?.offers.length === 0 && (
          <Button label={text.compareAgain} onPress={compareAgain} />
        )
      }
      list={{
        items: offers.listed,
        keyOf: (offer) => offer.id,
        renderItem: (offer) => (
          <OfferCard
            offer={offer}
            position={position}
            askedAmount={comparison?.amount ?? 0}
            onOpen={() => setOpenOfferId(offer.id)}
            onCompareAgain={compareAgain}
          />
        ),
      }}
    >
      <QueryState query={query}>
        {(shown) => (
          <>
            {offers.pick && (
              <BestPick {...offers.pick} askedAmount={shown.amount} onOpen={setOpenOfferId} />
            )}
            {position && shown.offers.length > 0 && (
              <BestSaving position={position} offers={offers} onOpen={setOpenOfferId} />
            )}
            {refinancing && <CurrentLoanCard refinancing={refinancing} />}
            <ComparisonOverview comparison={shown} />
            {shown.offers.length === 0 ? (
              <DeclineHelp declines={shown.declines} />
            ) : (
              <OffersHeading offers={offers} isBySaving={position !== null} />
            )}
          </>
        )}
      </QueryState>
      {openOffer && (
        <OfferSheet
          offer={openOffer}
          position={position}
          onClose={() => setOpenOfferId(undefined)}
          onCompareAgain={compareAgain}
        />
      )}
      <ConfirmSheet
        visible={isDeleting}
        title={text.deleteTitle}
        message={text.deleteMessage}
        confirmLabel={text.confirmDelete}
        destructive
        needsNetwork
        loading={deletion.isLoading}
        onConfirm={() => deleteComparison({ params }).unwrap().then(leaveDeleted, toastFailure)}
        onClose={() => setDeleting(false)}
      />
    </Page>
  );
}
