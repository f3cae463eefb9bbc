import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LOCK_AFTER_MS, lockChanged } from '@/store/lock';
import { LockScreen } from './LockScreen';

/** The screens stay mounted behind the lock, so that nothing typed in them is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { settings, isLocked } = useAppSelector((state) => state.lock);

  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      const awayMs = Date.now() - leftAt;
      leftAt = undefined;
      // A clock that has been turned back must not keep the lock off.
      if (awayMs >= LOCK_AFTER_MS || awayMs < 0) dispatch(lockChanged(true));
    });
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <>
      <View style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}>{children}</View>
      {isLocked && settings && <LockScreen settings={settings} />}
    </>
  );
}
