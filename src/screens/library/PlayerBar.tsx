import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { LibraryItem } from '../../domain/practice/types';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { colors, gradients, radii, tones } from '../../theme';
import type { VoiceGuide } from './useVoiceGuide';

export function PlayerBar({
  item,
  guide,
}: {
  item: LibraryItem;
  guide: VoiceGuide;
}): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useScreenPadding();
  const isPlaying = guide.status === 'playing';

  function getCaption(): string {
    if (guide.currentStepIndex !== null) {
      return t('library.player.step', {
        number: guide.currentStepIndex + 1,
        total: item.steps.length,
      });
    }
    return guide.status === 'finished'
      ? t('library.player.finished')
      : t('common.minutes', { count: item.durationMinutes });
  }

  return (
    <Column gap={8} style={[styles.footer, { paddingBottom: bottom }]}>
      {guide.status === 'failed' && (
        <InfoNote
          role="alert"
          icon={IconVolumeOff}
          tone={tones.warning}
          text={t('library.player.failed')}
        />
      )}
      <Row style={styles.bar}>
        <Gradient stops={gradients.hero} />
        <Touchable
          aria-label={t(
            isPlaying ? 'library.player.pause' : 'library.player.play',
          )}
          onPress={guide.togglePlayback}
          style={styles.button}
        >
          <Icon
            icon={isPlaying ? IconPlayerPause : IconPlayerPlay}
            size={22}
            color={colors.onGold}
          />
        </Touchable>
        <Column gap={6} isFlexible>
          <Row gap={4} justify="space-between" isWrapping>
            <AppText weight="semiBold" color={colors.white}>
              {t('library.player.title')}
            </AppText>
            <AppText variant="caption" color={colors.onGreen}>
              {getCaption()}
            </AppText>
          </Row>
          <ProgressBar
            fraction={guide.progress}
            color={colors.goldOnGreen}
            trackColor={colors.glassStrong}
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: 12,
    paddingTop: 8,
    backgroundColor: colors.page,
  },
  bar: {
    padding: 12,
    paddingRight: 16,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
