import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Coverable, SheetCoverContext } from '../../components/Coverable';
import { useIsPinEnabledQuery } from '../../store/slices/pinSlice';
import { FailureScreen } from '../startup/FailureScreen';
import { LaunchScreen } from '../startup/LaunchScreen';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

interface LockableProps {
  isPinEnabled: boolean;
  children: ReactNode;
}

function Lockable({ isPinEnabled, children }: LockableProps): ReactNode {
  const { status, unlock } = useLockState(isPinEnabled);
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);

  const cover = {
    unopened: <LockScreen onUnlock={unlock} />,
    locked: <LockScreen onUnlock={unlock} />,
    obscured: <LaunchScreen />,
    open: null,
  }[status];

  return (
    <Coverable cover={cover && sheetCount > 0 ? <LaunchScreen /> : cover}>
      <SheetCoverContext value={{ cover, registerSheet }}>
        {status !== 'unopened' && children}
      </SheetCoverContext>
    </Coverable>
  );
}

/** Shows `children` only when the app PIN is off or has been entered. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data: isPinEnabled, isError, refetch } = useIsPinEnabledQuery();

  if (isPinEnabled !== undefined) {
    return <Lockable isPinEnabled={isPinEnabled}>{children}</Lockable>;
  }
  return isError ? (
    <FailureScreen
      icon={IconAlertTriangle}
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      onRetry={refetch}
    />
  ) : (
    <LaunchScreen />
  );
}
