import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { systemPermissions } from '@/services/device/permissions';
import { preferencesChanged, type PermissionName, type PermissionState } from '@/store/device';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface Permission {
  state: PermissionState;
  /** Call it once the member has agreed. It shows the system's dialog where there is one. */
  allow: () => Promise<boolean>;
  deny: () => void;
}

/** A permission holds while both the app's own switch and the system, where it asks, allow it. */
export function usePermission(name: PermissionName): Permission {
  const dispatch = useAppDispatch();
  const choice = useAppSelector((state) => state.device.preferences[name]);
  const [isRevoked, setRevoked] = useState(false);
  const system = systemPermissions[name];

  useEffect(() => {
    if (choice === 'granted') void system?.check().then((isHeld) => setRevoked(!isHeld));
  }, [choice, system]);

  async function allow(): Promise<boolean> {
    const answer = (await system?.request()) ?? 'granted';
    // Android no longer shows its dialog, so a member who asks again is taken to its settings.
    if (answer === 'blocked' && choice !== 'undecided') void Linking.openSettings();
    const isGranted = answer === 'granted';
    setRevoked(false);
    dispatch(preferencesChanged({ [name]: isGranted ? 'granted' : 'denied' }));
    return isGranted;
  }

  return {
    state: isRevoked ? 'denied' : choice,
    allow,
    deny: () => dispatch(preferencesChanged({ [name]: 'denied' })),
  };
}
