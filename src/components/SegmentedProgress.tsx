import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Row } from './Stack';

interface SegmentedProgressProps {
  segmentCount: number;
  /** The number of filled segments; a fraction fills part of the next one. */
  filledCount: number;
  color: string;
  trackColor: string;
}

export function SegmentedProgress({
  segmentCount,
  filledCount,
  ...barColors
}: SegmentedProgressProps): ReactNode {
  return (
    <Row gap={4}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <ProgressBar
          key={index}
          {...barColors}
          fraction={filledCount - index}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
});
