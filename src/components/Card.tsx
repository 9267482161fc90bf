import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({
  tone,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const cardStyle = [
    styles.card,
    tone && { backgroundColor: tone.fill, borderColor: tone.border },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: sizes.cardGap,
    padding: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
