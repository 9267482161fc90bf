import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { listPhaseSegments } from '../../domain/cycle/phaseSegments';
import type { Cycle, PeriodPrediction } from '../../domain/cycle/types';
import { countDaysBetween } from '../../domain/dates';
import { computeSum } from '../../domain/statistics';
import { colors } from '../../theme';
import { getPhaseColor } from './statusAppearance';

const VIEW_SIZE = 100;
const CENTER = VIEW_SIZE / 2;
const RADIUS = 43;
const STROKE_WIDTH = 8;

/** The share of the circle between two arcs, their round caps included. */
const GAP_FRACTION = 0.042;

/** The length of the ring when no period can be predicted. */
const DEFAULT_LENGTH_DAYS = 35;

/** Larger text would overflow the ring; its label carries the same words. */
const MAX_FONT_SCALE = 1.15;

interface PhaseRingProps {
  cycle: Cycle;
  cycleDay: number;
  nextPeriod: PeriodPrediction | null;
  markerColor: string;
  size: number;
}

interface Arc {
  color: string;
  startFraction: number;
  endFraction: number;
  firstDay: number;
  dayCount: number;
}

/** Every arc gets its own gap, so that a one-day phase stays visible in a long cycle. */
function layOutArcs(cycle: Cycle, lengthDays: number): Arc[] {
  const segments = listPhaseSegments(cycle, lengthDays);
  const dayFraction = (1 - segments.length * GAP_FRACTION) / lengthDays;
  return segments.map(({ phase, dayCount }, index) => {
    const earlierDays = computeSum(
      segments.slice(0, index).map(segment => segment.dayCount),
    );
    const startFraction =
      (index + 0.5) * GAP_FRACTION + earlierDays * dayFraction;
    return {
      color: getPhaseColor(phase),
      startFraction,
      endFraction: startFraction + dayCount * dayFraction,
      firstDay: earlierDays + 1,
      dayCount,
    };
  });
}

function getPoint(fraction: number): { x: number; y: number } {
  const angle = 2 * Math.PI * fraction;
  return {
    x: CENTER + RADIUS * Math.sin(angle),
    y: CENTER - RADIUS * Math.cos(angle),
  };
}

function buildArcPath({ startFraction, endFraction }: Arc): string {
  const start = getPoint(startFraction);
  const end = getPoint(endFraction);
  const largeArcFlag = Number(endFraction - startFraction > 0.5);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

function getDayFraction(arcs: readonly Arc[], cycleDay: number): number {
  const arc = arcs.find(
    ({ firstDay, dayCount }) => cycleDay < firstDay + dayCount,
  );
  return arc
    ? arc.startFraction +
        ((arc.endFraction - arc.startFraction) *
          (cycleDay - arc.firstDay + 0.5)) /
          arc.dayCount
    : 0;
}

export function PhaseRing({
  cycle,
  cycleDay,
  nextPeriod,
  markerColor,
  size,
}: PhaseRingProps): ReactNode {
  const { t } = useTranslation();
  const expectedDays = nextPeriod
    ? countDaysBetween(cycle.startDate, nextPeriod.expectedDate)
    : (cycle.usualLength?.days ?? DEFAULT_LENGTH_DAYS);
  const arcs = layOutArcs(cycle, Math.max(expectedDays, cycleDay));
  const marker = getPoint(getDayFraction(arcs, cycleDay));
  const isSmall = size < 100;

  return (
    <View
      accessible
      role="img"
      aria-label={t('cycle.cycleDay', { day: cycleDay })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
        >
          {arcs.map(arc => (
            <Path
              key={arc.firstDay}
              d={buildArcPath(arc)}
              stroke={arc.color}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              fill="none"
            />
          ))}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={5.2}
            fill={colors.white}
            stroke={markerColor}
            strokeWidth={2.4}
          />
        </Svg>
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {t('cycle.day')}
      </AppText>
      <AppText
        variant={isSmall ? 'title' : 'hero'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {cycleDay}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  label: { marginTop: 4, marginBottom: -4 },
});
