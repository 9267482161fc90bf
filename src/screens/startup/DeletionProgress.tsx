import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { StateCard } from '../../components/StateCard';
import { useDeleteAllDataMutation } from '../../store/slices/settingsSlice';

const CONFIRMATION_DURATION_MS = 4000;

const STATUS_ICONS = {
  running: IconTrash,
  failed: IconAlertTriangle,
  finished: IconShieldCheck,
};

/** Deletes all data when it mounts. After a failure the only way on is to retry. */
export function DeletionProgress({
  onDeleted,
}: {
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [deleteAllData, { isError, isSuccess }] = useDeleteAllDataMutation();

  useEffect(() => void deleteAllData(), [deleteAllData]);

  useEffect(() => {
    if (!isSuccess) {
      return undefined;
    }
    const timer = setTimeout(onDeleted, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, onDeleted]);

  const outcome = isError ? 'failed' : 'finished';
  const status = isError || isSuccess ? outcome : 'running';
  const actions = {
    running: undefined,
    failed: { label: t('common.retry'), onPress: () => deleteAllData() },
    finished: { label: t('common.continue'), onPress: onDeleted },
  };
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <Column role="alert" aria-live="polite" isFlexible justify="center">
        <StateCard
          icon={STATUS_ICONS[status]}
          title={t(`settings.deletion.${status}.title`)}
          message={t(`settings.deletion.${status}.message`)}
          action={actions[status]}
        />
      </Column>
    </Screen>
  );
}
