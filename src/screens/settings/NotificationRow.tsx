import IconBell from '@tabler/icons-react-native/IconBell';
import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SaveError } from '../../components/SaveError';
import {
  useNotificationStatusQuery,
  useSetNotificationsEnabledMutation,
} from '../../store/slices/settingsSlice';
import { tones } from '../../theme';
import { SwitchRow } from './SettingsRow';

export function NotificationRow(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useNotificationStatusQuery();
  const [setEnabled, { error }] = useSetNotificationsEnabledMutation();
  const [isExplaining, setIsExplaining] = useState(false);
  const isBlocked = status === 'blocked';

  async function toggleNotifications(): Promise<void> {
    const result = await setEnabled(status !== 'on');
    // A refusal that she has just given needs no explanation.
    setIsExplaining(isBlocked && result.data === 'blocked');
  }

  return (
    <>
      <SwitchRow
        icon={isBlocked ? IconBellOff : IconBell}
        tone={isBlocked ? tones.warning : undefined}
        title={t('settings.notifications.title')}
        subtitle={status && t(`settings.notifications.${status}`)}
        isOn={status === 'on'}
        onPress={toggleNotifications}
      />
      <SaveError error={error} />
      {isExplaining && (
        <ConfirmSheet
          title={t('settings.notifications.blockedTitle')}
          message={t('settings.notifications.blockedMessage')}
          confirmLabel={t('common.openSettings')}
          onConfirm={() => {
            setIsExplaining(false);
            void Linking.openSettings();
          }}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
