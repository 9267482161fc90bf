import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconLock from '@tabler/icons-react-native/IconLock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InfoNote } from '../../components/InfoNote';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { tones } from '../../theme';
import { SwitchRow } from './SettingsRow';

/** Warns about a forgotten PIN before she can choose one. */
export function PinRow({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isWarning, setIsWarning] = useState(false);

  function choosePin(): void {
    setIsWarning(false);
    navigation.navigate('Pin', { action: 'set' });
  }

  return (
    <>
      <SwitchRow
        icon={IconLock}
        title={t('settings.pin.title')}
        subtitle={t(isEnabled ? 'settings.pin.on' : 'settings.pin.off')}
        isOn={isEnabled}
        onPress={() =>
          isEnabled
            ? navigation.navigate('Pin', { action: 'remove' })
            : setIsWarning(true)
        }
      />
      {isWarning && (
        <Sheet
          title={t('settings.pin.intro.title')}
          onClose={() => setIsWarning(false)}
          footer={
            <Button
              label={t('settings.pin.intro.action')}
              onPress={choosePin}
            />
          }
        >
          <AppText>{t('settings.pin.intro.message')}</AppText>
          <InfoNote
            icon={IconAlertTriangle}
            tone={tones.warning}
            text={t('settings.pin.intro.warning')}
          />
          <AppText variant="small">{t('settings.pin.intro.limit')}</AppText>
        </Sheet>
      )}
    </>
  );
}
