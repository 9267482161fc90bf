import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { PIN_LENGTH } from '../../domain/privacy/pinDelay';
import { colors, radii } from '../../theme';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = 60;

interface PinDotsProps {
  digitCount: number;
  /** The dots shake each time it rises. */
  refusalCount: number;
}

export function PinDots({ digitCount, refusalCount }: PinDotsProps): ReactNode {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (refusalCount > 0) {
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(x => withTiming(x, { duration: SHAKE_STEP_MS })),
        ),
      );
    }
  }, [offset, refusalCount]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('settings.pin.progress', {
        digitCount,
        length: PIN_LENGTH,
      })}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 22 },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 1.5,
    borderColor: colors.mint,
    borderRadius: radii.pill,
  },
  filled: {
    borderColor: colors.goldOnGreen,
    backgroundColor: colors.goldOnGreen,
  },
});
