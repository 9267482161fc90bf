import IconDatabaseExclamation from '@tabler/icons-react-native/IconDatabaseExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RootNavigator } from '../../navigation/RootNavigator';
import { useOnboardingStageQuery } from '../../store/slices/profileSlice';
import { FailureScreen } from './FailureScreen';
import { LaunchScreen } from './LaunchScreen';

/** Opens the database before the first screen. */
export function StartupGate(): ReactNode {
  const { t } = useTranslation();
  const { data: stage, error, refetch } = useOnboardingStageQuery();

  if (stage) {
    return <RootNavigator stage={stage} />;
  }
  if (!error) {
    return <LaunchScreen />;
  }
  const cause = error === 'newerDatabase' ? 'databaseNewer' : 'databaseFailed';
  return (
    <FailureScreen
      icon={IconDatabaseExclamation}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
      onRetry={refetch}
    />
  );
}
