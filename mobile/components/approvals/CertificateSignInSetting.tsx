import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useOnline } from '@/hooks/useOnline';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import {
  useCertificateSignInQuery,
  useSetCertificateSignInMutation,
} from '@/services/api/approvals';
import { approvalText } from './words';

/** A switch for a card of Settings. With storage denied it shows only while on, to be turned off. */
export function CertificateSignInSetting(): ReactElement | null {
  const text = useText(approvalText);
  const isOnline = useOnline();
  const showFailure = useFailureToast();
  const isDenied = usePermission('storage').state === 'denied';
  const isVerified = Boolean(useSession().user?.verifiedAt);
  const { data, isFetching } = useCertificateSignInQuery(undefined, { skip: !isVerified });
  const [save, saving] = useSetCertificateSignInMutation();
  const isSettling = saving.isLoading || (saving.isSuccess && isFetching);
  const isOn = (isSettling ? saving.originalArgs?.body.enabled : data?.enabled) ?? false;
  if (!isVerified || (isDenied && !isOn)) return null;

  return (
    <Toggle
      label={text.signInTitle}
      description={text.settingDescription}
      value={isOn}
      disabled={!isOnline || !data || saving.isLoading}
      onChange={(enabled) => save({ body: { enabled } }).unwrap().catch(showFailure)}
    />
  );
}
