import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Backdrop } from '@/components/base/Backdrop';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { checkBiometrics } from '@/services/device/biometrics';
import { useAppDispatch } from '@/store/hooks';
import { MAX_WRONG_PINS, type LockSettings } from '@/store/lock';
import { tryPin, unlock } from '@/store/lock-thunks';
import { PinPad } from './PinPad';
import { lockText } from './words';

export function LockScreen({ settings }: { settings: LockSettings }): ReactElement {
  const { usesBiometrics, wrongTries } = settings;
  const text = useText(lockText);
  const { space, columnWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { signOut } = useSession();

  async function askBiometrics(): Promise<void> {
    if (usesBiometrics && (await checkBiometrics(text.biometrics, text.usePin)))
      await dispatch(unlock());
  }
  const onShown = useEffectEvent(askBiometrics);
  useEffect(() => void onShown(), []);

  return (
    <View role="main" style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <Backdrop />
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          alignSelf: 'center',
          width: '100%',
          maxWidth: columnWidth,
          padding: space.lg,
          gap: space.md,
        }}
      >
        <Card>
          <PinPad
            prompt={text.enter}
            problem={wrongTries > 0 ? text.wrong(MAX_WRONG_PINS - wrongTries) : undefined}
            onEntered={(pin) => void dispatch(tryPin(pin))}
          />
        </Card>
        {usesBiometrics && (
          <Button
            variant="secondary"
            icon="finger-print"
            label={text.biometrics}
            onPress={askBiometrics}
          />
        )}
        <Button variant="text" label={text.forgot} onPress={signOut} />
      </ScrollView>
    </View>
  );
}
