import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useText } from '@/hooks/useText';
import { useAppSelector } from '@/store/hooks';
import { signedOutText } from './words';

export function SignedOutBanner(): ReactElement | null {
  const text = useText(signedOutText);
  const note = useAppSelector((state) => state.session.note);
  if (!note) return null;
  const { reason, wasDeleting } = note;
  const message = text.because[reason];
  if (reason === 'account_deleted')
    return <Banner tone="success" title={text.deleted} message={message} />;
  if (reason === 'has_account') return <Banner message={message} />;
  if (wasDeleting && reason !== 'unverified')
    return (
      <Banner tone="danger" title={text.notDeleted} message={`${message} ${text.deleteAgain}`} />
    );
  return <Banner tone="warning" title={text.signedOut} message={message} />;
}
