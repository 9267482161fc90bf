import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedFraction } from '../hooks/useAnimatedFraction';
import { colors, radii } from '../theme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({
  fraction,
  color = colors.primary,
  trackColor = colors.track,
  style,
}: ProgressBarProps): ReactNode {
  const animated = useAnimatedFraction(fraction);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animated.get() * 100}%`,
  }));
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
