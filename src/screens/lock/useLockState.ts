import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import type { Timestamp } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { isPermissionDialogOpen } from '../../services/pin/permissionDialog';

interface LockState {
  /** `unopened` is locked since launch; `obscured` needs no PIN on return. */
  status: 'unopened' | 'locked' | 'obscured' | 'open';
  unlock(): void;
}

/** Locks in the background, and only obscures under a system dialog or the app switcher. */
export function useLockState(isPinEnabled: boolean): LockState {
  const context = useServices();
  const [status, setStatus] = useState<LockState['status']>(
    isPinEnabled ? 'unopened' : 'open',
  );
  const leftAt = useRef<Timestamp | null>(null);

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background') {
      leftAt.current ??= context.clock.getTime();
    }
    const shouldLock =
      leftAt.current !== null &&
      !isPermissionDialogOpen(context, leftAt.current);
    if (appState === 'active') {
      leftAt.current = null;
    }
    if (!isPinEnabled) {
      return;
    }
    if (shouldLock) {
      Keyboard.dismiss();
    }
    setStatus(current => {
      if (current === 'unopened' || current === 'locked') {
        return current;
      }
      if (shouldLock) {
        return 'locked';
      }
      return appState === 'active' ? 'open' : 'obscured';
    });
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);

  return {
    status: isPinEnabled ? status : 'open',
    unlock() {
      // She can leave while the last digit is being verified.
      if (leftAt.current === null) {
        setStatus('open');
      }
    },
  };
}
