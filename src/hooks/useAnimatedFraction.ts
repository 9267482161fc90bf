import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { clamp } from '../domain/statistics';
import { motion } from '../theme';

/** Eases from 0 to `fraction`; Reanimated skips the easing under reduced motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animated = useSharedValue(0);
  useEffect(() => {
    animated.set(
      withTiming(clamp(fraction, 0, 1), { duration: motion.fillMs }),
    );
  }, [animated, fraction]);
  return animated;
}
