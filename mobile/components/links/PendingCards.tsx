import type { Link } from '@csf/contract/links/schemas';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useBankSignIn } from '@/hooks/links/useBankSignIn';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { outcomeText } from './outcome-words';

/** A bank's own page signs in to one business at a time, which leaves its cards for a second visit. */
export function PendingCards({ link }: { link: Link }): ReactElement | null {
  const text = useText(outcomeText);
  const signIn = useBankSignIn();
  const toastFailure = useFailureToast();
  const [isBusy, setBusy] = useState(false);
  if (!link.pendingIndustries.includes('card') || link.status === 'expired') return null;

  async function onPress(): Promise<void> {
    setBusy(true);
    await signIn(link.institutionId, 'card').catch(toastFailure);
    setBusy(false);
  }

  const action = { label: text.linkCards, loading: isBusy, needsNetwork: true, onPress };
  return <Banner icon="card" message={text.cardsPending} action={action} />;
}
