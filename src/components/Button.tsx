import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, gradients, radii, sizes, tones } from '../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, border: null, text: colors.white },
  secondary: {
    fill: colors.card,
    border: colors.controlBorder,
    text: colors.primary,
  },
  text: { fill: colors.transparent, border: null, text: colors.primary },
  gold: { fill: colors.gold, border: null, text: colors.onGold },
  danger: { fill: colors.danger, border: null, text: colors.white },
  dangerSoft: { fill: tones.danger.fill, border: null, text: colors.danger },
  disabled: { fill: colors.track, border: null, text: colors.secondary },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconGlyph;
  /** 44 high instead of 52. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, border, text } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill },
        border !== null && { borderWidth: 1, borderColor: border },
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <Gradient stops={gradients.button} />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'cardTitle'}
        weight="semiBold"
        color={text}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.button,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
});
