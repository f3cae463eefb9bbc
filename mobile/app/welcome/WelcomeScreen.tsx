import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Inline, Stack } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { CertificateEntry } from '@/components/welcome/CertificateEntry';
import { DemoPeopleCard } from '@/components/welcome/DemoPeopleCard';
import { SignedOutBanner } from '@/components/welcome/SignedOutBanner';
import { ValueCard } from '@/components/welcome/ValueCard';
import { welcomeText } from '@/components/welcome/words';
import { useLanguageChoice } from '@/hooks/useLanguageChoice';
import { useOffering } from '@/hooks/useOffering';
import { useLanguage, useText } from '@/hooks/useText';
import { useConfigQuery } from '@/services/api/config';
import { useAppSelector } from '@/store/hooks';

export function WelcomeScreen(): ReactElement {
  const text = useText(welcomeText);
  const navigation = useNavigation();
  const language = useLanguage();
  const [, chooseLanguage] = useLanguageChoice();
  const { canOpen } = useOffering();
  const { demo, needsSetup } = useConfigQuery().data ?? {};
  const hasAccount = useAppSelector((state) => state.session.note?.reason === 'has_account');
  useEffect(() => {
    if (hasAccount) navigation.navigate('SignIn');
  }, [hasAccount, navigation]);

  const onlyWayIn = needsSetup ? (
    <Button label={text.setUp} onPress={() => navigation.navigate('Setup')} />
  ) : (
    <Button label={text.signIn} onPress={() => navigation.navigate('SignIn')} />
  );
  const bothWaysIn = (
    <Inline align="stretch">
      <Stack grow>
        <Button
          variant="secondary"
          label={text.signIn}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
      <Stack grow>
        <Button label={text.signUp} onPress={() => navigation.navigate('SignUp')} />
      </Stack>
    </Inline>
  );
  return (
    <Page title={text.title} footer={canOpen('SignUp') ? bothWaysIn : onlyWayIn}>
      <SignedOutBanner />
      <ValueCard />
      <Inline wrap justify="space-evenly" style={{ marginVertical: -8 }}>
        <CertificateEntry />
        <Button
          variant="text"
          compact
          icon="globe-outline"
          label={text.otherLanguage}
          onPress={() => chooseLanguage(language === 'ko' ? 'en' : 'ko')}
        />
      </Inline>
      {demo && <DemoPeopleCard people={demo.people} />}
    </Page>
  );
}
