import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../theme';

const RISE_DISTANCE = 10;

interface FadeInViewProps extends ViewProps {
  /** The row's index in its list; each row starts after the previous one. */
  index?: number;
}

export function FadeInView({
  index = 0,
  style,
  ...viewProps
}: FadeInViewProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * motion.rowDelayMs, withTiming(1)));
  }, [progress, index]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE_DISTANCE * (1 - progress.get()) }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
