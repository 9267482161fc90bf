import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InputComparison } from '../../domain/scores/types';
import { clamp } from '../../domain/statistics';
import { colors, radii, shadows, tones } from '../../theme';

const MARKER_SIZE = 18;
/** The usual range takes the middle of the bar, whatever its units. */
const RANGE_START_PERCENT = 32;
const RANGE_WIDTH_PERCENT = 36;

interface RangeBarProps {
  value: number;
  comparison: InputComparison;
}

export function RangeBar({
  value,
  comparison: { usualLow, usualHigh, level },
}: RangeBarProps): ReactNode {
  const rangeFraction = (value - usualLow) / (usualHigh - usualLow);
  const percent = clamp(
    RANGE_START_PERCENT + RANGE_WIDTH_PERCENT * rangeFraction,
    3,
    97,
  );
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.range} />
      <View
        style={[
          styles.marker,
          { left: `${percent}%`, backgroundColor: tones[level].mark },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    justifyContent: 'center',
    marginVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  range: {
    height: '100%',
    width: `${RANGE_WIDTH_PERCENT}%`,
    marginLeft: `${RANGE_START_PERCENT}%`,
    borderRadius: radii.pill,
    backgroundColor: colors.mint,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    boxShadow: shadows.marker,
  },
});
