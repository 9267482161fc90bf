import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { recordError } from '../../services/errorLog/errorLog';
import { FailureScreen } from './FailureScreen';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon={IconAlertTriangle}
      title={t('settings.recovery.title')}
      message={t('settings.recovery.message')}
      onRetry={() => resetErrorBoundary()}
    />
  );
}

interface RecoveryBoundaryProps {
  onRetry: () => void;
  children: ReactNode;
}

/** Logs an error thrown while rendering, and shows the recovery screen. */
export function RecoveryBoundary({
  onRetry,
  children,
}: RecoveryBoundaryProps): ReactNode {
  const context = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={error => void recordError(context, error, 'screen')}
      onReset={onRetry}
    >
      {children}
    </ErrorBoundary>
  );
}
