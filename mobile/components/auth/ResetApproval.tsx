import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/base/Banner';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useText } from '@/hooks/useText';
import type { Failure } from '@/services/http/failure';
import { accountText } from './words';

export function ResetApproval({ refusal }: { refusal: Failure }): ReactElement {
  const text = useText(accountText);
  const openLink = useOpenLink();
  const appUrl = refusal[Platform.OS] ?? refusal.appUrl;
  const open = { label: text.openCertificateApp, onPress: () => openLink(String(appUrl)) };
  return (
    <Banner
      icon="shield-checkmark"
      title={text.approveReset}
      message={refusal.message}
      action={appUrl ? open : undefined}
    />
  );
}
