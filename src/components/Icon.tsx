import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../theme';

/** The default export of `@tabler/icons-react-native/Icon<Name>`. */
export type IconGlyph = ComponentType<{
  size: number;
  color: string;
  strokeWidth: number;
}>;

interface IconProps {
  icon: IconGlyph;
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A decorative icon; the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = colors.primary,
  strokeWidth = 2,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
