import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import { Heading } from '@/components/base/Text';
import type { ShownOffers } from '@/hooks/compare/useShownOffers';
import { useText } from '@/hooks/useText';
import { refinanceText } from './refinance-words';
import { compareText } from './words';

/** Says how the offers are ordered, and unfolds those that would save nothing. */
export function OffersHeading({
  offers,
  isBySaving,
}: {
  offers: ShownOffers;
  isBySaving: boolean;
}): ReactElement {
  const { byRate } = useText(compareText);
  const text = useText(refinanceText);
  const { listed, dearerCount, isDearerShown, toggleDearer } = offers;
  return (
    <Inline wrap justify="space-between" gap="none">
      {listed.length > 0 && <Heading>{isBySaving ? text.others : byRate}</Heading>}
      {dearerCount > 0 && (
        <Button
          variant="text"
          compact
          label={isDearerShown ? text.hideDearer : text.showDearer(dearerCount)}
          onPress={toggleDearer}
        />
      )}
    </Inline>
  );
}
