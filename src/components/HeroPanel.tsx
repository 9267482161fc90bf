import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, gradients, radii, sizes } from '../theme';
import { Gradient } from './Gradient';
import { Lotus } from './Lotus';

/** The green panel with a lotus watermark. */
export function HeroPanel({
  style,
  children,
  ...viewProps
}: ViewProps): ReactNode {
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <Gradient stops={gradients.hero} />
      <View style={styles.watermark}>
        <Lotus size={190} color={colors.white} strokeWidth={1.4} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    padding: sizes.cardPadding + 2,
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  watermark: {
    position: 'absolute',
    top: -18,
    right: -40,
    opacity: 0.1,
    pointerEvents: 'none',
  },
});
