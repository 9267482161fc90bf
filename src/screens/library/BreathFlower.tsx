import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SECOND_MS } from '../../domain/dates';
import type { BreathPhase } from '../../domain/practice/breathPhases';
import { colors, motion, radii } from '../../theme';

const PETAL_COUNT = 8;
const PETAL_ANGLE = 360 / PETAL_COUNT;
const PETAL_PATH =
  'M0 0C-14-18-31-40-29-60C-27-79-10-86 0-98C10-86 27-79 29-60C31-40 14-18 0 0Z';

const CLOSED = 0;
const OPEN = 1;
/** The flower rests open, so it needs this long to close before a first inhalation. */
const CLOSING_MS = 350;

/** Back to front. Each layer's petals sit between those of the layer behind it. */
const LAYERS = [
  {
    closedScale: 0.5,
    openScale: 1,
    angle: 0,
    color: colors.mint,
    opacity: 0.16,
  },
  {
    closedScale: 0.45,
    openScale: 0.8,
    angle: PETAL_ANGLE / 2,
    color: colors.mint,
    opacity: 0.3,
  },
  {
    closedScale: 0.38,
    openScale: 0.56,
    angle: 0,
    color: colors.cream,
    opacity: 0.55,
  },
];

interface BreathFlowerProps {
  size: number;
  /** Undefined while the session is not running. */
  phase?: BreathPhase;
  /** Shown at the centre. */
  children: ReactNode;
}

/** Opens during an inhalation and closes during an exhalation; static under reduced motion. */
export function BreathFlower({
  size,
  phase,
  children,
}: BreathFlowerProps): ReactNode {
  const openness = useSharedValue(OPEN);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const animateTo = (value: number, duration: number): number =>
      withTiming(value, { duration, easing: Easing.inOut(Easing.sin) });

    if (!phase || phase.kind === 'hold' || isMotionReduced) {
      openness.set(animateTo(OPEN, motion.fillMs));
    } else if (phase.kind === 'exhale') {
      openness.set(animateTo(CLOSED, phase.durationSeconds * SECOND_MS));
    } else {
      openness.set(
        withSequence(
          animateTo(CLOSED, CLOSING_MS),
          animateTo(OPEN, phase.durationSeconds * SECOND_MS - CLOSING_MS),
        ),
      );
    }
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
      <View
        style={[styles.center, { minWidth: size / 4, minHeight: size / 4 }]}
      >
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
  const { closedScale, openScale, angle, color, opacity } = layer;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: closedScale + (openScale - closedScale) * openness.get() },
      { rotate: `${angle + PETAL_ANGLE * openness.get()}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        {Array.from({ length: PETAL_COUNT }, (_, index) => (
          <Path
            key={index}
            d={PETAL_PATH}
            transform={`rotate(${index * PETAL_ANGLE})`}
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
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.goldOnGreen,
  },
});
