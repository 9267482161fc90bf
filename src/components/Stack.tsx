import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { sizes } from '../theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

export function Column({
  gap = sizes.cardGap,
  align,
  justify,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  style,
  ...stackProps
}: StackProps): ReactNode {
  return <Column {...stackProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
