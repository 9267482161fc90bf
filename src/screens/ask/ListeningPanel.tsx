import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { colors, motion, radii, sizes } from '../../theme';

const PULSE_SCALE = 1.3;

function PulsingMicrophone(): ReactNode {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withRepeat(
        withTiming(PULSE_SCALE, { duration: motion.fillMs }),
        -1,
        true,
      ),
    );
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <View>
      <Animated.View style={[styles.disc, styles.halo, pulseStyle]} />
      <View style={styles.disc}>
        <Icon icon={IconMicrophone} size={22} />
      </View>
    </View>
  );
}

interface ListeningPanelProps {
  partialText: string;
  onFinish: () => void;
  onCancel: () => void;
}

export function ListeningPanel({
  partialText,
  onFinish,
  onCancel,
}: ListeningPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroPanel>
      <Row gap={16}>
        <PulsingMicrophone />
        <Column gap={0} isFlexible aria-live="polite">
          <AppText variant="small" weight="medium" color={colors.goldOnGreen}>
            {t('ask.voice.listening')}
          </AppText>
          <AppText
            variant={partialText ? 'cardTitle' : 'body'}
            color={colors.white}
          >
            {partialText || t('ask.voice.prompt')}
          </AppText>
        </Column>
      </Row>
      <Row>
        <IconButton
          icon={IconX}
          label={t('common.cancel')}
          variant="onGreen"
          onPress={onCancel}
        />
        <Column isFlexible>
          <Button
            icon={IconCheck}
            label={t('ask.voice.finish')}
            variant="gold"
            isCompact
            onPress={onFinish}
          />
        </Column>
      </Row>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  halo: { position: 'absolute', backgroundColor: colors.glassStrong },
});
