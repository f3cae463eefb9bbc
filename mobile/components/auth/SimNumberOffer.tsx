import { formatPhone, readPhone } from '@csf/contract/input/phone';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import type { DetailsForm } from '@/hooks/auth/useIdentityCheck';
import { usePermission } from '@/hooks/usePermission';
import { useText } from '@/hooks/useText';
import { readSimNumber } from '@/services/device/sim-number';
import { verifyText } from './words';

/** Asks for the phone permission where it can give a number, and fills that number in. */
export function SimNumberOffer({ form }: { form: DetailsForm }): ReactElement | null {
  const text = useText(verifyText);
  const { state, allow, deny } = usePermission('phone');
  const [isUnreadable, setUnreadable] = useState(false);
  const { getValues, setValue } = form;

  useEffect(() => {
    if (state !== 'granted') return;
    void readSimNumber?.().then((number) => {
      const reading = readPhone(number ?? '');
      if (!reading.ok) setUnreadable(true);
      else if (getValues('phone') === '') setValue('phone', formatPhone(reading.value));
    });
  }, [state, getValues, setValue]);

  if (isUnreadable) return <Banner tone="neutral" message={text.noSimNumber} />;
  if (!readSimNumber || state !== 'undecided') return null;
  return (
    <Banner icon="call" message={text.askPhone}>
      <Inline wrap gap="lg">
        <Button compact label={text.allowPhone} onPress={allow} />
        <Button compact variant="text" label={text.denyPhone} onPress={deny} />
      </Inline>
    </Banner>
  );
}
