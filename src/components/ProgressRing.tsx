import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedFraction } from '../hooks/useAnimatedFraction';
import { colors } from '../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor?: string;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor = colors.track,
  children,
}: ProgressRingProps): ReactNode {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const animated = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animated.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
