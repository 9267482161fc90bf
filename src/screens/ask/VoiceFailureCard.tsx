import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { SpeechFailure } from '../../services/devices/speechRecognizer';
import { tones } from '../../theme';
import type { VoiceInput } from './useVoiceInput';

interface VoiceFailureCardProps {
  failure: SpeechFailure;
  voice: VoiceInput;
  onUseKeyboard: () => void;
}

export function VoiceFailureCard({
  failure,
  voice,
  onUseKeyboard,
}: VoiceFailureCardProps): ReactNode {
  const { t } = useTranslation();

  function openSettings(): void {
    voice.reset();
    void Linking.openSettings();
  }

  const retry = { label: t('common.retry'), onPress: voice.start };
  const remedy = {
    nothingHeard: retry,
    recognizerError: retry,
    microphoneDenied: {
      label: t('common.openSettings'),
      onPress: openSettings,
    },
    languageUnavailable: null,
  }[failure];

  return (
    <Card role="alert" aria-live="polite" tone={tones.primary}>
      <Column gap={2}>
        <Row gap={8} align="flex-start">
          <Icon icon={IconMicrophoneOff} size={22} />
          <AppText variant="cardTitle">
            {t(`ask.voice.${failure}.title`)}
          </AppText>
        </Row>
        <AppText variant="small">{t(`ask.voice.${failure}.message`)}</AppText>
      </Column>
      <Row gap={8} isWrapping>
        {remedy && (
          <Button
            {...remedy}
            variant="secondary"
            isCompact
            style={styles.action}
          />
        )}
        <Button
          label={t('ask.voice.useKeyboard')}
          isCompact
          onPress={onUseKeyboard}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
