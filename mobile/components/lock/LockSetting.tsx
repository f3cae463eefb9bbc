import { useEffect, useState, type ReactElement } from 'react';
import { Sheet } from '@/components/base/Sheet';
import { Toggle } from '@/components/form/Toggle';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { hasBiometrics } from '@/services/device/biometrics';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { LockSettings } from '@/store/lock';
import { setLock } from '@/store/lock-thunks';
import { PinPad } from './PinPad';
import { lockText } from './words';

/** The switches for a card of Settings. A new PIN is typed twice. */
export function LockSetting(): ReactElement {
  const text = useText(lockText);
  const dispatch = useAppDispatch();
  const toastFailure = useFailureToast();
  const settings = useAppSelector((state) => state.lock.settings);
  const [choosing, setChoosing] = useState<{ first?: string; problem?: string }>();
  const [canUseBiometrics, setCanUseBiometrics] = useState(false);
  const isOn = settings !== null;
  useEffect(() => {
    if (isOn) void hasBiometrics().then(setCanUseBiometrics);
  }, [isOn]);

  function save(changed: LockSettings | null): void {
    dispatch(setLock(changed)).catch(toastFailure);
  }

  function enter(pin: string): void {
    if (!choosing?.first) return setChoosing({ first: pin });
    if (pin !== choosing.first) return setChoosing({ problem: text.mismatch });
    setChoosing(undefined);
    save({ pin, usesBiometrics: false, wrongTries: 0 });
  }

  return (
    <>
      <Toggle
        label={text.setting}
        description={text.settingAbout}
        value={isOn}
        onChange={(turnsOn) => (turnsOn ? setChoosing({}) : save(null))}
      />
      {settings && canUseBiometrics && (
        <Toggle
          label={text.biometrics}
          value={settings.usesBiometrics}
          onChange={(usesBiometrics) => save({ ...settings, usesBiometrics })}
        />
      )}
      <Sheet
        visible={choosing !== undefined}
        title={text.setting}
        onClose={() => setChoosing(undefined)}
      >
        <PinPad
          prompt={choosing?.first ? text.repeat : text.choose}
          problem={choosing?.problem}
          onEntered={enter}
        />
      </Sheet>
    </>
  );
}
