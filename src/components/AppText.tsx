import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { fonts, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  weight,
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        weight && { fontFamily: fonts[weight] },
        color !== undefined && { color },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});
