import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SECOND_MS } from '../../domain/dates';
import type { BreathPhase } from '../../domain/practice/breathPhases';
import { colors, motion, radii } from '../../theme';

const PETAL_COUNT = 8;
const PETAL_PATH = 'M0 0C-27-26-24-68 0-98C24-68 27-26 0 0Z';
/** Openness runs from 0, with empty lungs, to 1. */
const RESTING_OPENNESS = 0.7;

/** Back to front. Neighbouring layers turn in opposite directions. */
const LAYERS = [
  {
    closedScale: 0.46,
    openScale: 1,
    closedAngle: -22.5,
    openAngle: 0,
    color: colors.mint,
    opacity: 0.16,
  },
  {
    closedScale: 0.42,
    openScale: 0.82,
    closedAngle: 45,
    openAngle: 22.5,
    color: colors.mint,
    opacity: 0.26,
  },
  {
    closedScale: 0.36,
    openScale: 0.6,
    closedAngle: -22.5,
    openAngle: 0,
    color: colors.goldOnGreen,
    opacity: 0.4,
  },
];

interface BreathFlowerProps {
  size: number;
  /** Undefined while the session is not running. */
  phase?: BreathPhase;
  /** Shown at the centre. */
  children: ReactNode;
}

/** Opens during an inhalation and closes during an exhalation. Still under reduced motion. */
export function BreathFlower({
  size,
  phase,
  children,
}: BreathFlowerProps): ReactNode {
  const openness = useSharedValue(RESTING_OPENNESS);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!phase || isMotionReduced) {
      openness.set(withTiming(RESTING_OPENNESS, { duration: motion.fillMs }));
      return;
    }
    const timing = {
      duration: phase.durationSeconds * SECOND_MS,
      easing: Easing.inOut(Easing.sin),
    };
    openness.set(withTiming(phase.kind === 'exhale' ? 0 : 1, timing));
  }, [openness, phase, isMotionReduced]);

  return (
    <View aria-hidden style={[styles.flower, { width: size, height: size }]}>
      {LAYERS.map(layer => (
        <PetalLayer
          key={layer.openScale}
          layer={layer}
          size={size}
          openness={openness}
        />
      ))}
      <View style={[styles.centre, { width: size / 4, height: size / 4 }]}>
        {children}
      </View>
    </View>
  );
}

interface PetalLayerProps {
  layer: (typeof LAYERS)[number];
  size: number;
  openness: SharedValue<number>;
}

function PetalLayer({ layer, size, openness }: PetalLayerProps): ReactNode {
  const { closedScale, openScale, closedAngle, openAngle, color, opacity } =
    layer;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: closedScale + (openScale - closedScale) * openness.get() },
      {
        rotate: `${closedAngle + (openAngle - closedAngle) * openness.get()}deg`,
      },
    ],
  }));

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        {Array.from({ length: PETAL_COUNT }, (_, index) => (
          <Path
            key={index}
            d={PETAL_PATH}
            transform={`rotate(${(index * 360) / PETAL_COUNT})`}
            fill={color}
            fillOpacity={opacity}
            stroke={color}
            strokeOpacity={0.6}
            strokeWidth={0.7}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  flower: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', inset: 0 },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.goldOnGreen,
  },
});
