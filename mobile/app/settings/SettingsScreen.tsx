import { formatPhone } from '@csf/contract/input/phone';
import type { ReactElement } from 'react';
import { CertificateSignInSetting } from '@/components/approvals/CertificateSignInSetting';
import { Card } from '@/components/base/Card';
import { MenuCard } from '@/components/base/MenuCard';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { consentsText, historyText } from '@/components/consents/words';
import { LockSetting } from '@/components/lock/LockSetting';
import { AccountCard } from '@/components/settings/AccountCard';
import { ExportRow } from '@/components/settings/ExportRow';
import { LanguageCard } from '@/components/settings/LanguageCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { devicesText, settingsText } from '@/components/settings/words';
import { useOffering } from '@/hooks/useOffering';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const text = useText(settingsText);
  const consents = useText(consentsText);
  const { canOpen } = useOffering();
  const devices = useText(devicesText);
  const history = useText(historyText);
  const { user } = useSession();
  const isVerified = Boolean(user?.verifiedAt);
  return (
    <Page title={text.title}>
      <AccountCard />
      {canOpen('Permissions') && (
        <MenuCard
          icon="phone-portrait"
          title={text.permissions}
          description={text.permissionsAbout}
          onPress={() => navigation.navigate('Permissions')}
        />
      )}
      {isVerified && canOpen('Consents') && (
        <MenuCard
          icon="shield-checkmark"
          title={text.consents}
          description={text.consentsAbout}
          onPress={() => navigation.navigate('Consents')}
        />
      )}
      <Card title={text.signIn} gap="sm">
        <Row
          title={text.password}
          subtitle={text.passwordAbout}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {isVerified && (
          <Row title={text.email} onPress={() => navigation.navigate('ChangeEmail')} />
        )}
        {user?.phone && canOpen('ChangeNumber') && (
          <Row
            title={text.number}
            subtitle={formatPhone(user.phone)}
            onPress={() => navigation.navigate('ChangeNumber')}
          />
        )}
        <Row
          title={devices.title}
          subtitle={devices.about}
          onPress={() => navigation.navigate('Devices')}
        />
        <LockSetting />
        {canOpen('CertificateSignIn') && <CertificateSignInSetting />}
      </Card>
      <LanguageCard />
      <Card gap="xs">
        {canOpen('Document') && (
          <>
            <Row
              icon="document-text"
              tone="neutral"
              title={consents.documents.terms}
              onPress={() => navigation.navigate('Document', { name: 'terms' })}
            />
            <Row
              icon="lock-closed"
              tone="neutral"
              title={consents.documents.privacy}
              onPress={() => navigation.navigate('Document', { name: 'privacy' })}
            />
          </>
        )}
        {isVerified && canOpen('ConsentHistory') && (
          <Row
            icon="time"
            tone="neutral"
            title={history.title}
            onPress={() => navigation.navigate('ConsentHistory')}
          />
        )}
        {isVerified && <ExportRow />}
        <SignOutRow />
        <Row
          icon="trash"
          tone="danger"
          title={text.deleteAccount}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Page>
  );
}
