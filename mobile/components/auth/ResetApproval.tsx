import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useText } from '@/hooks/useText';
import type { Failure } from '@/services/http/failure';
import { accountText } from './words';

export function ResetApproval({ refusal: { message, appUrl } }: { refusal: Failure }): ReactElement {
  const text = useText(accountText);
  const openLink = useOpenLink();
  const open = { label: text.openCertificateApp, onPress: () => openLink(String(appUrl)) };
  return <Banner icon="shield-checkmark" title={text.approveReset} message={message} action={appUrl ? open : undefined} />;
}
