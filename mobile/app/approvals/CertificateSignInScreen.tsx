import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CertificateActions, CertificateFields } from '@/components/approvals/CertificateFields';
import { Standing } from '@/components/approvals/Standing';
import { approvalText } from '@/components/approvals/words';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { useCertificateForm } from '@/hooks/approvals/useCertificateForm';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { usePresentCertificateMutation } from '@/services/api/approvals';

export function CertificateSignInScreen(): ReactElement {
  const text = useText(approvalText);
  const navigation = useNavigation();
  const session = useSession();
  const [present] = usePresentCertificateMutation();
  const certificate = useCertificateForm(async (upload) => {
    const deviceToken = await session.deviceToken();
    const reply = await present({ body: { purpose: 'sign_in', deviceToken, ...upload } }).unwrap();
    if ('accessToken' in reply) await session.start(reply);
  });

  if (usePermission('storage').state === 'denied') {
    const byEmail = (
      <Button label={text.signInByEmail} onPress={() => navigation.navigate('SignIn')} />
    );
    return (
      <Page title={text.signInTitle} footer={byEmail}>
        <Card>
          <Standing
            icon="lock-closed"
            tone="neutral"
            title={text.storageDeniedTitle}
            message={text.storageDenied}
          />
        </Card>
      </Page>
    );
  }
  return (
    <Page
      title={text.signInTitle}
      footer={<CertificateActions certificate={certificate} label={text.signIn} />}
    >
      <Card>
        <CertificateFields certificate={certificate} />
      </Card>
      <Banner message={text.signInIntro} />
    </Page>
  );
}
