import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import IconVolume from '@tabler/icons-react-native/IconVolume';
import IconVolumeOff from '@tabler/icons-react-native/IconVolumeOff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BREATH_CHIMES } from '../../assets/audio';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Lotus } from '../../components/Lotus';
import { Pill } from '../../components/Pill';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { colors, tones } from '../../theme';
import { BreathFlower } from './BreathFlower';
import { formatBreathPattern } from './formatBreathPattern';
import { useBreathSession, type BreathSession } from './useBreathSession';

const BACKGROUND = [colors.primary, colors.night];

export function BreathingScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Breathing'>): ReactNode {
  const { t } = useTranslation();
  const { AudioPlayer } = useServices();
  const { width, height } = useWindowDimensions();
  const session = useBreathSession(params);
  const [isMuted, setIsMuted] = useState(false);
  const ringSize = Math.min(width * 0.82, height * 0.38);

  const header = (
    <ScreenHeader
      title={params.title ?? t('library.breathing.title')}
      subtitle={formatBreathPattern(t, params)}
      onBack={navigation.goBack}
      isOnGreen
    >
      <IconButton
        icon={isMuted ? IconVolumeOff : IconVolume}
        label={t(
          isMuted ? 'library.breathing.unmute' : 'library.breathing.mute',
        )}
        variant="onGreen"
        onPress={() => setIsMuted(!isMuted)}
      />
    </ScreenHeader>
  );

  return (
    <Screen
      gradient={BACKGROUND}
      header={header}
      footer={<SessionControls session={session} onDone={navigation.goBack} />}
    >
      <LightStatusBar />
      <Column gap={16} align="center" justify="center" style={styles.stage}>
        <ProgressRing
          fraction={session.progress}
          size={ringSize}
          strokeWidth={3}
          color={colors.goldOnGreen}
          trackColor={colors.glass}
        >
          <BreathFlower size={ringSize - 24} phase={session.position?.phase}>
            {session.position ? (
              <AppText variant="page" color={colors.onGold}>
                {Math.ceil(session.position.remainingSeconds)}
              </AppText>
            ) : (
              <Lotus size={ringSize / 7} color={colors.onGold} />
            )}
          </BreathFlower>
        </ProgressRing>
        <Pill
          tone={tones.onGreen}
          label={t('library.breathing.round', {
            number: session.roundNumber,
            total: params.roundCount,
          })}
          style={styles.round}
        />
        <SessionPrompt session={session} instruction={params.instruction} />
      </Column>
      {session.position && (
        <AudioPlayer
          source={BREATH_CHIMES[session.position.phase.kind]}
          startSeconds={0}
          isPlaying
          isMuted={isMuted}
          onInterrupt={session.pause}
          onError={() => setIsMuted(true)}
        />
      )}
    </Screen>
  );
}

function SessionPrompt({
  session,
  instruction,
}: {
  session: BreathSession;
  instruction?: string;
}): ReactNode {
  const { t } = useTranslation();

  function getHint(): string | undefined {
    if (session.status === 'running') {
      const { nostril } = session.position.phase;
      return nostril ? t(`library.breathing.nostrils.${nostril}`) : instruction;
    }
    return session.status === 'ready' && instruction
      ? instruction
      : t(`library.breathing.${session.status}Hint`);
  }

  return (
    <Column gap={0} aria-live="polite" style={styles.prompt}>
      <AppText
        role="heading"
        variant="hero"
        align="center"
        color={colors.white}
      >
        {session.status === 'running'
          ? t(`library.breathing.phases.${session.position.phase.kind}`)
          : t(`library.breathing.${session.status}`)}
      </AppText>
      <AppText align="center" color={colors.onGreen}>
        {getHint()}
      </AppText>
    </Column>
  );
}

function SessionControls({
  session,
  onDone,
}: {
  session: BreathSession;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (session.status === 'finished') {
    return (
      <>
        <Button variant="gold" label={t('common.done')} onPress={onDone} />
        <Button
          variant="secondary"
          label={t('library.breathing.restart')}
          onPress={session.start}
        />
      </>
    );
  }
  return (
    <>
      <AppText variant="caption" align="center" color={colors.onGreen}>
        {t('library.breathing.stopAdvice')}
      </AppText>
      {session.status === 'running' ? (
        <Button
          variant="gold"
          icon={IconPlayerPause}
          label={t('library.breathing.pause')}
          onPress={session.pause}
        />
      ) : (
        <Button
          variant="gold"
          icon={IconPlayerPlay}
          label={t(
            session.status === 'ready'
              ? 'library.breathing.start'
              : 'library.breathing.resume',
          )}
          onPress={session.start}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  round: { alignSelf: 'center' },
  // Room for a two-line hint, so that the flower stays put when the hint changes.
  prompt: { minHeight: 88 },
});
