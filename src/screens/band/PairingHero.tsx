import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { colors, radii, shadows, tones, type Tone } from '../../theme';

const MAX_DIAMETER = 264;
/** Leaves room for the text and the first result on a short phone. */
const MAX_HEIGHT_FRACTION = 0.28;
const RING_SCALES = [1, 0.75, 0.52];
const MEDALLION_SCALE = 0.34;
const PULSE_MS = 2200;

function PulseRing({ color }: { color: string }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    const pulse = withTiming(1, {
      duration: PULSE_MS,
      easing: Easing.out(Easing.quad),
    });
    progress.set(withRepeat(pulse, -1));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.22 * (1 - progress.get()),
    transform: [
      { scale: MEDALLION_SCALE + (1 - MEDALLION_SCALE) * progress.get() },
    ],
  }));
  return (
    <Animated.View
      style={[styles.ring, { backgroundColor: color }, animatedStyle]}
    />
  );
}

interface PairingHeroProps {
  icon: IconGlyph;
  title: string;
  message: string;
  tone?: Tone;
  isBusy?: boolean;
}

/** Concentric rings around an icon, with the current step's heading. */
export function PairingHero({
  icon,
  title,
  message,
  tone = tones.primary,
  isBusy = false,
}: PairingHeroProps): ReactNode {
  const { height } = useWindowDimensions();
  const diameter = Math.min(MAX_DIAMETER, height * MAX_HEIGHT_FRACTION);
  const medallionDiameter = diameter * MEDALLION_SCALE;
  return (
    <Column gap={10} align="center" style={styles.hero}>
      <View
        aria-hidden
        style={[styles.center, { width: diameter, height: diameter }]}
      >
        {RING_SCALES.map(scale => (
          <View
            key={scale}
            style={[
              styles.ring,
              styles.stillRing,
              { backgroundColor: tone.mark, transform: [{ scale }] },
            ]}
          />
        ))}
        {isBusy && <PulseRing color={tone.mark} />}
        <View
          style={[
            styles.center,
            styles.medallion,
            { width: medallionDiameter, height: medallionDiameter },
          ]}
        >
          <Icon
            icon={icon}
            size={medallionDiameter / 2}
            color={tone.text}
            strokeWidth={1.8}
          />
        </View>
      </View>
      <Column gap={2} aria-live="polite">
        <AppText role="heading" variant="page" align="center">
          {title}
        </AppText>
        <AppText color={colors.secondary} align="center">
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: 8 },
  center: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  stillRing: { opacity: 0.06 },
  medallion: {
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
