import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StatusBar, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme';
import { DeleteDataPage } from '../settings/DeleteDataPage';
import { useAndroidBack } from '../startup/useAndroidBack';
import { PinPrompt } from './PinPrompt';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isForgotten, setIsForgotten] = useState(false);
  const returnToKeypad = (): void => setIsForgotten(false);
  // Back must not reach the navigator behind this screen.
  useAndroidBack(isForgotten ? returnToKeypad : () => BackHandler.exitApp());

  if (isForgotten) {
    return (
      <>
        <StatusBar barStyle="dark-content" />
        <DeleteDataPage
          note={t('settings.pin.forgottenNote')}
          onBack={returnToKeypad}
        />
      </>
    );
  }
  return (
    <PinPrompt
      title={t('settings.pin.unlock.title')}
      message={t('settings.pin.unlock.message')}
      onVerified={onUnlock}
      footer={
        <Touchable onPress={() => setIsForgotten(true)} style={styles.link}>
          <AppText weight="medium" color={colors.goldOnGreen} align="center">
            {t('settings.pin.forgotten')}
          </AppText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: 16 },
});
